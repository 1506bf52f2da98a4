import moment from 'moment';

import type { DateRange } from '../../domain/date-range';

/** An ISO 8601 timestamp, a `YYYY-MM-DD` local date, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

/** Returns the local date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: DateInput): string {
  return moment(date).format('YYYY-MM-DD');
}

/** Returns the local time of `date` as `HH:mm`. */
export function toClockTime(date: DateInput): string {
  return moment(date).format('HH:mm');
}

export function toLocalDate(calendarDate: string, clockTime = '00:00'): Date {
  return moment(`${calendarDate}T${clockTime}`).toDate();
}

export function addDays(date: DateInput, dayCount: number): string {
  return toCalendarDate(moment(date).add(dayCount, 'days').valueOf());
}

export function listDays(firstDate: DateInput, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: DateInput): string {
  return toCalendarDate(moment(date).startOf('isoWeek').valueOf());
}

/** Returns the half-open range of `dayCount` local days from `firstDate`, as ISO timestamps. */
export function getDayRange(firstDate: DateInput, dayCount = 1): DateRange {
  return {
    from: toLocalDate(toCalendarDate(firstDate)).toISOString(),
    to: toLocalDate(addDays(firstDate, dayCount)).toISOString(),
  };
}
