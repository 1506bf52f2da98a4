import { buildClient, buildJob } from '../../../dev/testing/api-builders';
import { buildScheduleMap } from './schedule-map';

const unlocatedJob = buildJob({ client: buildClient({ has_confirmed_location: false }) });

it('counts unlocated jobs, but not cancelled ones, in the number of a pin', () => {
  const jobs = [buildJob({ status: 'cancelled' }), unlocatedJob, buildJob()];

  expect(buildScheduleMap(jobs, jobs)?.markers).toMatchObject([
    { label: '2', variant: 'upcoming' },
  ]);
});

it('shows the jobs at one home side by side, in list order', () => {
  const jobs = [buildJob({ status: 'completed' }), buildJob(), buildJob()];

  const markers = buildScheduleMap(jobs, jobs)?.markers ?? [];

  expect(markers.map(({ label }) => label)).toEqual(['1', '2', '3']);
  expect(new Set(markers.map(({ coordinates }) => coordinates.lng)).size).toBe(3);
});

it('keeps the coordinates of pins that do not cover each other', () => {
  const coordinates = [
    { lat: -37.77, lng: 144.96 },
    { lat: -37.77, lng: 145.03 },
  ];
  const jobs = coordinates.map(fields => buildJob({ client: buildClient(fields) }));

  const markers = buildScheduleMap(jobs, jobs)?.markers;

  expect(markers?.map(marker => marker.coordinates)).toEqual(coordinates);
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
