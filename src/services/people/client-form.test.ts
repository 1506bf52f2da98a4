import { buildClient } from '../../../dev/testing/api-builders';
import {
  getClientChanges,
  getClientFormValues,
  getPinState,
  parseCoordinates,
} from './client-form';

const client = buildClient();
const savedValues = getClientFormValues(client);

describe('parseCoordinates', () => {
  it.each([
    ['-37.7701, 144.9986', { lat: -37.7701, lng: 144.9986 }],
    [' (51.5,-0.12) ', { lat: 51.5, lng: -0.12 }],
    ['0 0', { lat: 0, lng: 0 }],
    ['37.7701° S, 144.9986° E', { lat: -37.7701, lng: 144.9986 }],
    ['51.5° N, 0.12° W', { lat: 51.5, lng: -0.12 }],
  ])('parses %j', (text, expectedCoordinates) => {
    expect(parseCoordinates(text)).toEqual(expectedCoordinates);
  });

  it.each([
    '',
    '-37.77',
    '144.99, -37.77',
    '-37,77 144,99',
    '1, 181',
    '-37° S, 144° E',
    'Northcote',
  ])('rejects %j', text => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('getClientChanges', () => {
  it('omits the pin and the other unedited fields', () => {
    expect(getClientChanges({ ...savedValues, geofence_m: 200 }, client)).toEqual({
      geofence_m: 200,
    });
  });

  it('leaves the suburb to the lookup of a new address', () => {
    expect(getClientChanges({ ...savedValues, address: '1 High St' }, client)).toEqual({
      address: '1 High St',
    });
  });

  it('keeps the suburb when a new address has a manual pin', () => {
    const values = { ...savedValues, address: '1 High St', pin: { lat: 0, lng: 0 } };

    expect(getClientChanges(values, client)).toEqual({
      address: '1 High St',
      suburb: client.suburb,
      lat: 0,
      lng: 0,
    });
  });
});

describe('getPinState', () => {
  it('drops the saved pin when the address is edited', () => {
    expect(getPinState({ ...savedValues, address: '1 High St' }, client)).toEqual({
      status: 'unsaved_address',
      coordinates: null,
    });
  });

  it('ignores whitespace around the address', () => {
    expect(getPinState({ ...savedValues, address: `${client.address} ` }, client).status).toBe(
      'matched',
    );
  });

  it('treats zero as a coordinate', () => {
    expect(getPinState(savedValues, { ...client, lat: 0, lng: 0 }).coordinates).toEqual({
      lat: 0,
      lng: 0,
    });
  });
});
