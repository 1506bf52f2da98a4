import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { PromptSheet } from './PromptSheet';

async function enterReason(text: string) {
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  renderComponent(
    <PromptSheet
      isVisible
      title="Query"
      label="Reason"
      confirmLabel="Send"
      characterLimit={20}
      {...callbacks}
    />,
  );
  fireEvent.changeText(await screen.findByLabelText('Reason'), text);
  return callbacks;
}

beforeEach(() => jest.useFakeTimers());

it('confirms with trimmed text', async () => {
  const { onConfirm } = await enterReason(' In hospital ');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onConfirm).toHaveBeenCalledWith('In hospital');
});

it.each([
  [' ', 'Please fill this in.'],
  ['x'.repeat(21), 'Use 20 characters or fewer.'],
])('rejects "%s"', async (text, expectedMessage) => {
  const { onConfirm } = await enterReason(text);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

it('keeps the text when the user declines to discard it', async () => {
  const { onClose } = await enterReason('In hospital');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('In hospital');
  expect(onClose).not.toHaveBeenCalled();
});
