import { createAppError } from './app-error';
import { getErrorMessage } from './error-message';
import { getFieldErrors } from './form-errors';

it('nests dotted field names as Formik expects', () => {
  const details = { 'tasks.1.label': [{ code: 'blank', message: 'This field may not be blank.' }] };

  expect(getFieldErrors(createAppError('validation_error', '', 400, details))).toEqual({
    tasks: [undefined, { label: 'Please fill this in.' }],
  });
});

it('uses general wording for an unknown field error code', () => {
  const details = { name: [{ code: 'new_rule', message: 'Technical text.' }] };

  expect(getFieldErrors(createAppError('validation_error', '', 400, details))).toEqual({
    name: "That doesn't look right. Please check it.",
  });
});

it('has no field errors for another kind of error', () => {
  expect(getFieldErrors(createAppError('timeout', ''))).toEqual({});
});

it('never shows the technical message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('job is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
