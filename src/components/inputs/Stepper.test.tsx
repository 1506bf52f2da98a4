import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { Stepper } from './Stepper';

it.each([
  ['Smaller', 70, 50],
  ['Larger', 980, 1000],
])('limits "%s" from %d to %d', (name, value, expected) => {
  const onChange = jest.fn();
  renderComponent(
    <Stepper
      value={value}
      minimum={50}
      maximum={1000}
      step={50}
      decreaseLabel="Smaller"
      increaseLabel="Larger"
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
