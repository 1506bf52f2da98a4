import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../i18n/i18n';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const selectedValue = new Date('2027-01-08T10:30:00Z');

async function renderWithSelection() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<IosDateTimePicker mode="time" title="Start" value={new Date(0)} {...callbacks} />);
  await screen.findByText('Start');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, selectedValue);
  return callbacks;
}

it('confirms the selection once, on Done', async () => {
  const { onConfirm } = await renderWithSelection();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[selectedValue]]);
});

it('discards the selection when the sheet closes', async () => {
  const { onConfirm, onDismiss } = await renderWithSelection();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
