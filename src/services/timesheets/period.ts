import moment from 'moment';

import type { DateRange } from '../../domain/date-range';
import { addDays, getDayRange, getWeekStart, toCalendarDate } from '../format/calendar';

/** Local calendar dates, formatted `YYYY-MM-DD`. Both are inclusive. */
export interface Period {
  fromDate: string;
  toDate: string;
}

export const MAX_PERIOD_DAY_COUNT = 93;
export const WEEK_DAY_COUNT = 7;

export const PERIOD_PRESETS = [
  'thisWeek',
  'lastWeek',
  'lastTwoWeeks',
  'thisMonth',
  'lastMonth',
] as const;

type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function buildDayPeriod(fromDate: string, dayCount: number): Period {
  return { fromDate, toDate: addDays(fromDate, dayCount - 1) };
}

function buildMonthPeriod(date: string, monthOffset: number): Period {
  const month = moment(date).add(monthOffset, 'months').startOf('month');
  return buildDayPeriod(toCalendarDate(month.valueOf()), month.daysInMonth());
}

function isSamePeriod(first: Period, second: Period): boolean {
  return first.fromDate === second.fromDate && first.toDate === second.toDate;
}

export function countPeriodDays({ fromDate, toDate }: Period): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days') + 1;
}

export function getPeriodRange(period: Period): DateRange {
  return getDayRange(period.fromDate, countPeriodDays(period));
}

export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  const weekStart = getWeekStart(today);
  switch (preset) {
    case 'thisWeek':
      return buildDayPeriod(weekStart, WEEK_DAY_COUNT);
    case 'lastWeek':
      return buildDayPeriod(addDays(weekStart, -WEEK_DAY_COUNT), WEEK_DAY_COUNT);
    case 'lastTwoWeeks':
      return buildDayPeriod(addDays(weekStart, -2 * WEEK_DAY_COUNT), 2 * WEEK_DAY_COUNT);
    case 'thisMonth':
      return buildMonthPeriod(today, 0);
    case 'lastMonth':
      return buildMonthPeriod(today, -1);
  }
}

export function findPeriodPreset(period: Period, today: string): PeriodPreset | undefined {
  return PERIOD_PRESETS.find(preset => isSamePeriod(period, getPresetPeriod(preset, today)));
}

/** Returns the adjacent calendar month for a month, and otherwise a period of the same length. */
export function shiftPeriod(period: Period, direction: -1 | 1): Period {
  if (isSamePeriod(period, buildMonthPeriod(period.fromDate, 0))) {
    return buildMonthPeriod(period.fromDate, direction);
  }
  const dayCount = countPeriodDays(period);
  return buildDayPeriod(addDays(period.fromDate, direction * dayCount), dayCount);
}

export function findPeriodProblem(period: Period): 'reversed' | 'too_long' | null {
  const dayCount = countPeriodDays(period);
  if (dayCount < 1) {
    return 'reversed';
  }
  return dayCount > MAX_PERIOD_DAY_COUNT ? 'too_long' : null;
}
