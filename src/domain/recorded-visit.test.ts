import { buildEvent, buildJob, buildNote, WORKER_ID } from '../../dev/testing/api-builders';
import type { Correction } from '../services/api/generated/types.gen';
import { getRecordedVisit, listRecordedVisits } from './recorded-visit';

const START = '2027-01-08T09:00:00Z';
const END = '2027-01-08T10:00:00Z';

function buildCorrectionNote(overrides: Partial<Correction> = {}) {
  return buildNote({
    correction: {
      worker_id: WORKER_ID,
      reason: 'wrong_time',
      corrected_start: START,
      corrected_end: END,
      ...overrides,
    },
  });
}

it('counts the first stored check-in, not the earliest', () => {
  const events = [
    buildEvent({ kind: 'check_in', occurred_at: '2027-01-08T08:50:00Z', recorded_at: END }),
    buildEvent({ kind: 'check_in', occurred_at: START, recorded_at: START }),
  ];

  expect(getRecordedVisit(buildJob({ events }), WORKER_ID).startedAt).toBe(START);
});

it('takes the times of the latest correction', () => {
  const notes = [
    buildCorrectionNote({ corrected_end: '2027-01-08T11:00:00Z' }),
    buildCorrectionNote(),
  ];

  expect(getRecordedVisit(buildJob({ notes }), WORKER_ID)).toMatchObject({
    endedAt: END,
    isCorrected: true,
  });
});

it('gives a voided visit no times', () => {
  const notes = [
    buildCorrectionNote({
      reason: 'visit_did_not_happen',
      corrected_start: null,
      corrected_end: null,
    }),
  ];

  expect(getRecordedVisit(buildJob({ notes, events: [buildEvent()] }), WORKER_ID)).toMatchObject({
    startedAt: null,
    isVoided: true,
  });
});

it('lists the visit of a former assignee separately', () => {
  const events = [buildEvent({ kind: 'check_in', worker_id: 'former', worker_name: 'Dan Lowe' })];

  expect(listRecordedVisits(buildJob({ events, notes: [buildCorrectionNote()] }))).toMatchObject([
    { workerId: WORKER_ID, endedAt: END },
    { workerName: 'Dan Lowe', endedAt: null },
  ]);
});
