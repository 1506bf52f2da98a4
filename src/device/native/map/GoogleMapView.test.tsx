import { act, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import type { MapViewProps } from '../../map-view';
import { GoogleMapView } from './GoogleMapView';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react').Component {
    animateCamera = mockAnimateCamera;
    render = () => this.props.children;
  },
  Circle: () => null,
  Marker: () => null,
  Polyline: () => null,
  PROVIDER_GOOGLE: 'google',
}));

const coordinate = { latitude: -37.8, longitude: 144.9 };

function buildMap(props: Partial<MapViewProps>) {
  return (
    <GoogleMapView
      accessibilityLabel="Map"
      markers={[{ id: 'job-1', coordinates: { lat: -37.77, lng: 145 }, variant: 'home' }]}
      {...props}
    />
  );
}

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(buildMap(props));
  const layout = { width: 390, height: 300 };
  await act(async () => screen.getByLabelText('Map').props.onLayout({ nativeEvent: { layout } }));
  const mapProps = screen.UNSAFE_getByType(MapView).props;
  act(mapProps.onMapReady);
  mockAnimateCamera.mockClear();
  return mapProps;
}

it('draws a Google map without gestures by default', async () => {
  expect(await renderReadyMap()).toMatchObject({ provider: 'google', scrollEnabled: false });
});

it('refits the camera when fitKey changes', async () => {
  await renderReadyMap({ fitKey: 'monday' });

  screen.rerender(buildMap({ fitKey: 'tuesday' }));

  expect(mockAnimateCamera).toHaveBeenCalledTimes(1);
});

it('keeps the camera when only the markers change', async () => {
  await renderReadyMap();

  screen.rerender(buildMap({ markers: [] }));

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

it('reports a press on the map', async () => {
  const onPress = jest.fn();
  const mapProps = await renderReadyMap({ onPress });

  mapProps.onPress({ nativeEvent: { coordinate } });

  expect(onPress.mock.calls).toEqual([[{ lat: -37.8, lng: 144.9 }]]);
});

it('ignores a press that bubbles from a marker', async () => {
  const onPress = jest.fn();
  const mapProps = await renderReadyMap({ onPress });

  mapProps.onPress({ nativeEvent: { coordinate, action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

it('reports the id of a pressed marker', async () => {
  const onMarkerPress = jest.fn();
  await renderReadyMap({ onMarkerPress });

  screen.UNSAFE_getByType(Marker).props.onPress();

  expect(onMarkerPress).toHaveBeenCalledWith('job-1');
});

it('mounts no polyline without points', async () => {
  await renderReadyMap({ polyline: { points: [], variant: 'route' } });

  expect(screen.UNSAFE_queryByType(Polyline)).toBeNull();
});
