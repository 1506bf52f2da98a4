import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { PillButton } from './PillButton';

it.each([
  [{}, 1],
  [{ isBusy: true }, 0],
  [{ isDisabled: true }, 0],
])('with %j reports a press %d times', async (props, expectedCount) => {
  const onPress = jest.fn();
  renderComponent(<PillButton label="Check in" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Check in' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

it('shows why it is disabled', () => {
  renderComponent(
    <PillButton
      label="Check in"
      onPress={jest.fn()}
      isDisabled
      disabledReason="Check-in opens at 8:30 am"
    />,
  );

  expect(screen.getByText('Check-in opens at 8:30 am')).toBeOnTheScreen();
});
