import { createNoteItem } from '../../src/domain/visit-items';
import { findOpenVisit } from '../../src/domain/visit-actions';
import {
  recordPhotoDraft,
  recordSignature,
  savePhotoDraft,
} from '../../src/redux/attachments/attachment-thunks';
import { sendMessage } from '../../src/redux/messages/message-thunks';
import { selectOutboxItems } from '../../src/redux/outbox/outbox-selectors';
import { enqueueOutboxItems, retryOutboxItems } from '../../src/redux/outbox/outbox-thunks';
import { pickCandidate, type Step } from './day-arbitrary';
import {
  addExpectedRecord,
  createUniqueText,
  listScheduleJobs,
  type Simulation,
} from './simulation';
import { filterRecords } from './visit-record';

export function addNote(simulation: Simulation, { index }: Step): void {
  const job = pickCandidate(listScheduleJobs(simulation), index);
  if (job) {
    const body = createUniqueText();
    const item = createNoteItem(job.id, { body, concern: null }, new Date().toISOString());
    simulation.phone.store.dispatch(enqueueOutboxItems([item]));
    addExpectedRecord(simulation, 'notes', job.id, body);
  }
}

/** The alternative leaves the photo unconfirmed. */
export function addPhoto(simulation: Simulation, { isAlternative }: Step): void {
  const job = findOpenVisit(listScheduleJobs(simulation));
  if (job === undefined) {
    return;
  }
  const content = createUniqueText();
  simulation.phone.store.dispatch(savePhotoDraft(job.id, content));
  if (!isAlternative) {
    simulation.phone.store.dispatch(recordPhotoDraft());
    addExpectedRecord(simulation, 'photos', job.id, content);
  }
}

export function addSignature(simulation: Simulation): void {
  const job = findOpenVisit(listScheduleJobs(simulation));
  if (job === undefined) {
    return;
  }
  const { expectedRecords, phone, workerId } = simulation;
  const strokes = [[{ x: 0.25, y: 0.5 }]];
  phone.store.dispatch(recordSignature(job.id, job.client.name, strokes));
  const signatures = filterRecords(expectedRecords, {
    table: 'signatures',
    subjectId: job.id,
    workerId,
  });
  if (signatures.length === 0) {
    addExpectedRecord(simulation, 'signatures', job.id, JSON.stringify(strokes));
  }
}

export function sendWorkerMessage(simulation: Simulation): void {
  const body = createUniqueText();
  simulation.phone.store.dispatch(sendMessage(simulation.workerId, body));
  addExpectedRecord(simulation, 'messages', simulation.workerId, body);
}

export function retryRejectedItems({ phone: { store } }: Simulation): void {
  store.dispatch(retryOutboxItems(selectOutboxItems(store.getState()).map(item => item.id)));
}
