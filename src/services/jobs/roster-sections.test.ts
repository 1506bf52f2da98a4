import { buildJobSummary, WORKER_ID } from '../../../dev/testing/api-builders';
import { toJobInterval } from './job-times';
import { buildRosterSections, type RosterFilter, sumBookedJobs } from './roster-sections';

const filter: RosterFilter = { date: '2027-01-08', period: 'day', workerId: '', clientId: '' };

function buildFridayJob(startTime: string, endTime: string) {
  return buildJobSummary(
    toJobInterval({ date: filter.date, start_time: startTime, end_time: endTime }),
  );
}

it('groups a day by worker name, with each group in start order', () => {
  const earlyJob = buildFridayJob('09:00', '10:00');
  const lateJob = buildFridayJob('14:00', '15:00');
  const otherJob = { ...lateJob, worker_id: 'other', worker_name: 'Élodie Roux' };

  const sections = buildRosterSections([lateJob, earlyJob, otherJob], filter);

  expect(sections.map(section => section.data)).toEqual([[otherJob], [earlyJob, lateJob]]);
});

it('lists an overnight job on both of its days in a week', () => {
  const weekFilter: RosterFilter = { ...filter, period: 'week', workerId: WORKER_ID };

  const sections = buildRosterSections([buildFridayJob('22:00', '06:00')], weekFilter);

  expect(sections.map(section => section.data.length)).toEqual([0, 0, 0, 0, 1, 1, 0]);
});

it('leaves cancelled jobs out of the total', () => {
  const job = buildFridayJob('09:00', '10:30');

  expect(sumBookedJobs([job, { ...job, status: 'cancelled' }])).toEqual({
    jobCount: 1,
    minutes: 90,
  });
});
