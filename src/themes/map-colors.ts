export const darkMapColors = {
  land: '#171A1C',
  road: '#2A2F33',
  majorRoad: '#3A4248',
  park: '#17291B',
  water: '#0E2436',
  label: '#9AA3A9',
  route: '#62C268',
  routeOutline: '#000000',
  distanceLine: '#FFB84D',
  geofenceStroke: '#62C268',
  geofenceFill: 'rgba(98, 194, 104, 0.16)',
  accuracyFill: 'rgba(61, 139, 255, 0.25)',
  position: '#3D8BFF',
  positionOutline: '#FFFFFF',
  finishedPin: '#8C8C8C',
  onFinishedPin: '#111111',
};

export type MapColors = typeof darkMapColors;

export const lightMapColors: MapColors = {
  ...darkMapColors,
  land: '#ECEEE9',
  road: '#FFFFFF',
  majorRoad: '#FFFFFF',
  park: '#CFE8CC',
  water: '#BBDAF3',
  label: '#5C5C5C',
  route: '#2E9A3B',
  routeOutline: '#FFFFFF',
  distanceLine: '#B26C00',
  geofenceStroke: '#2E9A3B',
  geofenceFill: 'rgba(98, 194, 104, 0.22)',
};
