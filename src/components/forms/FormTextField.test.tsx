import { fireEventAsync, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { z } from 'zod';

import { renderComponent } from '../../../dev/testing/render-component';
import { createFormValidator } from './form-validator';
import { FormTextField } from './FormTextField';

function renderForm(initialErrors = {}) {
  renderComponent(
    <Formik
      initialValues={{ name: 'Ida' }}
      initialErrors={initialErrors}
      validate={createFormValidator(z.object({ name: z.string().max(3) }))}
      onSubmit={jest.fn()}
    >
      <FormTextField name="name" label="Name" />
    </Formik>,
  );
  return screen.getByLabelText('Name');
}

it('shows no error while the first entry is being typed', async () => {
  await fireEventAsync.changeText(renderForm(), 'Margaret');

  expect(screen.queryByText('Use 3 characters or fewer.')).toBeNull();
});

it('shows the error and keeps the text after a blur', async () => {
  const input = renderForm();

  await fireEventAsync.changeText(input, 'Margaret');
  await fireEventAsync(input, 'blur');

  expect(screen.getByText('Use 3 characters or fewer.')).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('Margaret');
});

it("keeps the server's error when the field blurs unchanged", async () => {
  await fireEventAsync(renderForm({ name: 'That name is taken.' }), 'blur');

  expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
});
