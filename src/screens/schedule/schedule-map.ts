import type { MapMarker, MapViewProps } from '../../device/map-view';
import { getJobPhase, type JobPhase } from '../../domain/day-schedule';
import { calculateDistanceM, getConfirmedCoordinates } from '../../domain/geofence';
import type { Job } from '../../services/api/generated/types.gen';

export type ScheduleMap = Pick<MapViewProps, 'markers' | 'fitKey' | 'fallbackCenter'>;

const PHASES_BY_PRIORITY: JobPhase[] = ['active', 'upcoming', 'finished'];
/** Closer pins would cover each other at the zoom that fits a day's jobs. */
const MIN_MARKER_SPACING_M = 100;

function buildJobMarkers(dayJobs: Job[]): MapMarker[] {
  return dayJobs.flatMap((job, index) => {
    const coordinates = getConfirmedCoordinates(job.client);
    return coordinates === null || job.status === 'cancelled'
      ? []
      : [{ id: job.id, coordinates, variant: getJobPhase(job), label: String(index + 1) }];
  });
}

function removeCoveredMarkers(markers: MapMarker[]): MapMarker[] {
  const sortedMarkers = PHASES_BY_PRIORITY.flatMap(phase =>
    markers.filter(({ variant }) => variant === phase),
  );
  return sortedMarkers.filter((marker, index) =>
    sortedMarkers
      .slice(0, index)
      .every(
        other => calculateDistanceM(marker.coordinates, other.coordinates) >= MIN_MARKER_SPACING_M,
      ),
  );
}

/**
 * Numbers each pin by its job's position in `dayJobs`. Returns null only if no job in `jobs`, the
 * whole schedule, has coordinates, so that the layout is the same on every day.
 */
export function buildScheduleMap(dayJobs: Job[], jobs: Job[]): ScheduleMap | null {
  const [fallbackCenter] = jobs.flatMap(job => getConfirmedCoordinates(job.client) ?? []);
  if (fallbackCenter === undefined) {
    return null;
  }
  const markers = buildJobMarkers(dayJobs);
  return {
    // Later markers are drawn on top.
    markers: removeCoveredMarkers(markers).reverse(),
    fitKey: JSON.stringify(markers.map(marker => marker.coordinates)),
    fallbackCenter,
  };
}
