import { buildTimesheetVisit } from '../../../dev/testing/timesheet-builders';
import { groupVisitsByDay } from './timesheet-days';

const toTimestamp = (localTime: string) => new Date(localTime).toISOString();

it('lists the newest day first', () => {
  const days = groupVisitsByDay([
    buildTimesheetVisit({ scheduled_start: toTimestamp('2027-01-11T23:30') }),
    buildTimesheetVisit({ scheduled_start: toTimestamp('2027-01-12T00:30') }),
  ]);

  expect(days.map(day => day.date)).toEqual(['2027-01-12', '2027-01-11']);
});

it('keeps a check-in before midnight on the day of the scheduled start', () => {
  const visit = buildTimesheetVisit({
    scheduled_start: toTimestamp('2027-01-12T00:00'),
    started_at: toTimestamp('2027-01-11T23:50'),
  });

  expect(groupVisitsByDay([visit])).toMatchObject([{ date: '2027-01-12' }]);
});

it('totals unresolved visits separately and omits voided ones', () => {
  const [day] = groupVisitsByDay([
    buildTimesheetVisit({ state: 'verified', minutes: 56 }),
    buildTimesheetVisit({ state: 'pending', minutes: 1440 }),
    buildTimesheetVisit({ state: 'queried', minutes: 30 }),
    buildTimesheetVisit({ state: 'open', minutes: 0 }),
    buildTimesheetVisit({ state: 'voided', minutes: 0 }),
  ]);

  expect(day?.totals).toEqual({
    verified_minutes: 56,
    verified_count: 1,
    unresolved_minutes: 1470,
    unresolved_count: 3,
  });
});
