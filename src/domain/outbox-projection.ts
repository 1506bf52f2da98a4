import type {
  Attachment,
  Job,
  Task,
  VisitEvent,
  VisitNote,
} from '../services/api/generated/types.gen';
import { applyEventToStatus } from './job-status';
import type { DeliveryStatus, OutboxItemOf, VisitItem } from './outbox-item';
import {
  type Author,
  buildLocalAttachment,
  buildLocalEvent,
  buildLocalNote,
} from './outbox-records';

export interface Delivery {
  delivery_status: DeliveryStatus;
  /** The item to retry. Null once the record is sent. */
  outbox_item_id: string | null;
}

/** A job as it will be once the server has received the outbox. */
export interface ProjectedJob extends Job {
  tasks: (Task & Delivery)[];
  events: (VisitEvent & Delivery)[];
  notes: (VisitNote & Delivery)[];
  attachments: (Attachment & Delivery)[];
  /** The worst status among the job's records. */
  delivery_status: DeliveryStatus;
  outbox_item_ids: string[];
}

function markSent<Row>(row: Row): Row & Delivery {
  return { ...row, delivery_status: 'sent', outbox_item_id: null };
}

function markUnsent<Row>(row: Row, item: VisitItem): Row & Delivery {
  return { ...row, delivery_status: item.status, outbox_item_id: item.id };
}

function applyEvent(job: ProjectedJob, item: OutboxItemOf<'events'>, author: Author): ProjectedJob {
  const progress = applyEventToStatus(job, item.payload.kind);
  const isAssignee = job.worker_id === author.id;
  return {
    ...job,
    status: isAssignee ? progress.status : job.status,
    attendance_status: progress.attendance_status,
    chained_from: job.chained_from ?? item.payload.chained_from,
    events: [...job.events, markUnsent(buildLocalEvent(item, job.client, author), item)],
  };
}

function applyTaskResult(job: ProjectedJob, item: OutboxItemOf<'task_results'>): ProjectedJob {
  const { task_id, result, not_done_reason } = item.payload;
  const tasks = job.tasks.map(task =>
    task.id === task_id ? markUnsent({ ...task, result, not_done_reason }, item) : task,
  );
  return { ...job, tasks };
}

function applyItem(job: ProjectedJob, item: VisitItem, author: Author): ProjectedJob {
  switch (item.table) {
    case 'events':
      return applyEvent(job, item, author);
    case 'task_results':
      return item.is_superseded ? job : applyTaskResult(job, item);
    case 'notes':
      return { ...job, notes: [...job.notes, markUnsent(buildLocalNote(item, author), item)] };
    case 'photos':
    case 'signatures':
      return {
        ...job,
        attachments: [...job.attachments, markUnsent(buildLocalAttachment(item, author), item)],
      };
  }
}

function getWorstStatus(items: VisitItem[]): DeliveryStatus {
  if (items.length === 0) {
    return 'sent';
  }
  return items.some(item => item.status === 'rejected') ? 'rejected' : 'pending';
}

/** Applies `items`, which all belong to `job`, in order. Rejected items count: they happened. */
export function projectJob(job: Job, items: VisitItem[], author: Author): ProjectedJob {
  // After a lost reply, a fetch can return a record whose item is still in the outbox.
  const storedIds = new Set([...job.events, ...job.notes, ...job.attachments].map(row => row.id));
  const unsentItems = items.filter(item => !storedIds.has(item.id));
  const serverJob: ProjectedJob = {
    ...job,
    tasks: job.tasks.map(markSent),
    events: job.events.map(markSent),
    notes: job.notes.map(markSent),
    attachments: job.attachments.map(markSent),
    delivery_status: getWorstStatus(unsentItems),
    outbox_item_ids: unsentItems.map(item => item.id),
  };
  return unsentItems.reduce(
    (projectedJob, item) => applyItem(projectedJob, item, author),
    serverJob,
  );
}
