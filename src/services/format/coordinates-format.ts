import type { Coordinates } from '../../domain/coordinates';

/** Five decimal places of a degree are about one metre. */
const DECIMAL_PLACES = 5;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_PLACES)}, ${lng.toFixed(DECIMAL_PLACES)}`;
}
