import { sumVisits } from '../domain/timesheet-totals';
import { useListTimesheetVisitsQuery } from '../redux/api/timesheets-api';
import { getPeriodRange, getPresetPeriod } from '../services/timesheets/period';
import { useToday } from './useToday';

/** The verified minutes of `workerId` in the current week. Undefined until they have loaded. */
export function useWeekMinutes(workerId: string): number | undefined {
  const today = useToday();
  const range = getPeriodRange(getPresetPeriod('thisWeek', today));
  const { currentData } = useListTimesheetVisitsQuery({ workerId, ...range });

  return currentData && sumVisits(currentData.results).verified_minutes;
}
