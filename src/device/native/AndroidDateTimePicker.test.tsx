import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const value = new Date('2027-01-08T09:00:00Z');

function buildPicker({ onConfirm = jest.fn(), onDismiss = jest.fn() } = {}) {
  return (
    <AndroidDateTimePicker
      mode="time"
      title="Start"
      value={value}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

it("opens with the phone's clock format", () => {
  render(buildPicker());

  expect(openDialog.mock.lastCall[0]).toMatchObject({ mode: 'time', value, is24Hour: true });
});

it('does not reopen when its parent renders', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('passes the selection to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  const selectedValue = new Date('2027-01-08T10:30:00Z');
  render(buildPicker());
  screen.rerender(buildPicker({ onConfirm }));

  openDialog.mock.lastCall[0].onValueChange({}, selectedValue);

  expect(onConfirm).toHaveBeenCalledWith(selectedValue);
});

it.each(['onDismiss', 'onError'])("dismisses on the dialog's %s", callbackName => {
  const onDismiss = jest.fn();
  render(buildPicker({ onDismiss }));

  openDialog.mock.lastCall[0][callbackName]();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
