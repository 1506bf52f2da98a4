import { z } from 'zod';

import { getChangedValues } from '../../domain/changed-values';
import { getCoordinates, type Coordinates } from '../../domain/coordinates';
import type { Client, GeocodeStatus, PatchedClientWriteRequest } from '../api/generated/types.gen';
import { zClientCreateRequest } from '../api/generated/zod.gen';

export const GEOFENCE_RANGE_M = { minimum: 50, maximum: 1000, step: 50 };
const DEFAULT_GEOFENCE_M = 150;
// Google Maps copies "-37.77, 144.99"; Apple Maps copies "37.77° S, 144.99° E".
const SIGNED_PATTERN = /^\(?(-?[\d.]+)[,\s]+(-?[\d.]+)\)?$/;
const HEMISPHERE_PATTERN = /^([\d.]+)°\s*([NS])[,\s]+([\d.]+)°\s*([EW])$/;

export interface ClientFormValues extends Pick<
  Client,
  'name' | 'address' | 'suburb' | 'geofence_m' | 'access_notes' | 'care_notes' | 'external_id'
> {
  /** A pin that was set by hand and is not saved yet. */
  pin: Coordinates | null;
}

export type PinStatus = GeocodeStatus | 'unsaved_pin' | 'unsaved_address';

export const clientFormSchema = zClientCreateRequest.extend({
  name: z.string().trim().pipe(zClientCreateRequest.shape.name),
  address: z.string().trim().pipe(zClientCreateRequest.shape.address),
});

const coordinatesSchema = zClientCreateRequest.pick({ lat: true, lng: true }).required();

export function getClientFormValues(client?: Client): ClientFormValues {
  return {
    name: client?.name ?? '',
    address: client?.address ?? '',
    suburb: client?.suburb ?? '',
    geofence_m: client?.geofence_m ?? DEFAULT_GEOFENCE_M,
    access_notes: client?.access_notes ?? '',
    care_notes: client?.care_notes ?? '',
    external_id: client?.external_id ?? '',
    pin: null,
  };
}

/** Returns the stored pin, whether or not it is confirmed. */
export function getSavedPin(client?: Client): Coordinates | null {
  return client ? getCoordinates(client) : null;
}

/** Returns the pin that the client will have once `values` are saved. */
export function getPinState(
  values: ClientFormValues,
  client?: Client,
): { status: PinStatus; coordinates: Coordinates | null } {
  if (values.pin) {
    return { status: 'unsaved_pin', coordinates: values.pin };
  }
  if (client?.address !== values.address.trim()) {
    return { status: 'unsaved_address', coordinates: null };
  }
  return { status: client.geocode_status, coordinates: getSavedPin(client) };
}

/** Returns only the edited fields, so that a save overwrites no concurrent edit of the others. */
export function getClientChanges(
  values: ClientFormValues,
  client: Client,
): PatchedClientWriteRequest {
  const { pin, ...changes } = getChangedValues(getClientFormValues(client), values);
  // A new address clears an omitted `suburb`, and no lookup refills it after a manual pin.
  const isSuburbNeeded = pin && 'address' in changes;
  return { ...changes, ...pin, ...(isSuburbNeeded && { suburb: values.suburb }) };
}

/** Parses "latitude, longitude" in decimal degrees. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const signedText = text
    .trim()
    .replace(
      HEMISPHERE_PATTERN,
      (_match, latDegrees, latHemisphere, lngDegrees, lngHemisphere) =>
        `${latHemisphere === 'S' ? '-' : ''}${latDegrees}, ${lngHemisphere === 'W' ? '-' : ''}${lngDegrees}`,
    );
  const [, lat, lng] = SIGNED_PATTERN.exec(signedText) ?? [];
  return coordinatesSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data ?? null;
}
