import type { MapMarker, MapViewProps } from '../../device/map-view';
import { excludeCancelledJobs, getJobPhase } from '../../domain/day-schedule';
import { getConfirmedCoordinates } from '../../domain/geofence';
import type { Job } from '../../services/api/generated/types.gen';
import { spreadMarkers } from './spread-markers';

export type ScheduleMap = Pick<MapViewProps, 'markers' | 'fitKey' | 'fallbackCenter'>;

function buildJobMarkers(dayJobs: Job[]): MapMarker[] {
  return excludeCancelledJobs(dayJobs).flatMap((job, index) => {
    const coordinates = getConfirmedCoordinates(job.client);
    return coordinates === null
      ? []
      : [{ id: job.id, coordinates, variant: getJobPhase(job), label: String(index + 1) }];
  });
}

/**
 * Numbers the jobs of `dayJobs` that are not cancelled. Returns null only if no job in `jobs`, the
 * whole schedule, has coordinates, so that the layout is the same on every day.
 */
export function buildScheduleMap(dayJobs: Job[], jobs: Job[]): ScheduleMap | null {
  const [fallbackCenter] = jobs.flatMap(job => getConfirmedCoordinates(job.client) ?? []);
  if (fallbackCenter === undefined) {
    return null;
  }
  const markers = buildJobMarkers(dayJobs);
  return {
    markers: spreadMarkers(markers),
    fitKey: JSON.stringify(markers.map(marker => marker.coordinates)),
    fallbackCenter,
  };
}
