import { randomUUID } from 'node:crypto';

import { matchesSearch } from '../../src/domain/text-search';
import type {
  Client,
  PatchedClientWriteRequest,
  Profile,
  Worker,
} from '../../src/services/api/generated/types.gen';
import {
  zClientCreateRequest,
  zPatchedClientWriteRequest,
  zPatchedProfileRequest,
  zPatchedWorkerRequest,
  zWorkerRequest,
} from '../../src/services/api/generated/zod.gen';
import { buildClient, buildProfile } from '../testing/api-builders';
import { saveJob } from './jobs';
import { buildPage, getRow, matchesFilter, type RouteContext, type Routes } from './route';

function toWorker(profile: Profile): Worker {
  return { ...profile, invitation_pending: false };
}

function updateClient(
  context: RouteContext,
  client: Client,
  changes: PatchedClientWriteRequest,
): Client {
  Object.assign(client, changes, changes.lat !== undefined && { geocode_status: 'manual' });
  context.organisation.jobs
    .filter(job => job.client_id === client.id)
    .forEach(job => saveJob(context, { ...job, client }));
  context.publishChange('client', client.id);
  return client;
}

export const profileRoutes: Routes = {
  'get /me': ({ profile }) => profile,
  'patch /me': ({ profile, body }) => Object.assign(profile, zPatchedProfileRequest.parse(body)),
};

export const coordinatorPeopleRoutes: Routes = {
  'get /clients': ({ organisation, query }) =>
    buildPage(
      organisation.clients
        .filter(client => matchesFilter(client.archived, query.archived ?? 'false'))
        .filter(client => matchesSearch(`${client.name} ${client.address}`, query.search)),
    ),
  'get /clients/:id': ({ organisation, id }) => getRow(organisation.clients, id),
  'post /clients': context => {
    const fields = zClientCreateRequest.parse(context.body);
    const storedClient = context.organisation.clients.find(({ id }) => id === fields.id);
    if (storedClient) {
      return storedClient;
    }
    const client = buildClient({ org_id: context.profile.org_id });
    context.organisation.clients.push(client);
    context.setStatus(201);
    return updateClient(context, client, fields);
  },
  'patch /clients/:id': context => {
    const client = getRow(context.organisation.clients, context.id);
    return updateClient(context, client, zPatchedClientWriteRequest.parse(context.body));
  },

  'get /workers': ({ organisation, query }) =>
    buildPage(
      organisation.profiles
        .filter(
          ({ active, role }) =>
            matchesFilter(active, query.active) && matchesFilter(role, query.role),
        )
        .filter(profile => matchesSearch(profile.display_name, query.search))
        .map(toWorker),
    ),
  'get /workers/:id': ({ organisation, id }) => toWorker(getRow(organisation.profiles, id)),
  'post /workers': ({ profile, body, addAccount, publishChange, setStatus }) => {
    const fields = zWorkerRequest.parse(body);
    const worker = buildProfile({
      ...fields,
      id: randomUUID(),
      org_id: profile.org_id,
      has_password: false,
    });
    addAccount(worker);
    publishChange('worker', worker.id);
    setStatus(201);
    return toWorker(worker);
  },
  'patch /workers/:id': ({ organisation, id, body, publishChange }) => {
    const worker = Object.assign(
      getRow(organisation.profiles, id),
      zPatchedWorkerRequest.parse(body),
    );
    publishChange('worker', id, [id]);
    return toWorker(worker);
  },
};
