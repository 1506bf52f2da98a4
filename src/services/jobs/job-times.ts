import moment from 'moment';

import type { JobInterval } from '../../domain/date-range';
import { getScheduledMinutes, hasValidDuration } from '../../domain/job-booking';
import { addDays, toCalendarDate, toClockTime, toLocalDate } from '../format/calendar';

/** A local `YYYY-MM-DD` date with `HH:mm` times. An end before the start is on the next day. */
export interface LocalJobTimes {
  date: string;
  start_time: string;
  end_time: string;
}

export function isOvernight({ start_time, end_time }: LocalJobTimes): boolean {
  return end_time < start_time;
}

export function toJobInterval(times: LocalJobTimes): JobInterval {
  const endDate = isOvernight(times) ? addDays(times.date, 1) : times.date;
  return {
    scheduled_start: toLocalDate(times.date, times.start_time).toISOString(),
    scheduled_end: toLocalDate(endDate, times.end_time).toISOString(),
  };
}

export function toLocalJobTimes({ scheduled_start, scheduled_end }: JobInterval): LocalJobTimes {
  return {
    date: toCalendarDate(scheduled_start),
    start_time: toClockTime(scheduled_start),
    end_time: toClockTime(scheduled_end),
  };
}

/** Returns the hour that follows `nowMs`. */
export function getDefaultInterval(nowMs: number): JobInterval {
  const start = moment(nowMs).startOf('hour').add(1, 'hour');
  return {
    scheduled_start: start.toISOString(),
    scheduled_end: start.clone().add(1, 'hour').toISOString(),
  };
}

/** Returns the end time that keeps the duration of `times`, if it is valid, from `startTime`. */
export function shiftEndTime(times: LocalJobTimes, startTime: string): string {
  const interval = toJobInterval(times);
  if (!hasValidDuration(interval)) {
    return times.end_time;
  }
  const start = moment(toLocalDate(times.date, startTime));
  return toClockTime(start.add(getScheduledMinutes(interval), 'minutes').valueOf());
}

/** Returns 0 for Monday. */
export function getWeekdayIndex(date: string): number {
  return moment(date).isoWeekday() - 1;
}

/** Replaces the weekday of `oldDate` with that of `newDate`, unless `weekdays` already has it. */
export function alignWeekdays(weekdays: number[], oldDate: string, newDate: string): number[] {
  const newWeekday = getWeekdayIndex(newDate);
  if (newDate === oldDate || weekdays.includes(newWeekday)) {
    return weekdays;
  }
  return [...weekdays.filter(weekday => weekday !== getWeekdayIndex(oldDate)), newWeekday].sort();
}
