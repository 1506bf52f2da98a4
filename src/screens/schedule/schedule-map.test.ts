import { buildClient, buildJob } from '../../../dev/testing/api-builders';
import { buildScheduleMap } from './schedule-map';

const unlocatedJob = buildJob({ client: buildClient({ has_confirmed_location: false }) });

it('numbers a pin by its position in a list with cancelled and unlocated jobs', () => {
  const jobs = [buildJob({ status: 'cancelled' }), unlocatedJob, buildJob()];

  expect(buildScheduleMap(jobs, jobs)?.markers).toMatchObject([
    { label: '3', variant: 'upcoming' },
  ]);
});

it('shows only the next job of several at one home', () => {
  const jobs = [buildJob({ status: 'completed' }), buildJob(), buildJob()];

  expect(buildScheduleMap(jobs, jobs)?.markers).toMatchObject([{ label: '2' }]);
});

it("centres an empty day on another day's job", () => {
  const job = buildJob({ client: buildClient({ lat: 0, lng: 0 }) });

  expect(buildScheduleMap([], [job])).toMatchObject({
    markers: [],
    fallbackCenter: { lat: 0, lng: 0 },
  });
});

it('returns null when no job has confirmed coordinates', () => {
  expect(buildScheduleMap([unlocatedJob], [unlocatedJob])).toBeNull();
});
