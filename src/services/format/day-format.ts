import moment from 'moment';

import { i18n } from '../../i18n/i18n';
import { addDays, type DateInput, toCalendarDate } from './calendar';

const DAY_FORMATS = {
  long: 'dddd D\u00a0MMMM',
  medium: 'ddd D\u00a0MMMM',
  short: 'ddd D\u00a0MMM',
  withYear: 'D\u00a0MMM YYYY',
  dayAndMonth: 'D\u00a0MMM',
  weekday: 'ddd',
  dayOfMonth: 'D',
  month: 'MMM',
};

const RELATIVE_DAYS = [
  { offset: -1, key: 'format.yesterday' },
  { offset: 0, key: 'format.today' },
  { offset: 1, key: 'format.tomorrow' },
] as const;

export function formatDay(date: DateInput, style: keyof typeof DAY_FORMATS = 'short'): string {
  return moment(date).format(DAY_FORMATS[style]);
}

/** "Fri 8 Jan", or "8 Jan 2026" outside the year of `now`. */
export function formatDate(date: DateInput, now: DateInput = Date.now()): string {
  return formatDay(date, moment(date).isSame(now, 'year') ? 'short' : 'withYear');
}

/** "Today", "Tomorrow", "Yesterday", or the date. */
export function formatRelativeDay(date: DateInput, now: DateInput = Date.now()): string {
  const calendarDate = toCalendarDate(date);
  const relativeDay = RELATIVE_DAYS.find(({ offset }) => addDays(now, offset) === calendarDate);
  return relativeDay ? i18n.t(relativeDay.key) : formatDate(date, now);
}

/** "4 – 10 Jan" or "28 Dec – 3 Jan". `lastDate` is inclusive. */
export function formatDayRange(firstDate: DateInput, lastDate: DateInput): string {
  if (moment(firstDate).isSame(lastDate, 'day')) {
    return formatDay(firstDate);
  }
  const isSameMonth = moment(firstDate).isSame(lastDate, 'month');
  return i18n.t('format.range', {
    start: formatDay(firstDate, isSameMonth ? 'dayOfMonth' : 'dayAndMonth'),
    end: formatDay(lastDate, 'dayAndMonth'),
  });
}

/** `weekdayIndex` is 0 for Monday. */
export function formatWeekday(weekdayIndex: number, style: 'long' | 'short' = 'short'): string {
  return moment()
    .isoWeekday(weekdayIndex + 1)
    .format(style === 'long' ? 'dddd' : 'ddd');
}
