import { z } from 'zod';

import { createFormValidator } from './form-validator';

it.each([
  ['blank text', z.string().trim().min(1), '  ', 'Please fill this in.'],
  ['long text', z.string().max(3), 'abcd', 'Use 3 characters or fewer.'],
  ['short text', z.string().min(8), 'abcd', 'Use at least 8 characters.'],
  ['a malformed address', z.email(), 'maya', 'Enter an e-mail address, like name@example.com.'],
  ['an empty id', z.uuid(), '', 'Please choose one.'],
  ['an empty enum', z.enum(['other']), null, 'Please choose one.'],
  ['a low number', z.int().min(50), 10, 'Enter 50 or more.'],
  ['an empty list', z.array(z.int()).min(1), [], 'Choose at least 1.'],
  ['a custom rule', z.string().min(1, 'Name the task.'), '', 'Name the task.'],
])('describes %s', (_name, fieldSchema, value, expected) => {
  const validate = createFormValidator(z.object({ field: fieldSchema }));

  expect(validate({ field: value })).toEqual({ field: expected });
});

it('counts length in code points', () => {
  const validate = createFormValidator(z.object({ note: z.string().max(2) }));

  expect(validate({ note: '😀😀' })).toEqual({});
});

it('reports a nested issue at its path', () => {
  const validate = createFormValidator(
    z.object({ tasks: z.array(z.object({ label: z.string().min(1) })) }),
  );

  expect(validate({ tasks: [{ label: 'Lunch' }, { label: '' }] })).toEqual({
    tasks: [undefined, { label: 'Please fill this in.' }],
  });
});
