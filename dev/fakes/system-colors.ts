import { useColorScheme } from 'react-native';

/** Colours of the parts that the operating system and the map provider draw on a phone. */
const DARK_COLORS = {
  backdrop: '#000000A0',
  dialog: '#272727',
  field: '#111111',
  text: '#FFFFFF',
  secondaryText: '#B3B3B3',
  accent: '#62C268',
  land: '#171B1D',
  street: '#2A3034',
  mainRoad: '#3B444A',
  park: '#17291A',
  water: '#0F2435',
  outline: '#000000',
  geofence: '#62C268',
  distanceLine: '#FFB84D',
  position: '#3D8BFF',
  positionRing: '#FFFFFF',
  finishedPin: '#8C8C8C',
  pinLabel: '#06210A',
};

export type SystemColors = typeof DARK_COLORS;

const LIGHT_COLORS: SystemColors = {
  ...DARK_COLORS,
  backdrop: '#00000060',
  dialog: '#FFFFFF',
  field: '#F0F0F0',
  text: '#111111',
  secondaryText: '#5C5C5C',
  accent: '#1D6F28',
  land: '#E9ECE7',
  street: '#FFFFFF',
  mainRoad: '#FFFFFF',
  park: '#CDE7CA',
  water: '#BBDBF2',
  outline: '#FFFFFF',
  distanceLine: '#845000',
};

export function useSystemColors(): SystemColors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
