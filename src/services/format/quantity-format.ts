import { i18n } from '../../i18n/i18n';

const MINUTES_PER_HOUR = 60;
const METRES_PER_KILOMETRE = 1000;
const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const MAX_FEET = 1000;

/** "23 min", "2 h" or "22 h 15 min". */
export function formatDuration(durationMinutes: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMinutes));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return i18n.t('format.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('format.hours', { hours })
    : i18n.t('format.hoursAndMinutes', { hours, minutes });
}

export function formatMetricDistance(distanceM: number): string {
  const metres = Math.round(distanceM);
  return metres < METRES_PER_KILOMETRE
    ? i18n.t('format.metres', { value: metres })
    : i18n.t('format.kilometres', { value: roundDistance(distanceM / METRES_PER_KILOMETRE) });
}

export function formatImperialDistance(distanceM: number): string {
  const feet = Math.round(distanceM / METRES_PER_FOOT);
  return feet < MAX_FEET
    ? i18n.t('format.feet', { value: feet })
    : i18n.t('format.miles', { value: roundDistance(distanceM / METRES_PER_MILE) });
}

function roundDistance(distance: number): number {
  return Number(distance.toFixed(distance < 100 ? 1 : 0));
}
