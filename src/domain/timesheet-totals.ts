import type { Timesheet, TimesheetVisit } from '../services/api/generated/types.gen';

export type TimesheetTotals = Omit<Timesheet, 'worker_id' | 'worker_name'>;

export function sumTotals(rows: TimesheetTotals[]): TimesheetTotals {
  const sumField = (field: keyof TimesheetTotals): number =>
    rows.reduce((sum, row) => sum + row[field], 0);
  return {
    verified_minutes: sumField('verified_minutes'),
    verified_count: sumField('verified_count'),
    unresolved_minutes: sumField('unresolved_minutes'),
    unresolved_count: sumField('unresolved_count'),
  };
}

/** Adds the server's minutes by the server's states. A voided visit counts in neither total. */
export function sumVisits(visits: TimesheetVisit[]): TimesheetTotals {
  return sumTotals(
    visits.map(({ state, minutes }) => {
      const isVerified = state === 'verified';
      const isUnresolved = !isVerified && state !== 'voided';
      return {
        verified_minutes: isVerified ? minutes : 0,
        verified_count: Number(isVerified),
        unresolved_minutes: isUnresolved ? minutes : 0,
        unresolved_count: Number(isUnresolved),
      };
    }),
  );
}
