import { getCoordinates } from './coordinates';

it('treats zero as a valid coordinate', () => {
  expect(getCoordinates({ lat: 0, lng: 0 })).toEqual({ lat: 0, lng: 0 });
});
