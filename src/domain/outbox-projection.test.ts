import {
  buildClient,
  buildEvent,
  buildJob,
  buildProfile,
  buildTask,
  COORDINATOR_ID,
} from '../../dev/testing/api-builders';
import {
  buildEventItem,
  buildNoteItem,
  buildPhotoItem,
  buildTaskResultItem,
} from '../../dev/testing/outbox-builders';
import { projectJob } from './outbox-projection';

const worker = buildProfile();

it('shows a pending check-in as a visit in progress', () => {
  const item = buildEventItem();

  expect(projectJob(buildJob(), [item], worker)).toMatchObject({
    status: 'in_progress',
    attendance_status: 'checked_in',
    events: [{ id: item.id, within_fence: true, review: 'none', delivery_status: 'pending' }],
  });
});

it('completes a job whose check-in and check-out are both pending', () => {
  const items = [buildEventItem(), buildEventItem({ kind: 'check_out' })];

  expect(projectJob(buildJob(), items, worker)).toMatchObject({
    status: 'completed',
    attendance_status: 'checked_out',
  });
});

it.each([
  ['missed', buildJob({ status: 'missed' })],
  ['reassigned', buildJob({ worker_id: COORDINATOR_ID })],
])('records attendance on a %s job without moving its status', (_name, job) => {
  expect(projectJob(job, [buildEventItem()], worker)).toMatchObject({
    status: job.status,
    attendance_status: 'checked_in',
  });
});

it.each([
  ['the event has no fix', buildJob(), buildEventItem({ lat: null, lng: null, accuracy_m: null })],
  [
    'the pin is unconfirmed',
    buildJob({ client: buildClient({ has_confirmed_location: false }) }),
    buildEventItem(),
  ],
])('does not show a visit as verified when %s', (_name, job, item) => {
  expect(projectJob(job, [item], worker).events).toMatchObject([
    { distance_m: null, within_fence: false, review: 'pending' },
  ]);
});

it('takes chained_from from an automatic check-in', () => {
  const previousJob = buildJob();
  const item = buildEventItem({ auto: true, chained_from: previousJob.id });

  expect(projectJob(buildJob(), [item], worker).chained_from).toBe(previousJob.id);
});

it("shows a task's latest result", () => {
  const task = buildTask();
  const items = [
    buildTaskResultItem({ task_id: task.id }),
    buildTaskResultItem({ task_id: task.id, result: 'not_done', not_done_reason: 'Declined' }),
  ];

  expect(projectJob(buildJob({ tasks: [task] }), items, worker).tasks).toMatchObject([
    { result: 'not_done', not_done_reason: 'Declined', outbox_item_id: items[1]?.id },
  ]);
});

it('gives each record its own delivery status, and the job the worst', () => {
  const items = [{ ...buildNoteItem(), status: 'rejected' as const }, buildPhotoItem()];

  expect(projectJob(buildJob({ events: [buildEvent()] }), items, worker)).toMatchObject({
    delivery_status: 'rejected',
    events: [{ delivery_status: 'sent' }],
    notes: [{ delivery_status: 'rejected' }],
    attachments: [{ kind: 'photo', delivery_status: 'pending' }],
  });
});

it('ignores an item whose record the server already has', () => {
  const item = buildEventItem();
  const job = buildJob({ events: [buildEvent({ id: item.id })] });

  expect(projectJob(job, [item], worker)).toMatchObject({
    delivery_status: 'sent',
    events: [{ delivery_status: 'sent' }],
  });
});
