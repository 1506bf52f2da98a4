import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { WeekdayPicker } from './WeekdayPicker';

it.each([
  ['Monday', [0, 2, 4]],
  ['Friday', [2]],
])('toggles %s', (name, expected) => {
  const onChange = jest.fn();
  renderComponent(<WeekdayPicker label="Days" value={[2, 4]} onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
