import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { type APIResponse, expect } from '@playwright/test';
import { WebSocket } from 'ws';
import type { z } from 'zod';

import * as schemas from '../src/services/api/generated/zod.gen';
import { getTimeFromNow } from './support/builders';
import { type Session, test } from './support/contract-fixtures';

const CLIENT = { name: 'Margaret Hale', address: '14 Wattle Grove', lat: -37.77, lng: 145 };

async function parseResponse<Body>(
  request: Promise<APIResponse>,
  expectedStatus: number,
  schema: z.ZodType<Body>,
) {
  const response = await request;
  expect(response.status(), await response.text()).toBe(expectedStatus);
  return schema.parse(await response.json());
}

async function postJob(coordinator: Session, worker: Session) {
  const client = await parseResponse(
    coordinator.http.post('/clients', { data: CLIENT }),
    201,
    schemas.zClient,
  );
  const times = { scheduled_start: getTimeFromNow(0), scheduled_end: getTimeFromNow(60) };
  return coordinator.http.post('/jobs', {
    data: { ...times, client_id: client.id, worker_id: worker.id, tasks: [{ label: 'Lunch' }] },
  });
}

function createJob(coordinator: Session, worker: Session) {
  return parseResponse(postJob(coordinator, worker), 201, schemas.zJob);
}

function postRecord(worker: Session, path: string, fields: object, expectedStatus = 201) {
  const data = { id: randomUUID(), occurred_at: new Date(), ...fields };
  return parseResponse(worker.http.post(path, { data }), expectedStatus, schemas.zJob);
}

function buildEventFields(job: { id: string }, kind: string, lat = CLIENT.lat) {
  return { id: randomUUID(), job_id: job.id, kind, lat, lng: CLIENT.lng, accuracy_m: 8 };
}

for (const implementation of ['fake', 'real'] as const) {
  test.describe(`${implementation} API`, () => {
    test.use({ implementation });

    test('rejects a wrong password', async ({ worker }) => {
      const request = worker.http.post('/auth/login', {
        data: { email: worker.email, password: randomUUID() },
      });

      expect((await parseResponse(request, 401, schemas.zApiError)).code).toBe(
        'invalid_credentials',
      );
    });

    test('refreshes a token until sign-out', async ({ worker }) => {
      const data = { refresh: worker.tokens.refresh };
      await parseResponse(worker.http.post('/auth/refresh', { data }), 200, schemas.zAccessToken);

      await worker.http.post('/auth/logout', { data });

      expect((await worker.http.post('/auth/refresh', { data })).status()).toBe(401);
    });

    test('denies a worker the client list', async ({ worker }) => {
      const error = await parseResponse(worker.http.get('/clients'), 403, schemas.zApiError);

      expect(error.code).toBe('permission_denied');
    });

    test('names an invalid field', async ({ coordinator }) => {
      const request = coordinator.http.post('/clients', { data: { ...CLIENT, geofence_m: 49 } });

      expect(Object.keys((await parseResponse(request, 400, schemas.zApiError)).details)).toEqual([
        'geofence_m',
      ]);
    });

    test("publishes a new job and lists it in the worker's range", async ({
      server,
      coordinator,
      worker,
    }) => {
      const socket = new WebSocket(`${server.url}/live`);
      await once(socket, 'open');
      socket.send(JSON.stringify({ type: 'authenticate', token: worker.tokens.access }));
      await once(socket, 'message');

      const [[frame], job] = await Promise.all([
        once(socket, 'message'),
        createJob(coordinator, worker),
      ]);
      socket.close();

      const params = { from: job.scheduled_start, to: job.scheduled_end };
      const page = await parseResponse(worker.http.get('/jobs', { params }), 200, schemas.zJobList);
      expect(JSON.parse(String(frame))).toEqual({ type: 'job.changed', ids: [job.id] });
      expect(page.results).toMatchObject([{ id: job.id, client: CLIENT }]);
    });

    test('names the job that a new one overlaps', async ({ coordinator, worker }) => {
      const job = await createJob(coordinator, worker);

      const error = await parseResponse(postJob(coordinator, worker), 409, schemas.zApiError);

      expect(error).toMatchObject({
        code: 'job_overlap',
        details: { conflicting_job: { id: job.id, client_name: CLIENT.name } },
      });
    });

    test('completes a visit and ignores a replay', async ({ coordinator, worker }) => {
      const job = await createJob(coordinator, worker);
      const checkOut = buildEventFields(job, 'check_out');

      await postRecord(worker, '/events', buildEventFields(job, 'check_in'));
      await postRecord(worker, '/task-results', { task_id: job.tasks[0]?.id, result: 'done' });
      await postRecord(worker, '/notes', { job_id: job.id, body: 'Ate well.' });
      await postRecord(worker, '/events', checkOut);

      expect(await postRecord(worker, '/events', checkOut, 200)).toMatchObject({
        status: 'completed',
        events: [{ within_fence: true }, { within_fence: true }],
        tasks: [{ result: 'done' }],
        notes: [{ body: 'Ate well.' }],
      });
    });

    test('lists an event outside the geofence until it is accepted', async ({
      coordinator,
      worker,
    }) => {
      const event = buildEventFields(await createJob(coordinator, worker), 'check_in', -37.78);
      const listPending = () =>
        parseResponse(
          coordinator.http.get('/exceptions?review=pending'),
          200,
          schemas.zFlaggedEventList,
        );

      await postRecord(worker, '/events', event);
      expect((await listPending()).results).toMatchObject([{ review_flags: ['outside_fence'] }]);

      await coordinator.http.post(`/events/${event.id}/review`, { data: { review: 'accepted' } });
      expect((await listPending()).results).toEqual([]);
    });

    test('counts a query as answered after a later note', async ({ coordinator, worker }) => {
      const event = buildEventFields(await createJob(coordinator, worker), 'check_in', -37.78);
      const note = { job_id: event.job_id, body: 'At the chemist.' };
      const data = { review: 'queried', review_comment: 'Where were you?' };
      const fetchCounts = () =>
        parseResponse(coordinator.http.get('/exceptions/counts'), 200, schemas.zExceptionCounts);

      await postRecord(worker, '/events', event);
      await postRecord(worker, '/notes', note);
      await coordinator.http.post(`/events/${event.id}/review`, { data });
      expect(await fetchCounts()).toEqual({ pending: 0, queried: 1, answered: 0 });

      await postRecord(worker, '/notes', note);
      expect(await fetchCounts()).toEqual({ pending: 0, queried: 1, answered: 1 });
    });

    test('stores a repeated message once', async ({ coordinator, worker }) => {
      const data = {
        client_msg_id: randomUUID(),
        thread_worker_id: worker.id,
        body: 'Hello',
        sent_at: new Date(),
      };

      await parseResponse(worker.http.post('/messages', { data }), 201, schemas.zMessage);
      await parseResponse(worker.http.post('/messages', { data }), 200, schemas.zMessage);

      const page = await parseResponse(coordinator.http.get('/threads'), 200, schemas.zThreadList);
      expect(page.results).toMatchObject([{ unread_count: 1, last_message: { body: 'Hello' } }]);
    });
  });
}

test.describe('fake API only', () => {
  test.use({ implementation: 'fake' });

  test('answers 501 for a route that it does not implement', async ({ coordinator }) => {
    expect((await coordinator.http.get('/timesheets')).status()).toBe(501);
  });
});
