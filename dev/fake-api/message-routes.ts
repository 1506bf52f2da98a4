import { isIncomingMessage } from '../../src/domain/messages';
import { matchesSearch } from '../../src/domain/text-search';
import type { Message, Profile, Thread } from '../../src/services/api/generated/types.gen';
import { zMessageWriteRequest } from '../../src/services/api/generated/zod.gen';
import { buildMessage } from '../testing/api-builders';
import {
  buildPage,
  canAccessWorker,
  getRow,
  matchesFilter,
  type RouteContext,
  type Routes,
} from './route';

function listThreadWorkers({ organisation, profile }: RouteContext): Profile[] {
  return organisation.profiles.filter(
    ({ id, role }) => role === 'worker' && canAccessWorker(profile, id),
  );
}

function listMessages({ organisation, profile }: RouteContext, workerId?: string): Message[] {
  return organisation.messages.filter(
    ({ thread_worker_id }) =>
      canAccessWorker(profile, thread_worker_id) && matchesFilter(thread_worker_id, workerId),
  );
}

function listUnreadMessages(context: RouteContext, workerId?: string): Message[] {
  return listMessages(context, workerId)
    .filter(message => isIncomingMessage(message, context.profile.id))
    .filter(message => !context.organisation.readMessageIds.has(message.id));
}

function buildThread(context: RouteContext, worker: Profile): Thread {
  return {
    worker_id: worker.id,
    worker_name: worker.display_name,
    worker_phone: worker.phone,
    worker_active: worker.active,
    last_message: listMessages(context, worker.id).at(-1) ?? null,
    unread_count: listUnreadMessages(context, worker.id).length,
  };
}

function getLastMessageTimeMs({ last_message }: Thread): number {
  return last_message ? Date.parse(last_message.recorded_at) : 0;
}

export const messageRoutes: Routes = {
  'get /messages': context => {
    const { ids, thread_worker_id } = context.query;
    return buildPage(
      listMessages(context, thread_worker_id).filter(({ id }) => matchesFilter(id, ids)),
    );
  },
  'post /messages': context => {
    const { organisation, profile } = context;
    const fields = zMessageWriteRequest.parse(context.body);
    const worker = getRow(listThreadWorkers(context), fields.thread_worker_id);
    const storedMessage = listMessages(context).find(
      ({ client_msg_id }) => client_msg_id === fields.client_msg_id,
    );
    if (storedMessage) {
      return storedMessage;
    }
    const message = buildMessage({
      ...fields,
      org_id: profile.org_id,
      sender_id: profile.id,
      sender_name: profile.display_name,
    });
    organisation.messages.push(message);
    context.publishChange('message', message.id, [worker.id]);
    context.setStatus(201);
    return message;
  },
  'get /threads': context =>
    buildPage(
      listThreadWorkers(context)
        .filter(worker => matchesSearch(worker.display_name, context.query.search))
        .map(worker => buildThread(context, worker))
        .sort((first, second) => getLastMessageTimeMs(second) - getLastMessageTimeMs(first)),
    ),
  'get /threads/unread': context => ({ unread_count: listUnreadMessages(context).length }),
  'post /threads/:id/read': context => {
    listUnreadMessages(context, context.id).forEach(({ id }) =>
      context.organisation.readMessageIds.add(id),
    );
  },
};
