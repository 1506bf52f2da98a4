import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { renderComponent } from '../../../dev/testing/render-component';
import type { DateTimePickerProps } from '../../device/date-time-picker';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

function DateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <Button title="Pick" onPress={() => onConfirm(new Date(2027, 0, 9, 23, 45))} />;
}

it.each([
  ['date', DateField, '2027-01-09'],
  ['time', TimeField, '23:45'],
])('reports the picked local %s and closes the picker', (_name, Field, expected) => {
  const onChange = jest.fn();
  renderComponent(<Field label="Start" value={null} onChange={onChange} />, {
    ...createFakeDevice(),
    DateTimePicker,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Start, Choose' }));
  fireEvent.press(screen.getByText('Pick'));

  expect(onChange).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Pick')).toBeNull();
});
