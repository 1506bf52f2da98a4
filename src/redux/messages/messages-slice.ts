import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Message } from '../../services/api/generated/types.gen';
import type { Page } from '../../services/api/pagination';
import { outboxItemAcknowledged } from '../outbox/outbox-slice';

interface CachedThread {
  /** In order of arrival at the server. */
  messages: Message[];
  /** Null when the thread's first message is cached. */
  olderPageUrl: string | null;
  /** False while the thread holds only messages from live frames and replies. */
  isLoaded: boolean;
}

/** Threads by worker id. */
type MessagesState = Record<string, CachedThread>;

type PageAction = PayloadAction<{ workerId: string; page: Page<Message> }>;

const initialState: MessagesState = {};

function getOrCreateThread(state: MessagesState, workerId: string): CachedThread {
  state[workerId] ??= { messages: [], olderPageUrl: null, isLoaded: false };
  return state[workerId];
}

function compareByArrival(first: Message, second: Message): number {
  return Date.parse(first.recorded_at) - Date.parse(second.recorded_at);
}

function addMessages(thread: CachedThread, messages: Message[]): void {
  const cachedIds = new Set(thread.messages.map(message => message.id));
  const newMessages = messages.filter(message => !cachedIds.has(message.id));
  if (newMessages.length > 0) {
    thread.messages = [...thread.messages, ...newMessages].sort(compareByArrival);
  }
}

function storeMessage(state: MessagesState, message: Message): void {
  addMessages(getOrCreateThread(state, message.thread_worker_id), [message]);
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    latestPageReceived(state, { payload: { workerId, page } }: PageAction) {
      const thread = getOrCreateThread(state, workerId);
      const [oldestMessage] = page.results;
      const overlapsCache =
        thread.isLoaded && thread.messages.some(({ id }) => id === oldestMessage?.id);
      if (oldestMessage && !overlapsCache) {
        // Messages may be missing between the cache and this page, so paging restarts from it.
        thread.messages = thread.messages.filter(
          message => compareByArrival(message, oldestMessage) > 0,
        );
        thread.olderPageUrl = page.next;
      }
      addMessages(thread, page.results);
      thread.isLoaded = true;
    },
    olderPageReceived(state, { payload: { workerId, page } }: PageAction) {
      const thread = getOrCreateThread(state, workerId);
      addMessages(thread, page.results);
      thread.olderPageUrl = page.next;
    },
    liveMessagesReceived(state, action: PayloadAction<Message[]>) {
      action.payload.forEach(message => storeMessage(state, message));
    },
  },
  extraReducers: builder =>
    builder.addCase(outboxItemAcknowledged, (state, { payload }) => {
      if ('message' in payload) {
        storeMessage(state, payload.message);
      }
    }),
});

export const { latestPageReceived, olderPageReceived, liveMessagesReceived } =
  messagesSlice.actions;
