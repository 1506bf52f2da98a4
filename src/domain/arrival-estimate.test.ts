import { buildOpenVisit, buildTimedJob, getTimeMs } from '../../dev/testing/visit-builders';
import { estimateArrival } from './arrival-estimate';

const job = buildTimedJob('09:00', '10:00');

it('rounds the duration up to a whole minute', () => {
  expect(estimateArrival(job, 661, getTimeMs('08:00'))).toEqual({
    durationMinutes: 12,
    arrivalTimeMs: getTimeMs('08:12'),
    delayMinutes: 0,
  });
});

it('reports the delay of an arrival after the scheduled start', () => {
  expect(estimateArrival(job, 720, getTimeMs('08:55')).delayMinutes).toBe(7);
});

it('reports no delay for an arrival within the starting minute', () => {
  expect(estimateArrival(job, 300, getTimeMs('08:55:45')).delayMinutes).toBe(0);
});

it('reports no delay for a visit that has started', () => {
  expect(
    estimateArrival(buildOpenVisit('09:00', '10:00'), 720, getTimeMs('09:30')).delayMinutes,
  ).toBe(0);
});
