import { calculateCamera, getMetresPerPoint, type MapContent } from './map-camera';

const viewport = { width: 388, height: 288 };
const home = { lat: -37.77, lng: 145 };
const singlePin: MapContent = { markers: [{ id: 'home', coordinates: home, variant: 'home' }] };
const geofence: MapContent = {
  markers: [],
  circles: [{ id: 'fence', center: home, radiusM: 1000, variant: 'geofence' }],
};

it('centres a single pin at street level', () => {
  expect(calculateCamera(singlePin, viewport)).toMatchObject({
    center: { latitude: expect.closeTo(-37.77, 6), longitude: expect.closeTo(145, 6) },
    zoom: 17,
  });
});

it("fits a circle's diameter to the shorter side, less the padding", () => {
  const { zoom } = calculateCamera(geofence, viewport);

  expect(2000 / getMetresPerPoint(home.lat, zoom)).toBeCloseTo(200);
});

it('includes the polyline', () => {
  const points = [home, { ...home, lng: 145.2 }];

  const camera = calculateCamera(
    { ...singlePin, polyline: { points, variant: 'route' } },
    viewport,
  );

  expect(camera).toMatchObject({
    center: { longitude: expect.closeTo(145.1) },
    zoom: expect.closeTo(11.04),
  });
});

it('gives a finite zoom when insets cover the whole map', () => {
  expect(Number.isFinite(calculateCamera(geofence, { width: 320, height: -40 }).zoom)).toBe(true);
});

it('uses fallbackCenter without content', () => {
  const { center } = calculateCamera({ markers: [], fallbackCenter: home }, viewport);

  expect(center).toEqual({ latitude: -37.77, longitude: 145 });
});
