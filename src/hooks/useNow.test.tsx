import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import { renderComponent } from '../../dev/testing/render-component';
import { useNow } from './useNow';

function Clock() {
  return <Text>{new Date(useNow()).toISOString()}</Text>;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T08:29:58Z') }));

it('updates on the whole minute', () => {
  renderComponent(<Clock />);

  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText('2027-01-08T08:30:00.000Z')).toBeOnTheScreen();
});

it('updates on resume without waiting for a timer', () => {
  const device = createFakeDevice({ state: { lifecycleState: 'background' } });
  renderComponent(<Clock />, device);
  jest.setSystemTime(new Date('2027-01-08T10:20:00Z'));

  act(() => device.controls.setState({ lifecycleState: 'active' }));

  expect(screen.getByText('2027-01-08T10:20:00.000Z')).toBeOnTheScreen();
});
