import { buildEvent, buildJob, WORKER_ID } from '../../../dev/testing/api-builders';
import { getRecordedVisit } from '../../domain/recorded-visit';
import { addDays, toCalendarDate, toLocalDate } from '../format/calendar';
import {
  buildCorrectionFields,
  type CorrectionFormValues,
  fillBookedTimes,
  getCorrectionFormValues,
  getCorrectionSchema,
} from './correction-form';

const VALUES: CorrectionFormValues = {
  reason: 'wrong_time',
  body: 'Confirmed by phone.',
  date: '2025-06-02',
  start_time: '09:00',
  end_time: '10:00',
};

it.each<[string, Partial<CorrectionFormValues>, string[]]>([
  ['valid values', {}, []],
  ['no reason', { reason: '' }, ['reason']],
  ['a blank explanation', { body: ' ' }, ['body']],
  ['no end', { end_time: '' }, ['end_time']],
  ['equal times', { end_time: '09:00' }, ['end_time']],
  ['a future end', { date: addDays(Date.now(), 1) }, ['end_time']],
  [
    'a voided visit with no times',
    { reason: 'visit_did_not_happen', start_time: '', end_time: '' },
    [],
  ],
])('validates %s', (_name, overrides, expectedFields) => {
  const values = { ...VALUES, ...overrides };

  const issues = getCorrectionSchema(values).safeParse(values).error?.issues ?? [];

  expect(issues.flatMap(issue => issue.path)).toEqual(expectedFields);
});

it('puts an end before the start on the next day', () => {
  const fields = buildCorrectionFields({ ...VALUES, start_time: '22:00', end_time: '06:00' });

  expect(fields.corrected_end).toBe(toLocalDate('2025-06-03', '06:00').toISOString());
});

it('does not prefill the time of a late check-out', () => {
  const job = buildJob({
    events: [buildEvent({ kind: 'check_out', review_flags: ['outside_time_window'] })],
  });

  expect(getCorrectionFormValues(job, getRecordedVisit(job, WORKER_ID)).end_time).toBe('');
});

it('does not prefill the date or time of a check-in from a reset clock', () => {
  const job = buildJob({ events: [buildEvent({ occurred_at: '1970-01-01T00:00:00Z' })] });

  expect(getCorrectionFormValues(job, getRecordedVisit(job, WORKER_ID))).toMatchObject({
    date: toCalendarDate(job.scheduled_start),
    start_time: '',
  });
});

it.each([
  ['09:05', '10:00'],
  ['10:20', undefined],
])('fills the end after a check-in at %s with %s', (startTime, expectedEndTime) => {
  const job = buildJob({
    scheduled_start: toLocalDate(VALUES.date, '09:00').toISOString(),
    scheduled_end: toLocalDate(VALUES.date, '10:00').toISOString(),
  });

  const values = fillBookedTimes({ ...VALUES, start_time: startTime, end_time: '' }, job);

  expect(values?.end_time).toBe(expectedEndTime);
});
