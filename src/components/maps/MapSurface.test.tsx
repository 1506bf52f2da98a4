import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { renderComponent } from '../../../dev/testing/render-component';
import { MapSurface } from './MapSurface';

it('shows a notice in a build without a map', () => {
  renderComponent(<MapSurface accessibilityLabel="Map" markers={[]} />, {
    ...createFakeDevice(),
    MapView: null,
  });

  expect(screen.getByText("The map isn't available")).toBeOnTheScreen();
});
