import moment from 'moment';

import type { LocaleSettings } from '../../device/locale-settings';
import { i18n } from '../../i18n/i18n';
import { addDays, type DateInput, toCalendarDate } from './calendar';
import {
  formatDate,
  formatDay,
  formatDayRange,
  formatRelativeDay,
  formatWeekday,
} from './day-format';
import { formatDuration, formatImperialDistance, formatMetricDistance } from './quantity-format';

/** A no-break space joins each number to its unit, month or meridiem. */
export interface Formatters {
  formatDate: typeof formatDate;
  formatDay: typeof formatDay;
  formatDayRange: typeof formatDayRange;
  formatDuration: typeof formatDuration;
  formatRelativeDay: typeof formatRelativeDay;
  formatWeekday: typeof formatWeekday;
  /** "9:02 am" or "09:02". */
  formatTime(date: DateInput): string;
  /** "9:00 – 10:00 am", or "10:00 pm – 6:00 am next day". */
  formatTimeRange(start: DateInput, end: DateInput): string;
  /** "Yesterday, 4:32 pm". */
  formatDayAndTime(date: DateInput, now?: DateInput): string;
  /** "Today, 9:00 – 10:00 am". */
  formatDayAndTimeRange(start: DateInput, end: DateInput, now?: DateInput): string;
  /** The time, with the day unless `date` is on `calendarDate`. */
  formatTimeForDay(date: DateInput, calendarDate: string): string;
  /** The time range, with the day unless `start` is on `calendarDate`. */
  formatTimeRangeForDay(start: DateInput, end: DateInput, calendarDate: string): string;
  /** "Just now" or "5 min ago", and the day and time from an hour on. */
  formatTimeAgo(date: DateInput, now: DateInput): string;
  formatDistance(distanceM: number): string;
}

/** `localeSettings` is read on every call, because the user can change it while the app runs. */
export function createFormatters(localeSettings: LocaleSettings): Formatters {
  function formatTime(date: DateInput): string {
    return moment(date).format(localeSettings.uses24HourClock() ? 'HH:mm' : 'h:mm\u00a0a');
  }

  function formatTimeRange(start: DateInput, end: DateInput): string {
    const times = { start: formatTime(start), end: formatTime(end) };
    if (toCalendarDate(end) === addDays(start, 1)) {
      return i18n.t('format.overnightRange', times);
    }
    if (toCalendarDate(end) !== toCalendarDate(start)) {
      times.end = i18n.t('format.dayAndTime', { day: formatDay(end), time: times.end });
    } else if (!localeSettings.uses24HourClock() && hasSameMeridiem(start, end)) {
      times.start = moment(start).format('h:mm');
    }
    return i18n.t('format.range', times);
  }

  function formatDayAndTime(date: DateInput, now?: DateInput): string {
    return i18n.t('format.dayAndTime', {
      day: formatRelativeDay(date, now),
      time: formatTime(date),
    });
  }

  function formatDayAndTimeRange(start: DateInput, end: DateInput, now?: DateInput): string {
    return i18n.t('format.dayAndTime', {
      day: formatRelativeDay(start, now),
      time: formatTimeRange(start, end),
    });
  }

  function formatTimeForDay(date: DateInput, calendarDate: string): string {
    return toCalendarDate(date) === calendarDate ? formatTime(date) : formatDayAndTime(date);
  }

  function formatTimeRangeForDay(start: DateInput, end: DateInput, calendarDate: string): string {
    return toCalendarDate(start) === calendarDate
      ? formatTimeRange(start, end)
      : formatDayAndTimeRange(start, end);
  }

  function formatTimeAgo(date: DateInput, now: DateInput): string {
    const elapsed = moment.duration(moment(now).diff(date));
    if (elapsed.asMinutes() < 1) {
      return i18n.t('format.justNow');
    }
    return elapsed.asHours() < 1
      ? i18n.t('format.ago', { duration: formatDuration(elapsed.minutes()) })
      : formatDayAndTime(date, now);
  }

  function formatDistance(distanceM: number): string {
    return localeSettings.usesMetricSystem()
      ? formatMetricDistance(distanceM)
      : formatImperialDistance(distanceM);
  }

  return {
    formatDate,
    formatDay,
    formatDayAndTime,
    formatDayAndTimeRange,
    formatDayRange,
    formatDistance,
    formatDuration,
    formatRelativeDay,
    formatTime,
    formatTimeAgo,
    formatTimeForDay,
    formatTimeRange,
    formatTimeRangeForDay,
    formatWeekday,
  };
}

function hasSameMeridiem(start: DateInput, end: DateInput): boolean {
  return moment(start).format('a') === moment(end).format('a');
}
