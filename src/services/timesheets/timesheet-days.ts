import { sumVisits, type TimesheetTotals } from '../../domain/timesheet-totals';
import type { TimesheetVisit } from '../api/generated/types.gen';
import { toCalendarDate } from '../format/calendar';

export interface TimesheetDay {
  date: string;
  /** In the order given. */
  visits: TimesheetVisit[];
  totals: TimesheetTotals;
}

/** Newest day first. As on the server, a visit belongs to the day of its scheduled start. */
export function groupVisitsByDay(visits: TimesheetVisit[]): TimesheetDay[] {
  const visitsByDate = new Map<string, TimesheetVisit[]>();
  for (const visit of visits) {
    const date = toCalendarDate(visit.scheduled_start);
    visitsByDate.set(date, [...(visitsByDate.get(date) ?? []), visit]);
  }
  return [...visitsByDate]
    .map(([date, dayVisits]) => ({ date, visits: dayVisits, totals: sumVisits(dayVisits) }))
    .sort((first, second) => second.date.localeCompare(first.date));
}
