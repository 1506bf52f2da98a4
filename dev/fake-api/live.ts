import type { Server } from 'node:http';

import { type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';

import type { LiveTopic } from '../../src/services/live/live-frame';
import { parseJson } from '../../src/services/storage/parse-json';
import type { Sessions } from './auth';
import type { Account, Organisation } from './route';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

const clientFrameSchema = z.object({ type: z.string(), token: z.string().default('') });

interface LiveServer {
  publishChange(
    organisation: Organisation,
    topic: LiveTopic,
    id: string,
    workerIds?: string[],
  ): void;
  closeSockets(): void;
}

export function createLiveServer(server: Server, sessions: Sessions): LiveServer {
  const socketServer = new WebSocketServer({ server, path: '/live' });
  const accountsBySocket = new WeakMap<WebSocket, Account>();

  socketServer.on('connection', socket =>
    socket.on('error', console.error).on('message', data => {
      const frame = parseJson(String(data), clientFrameSchema);
      const account = frame && sessions.get(frame.token);
      if (frame?.type === 'ping') {
        socket.send(JSON.stringify({ type: 'pong' }));
      } else if (account) {
        accountsBySocket.set(socket, account);
        socket.send(JSON.stringify({ type: 'ready' }));
      } else {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
    }),
  );

  return {
    publishChange(organisation, topic, id, workerIds = []) {
      for (const socket of socketServer.clients) {
        const account = accountsBySocket.get(socket);
        if (
          account?.organisation === organisation &&
          (account.profile.role === 'coordinator' || workerIds.includes(account.profile.id))
        ) {
          socket.send(JSON.stringify({ type: `${topic}.changed`, ids: [id] }));
        }
      }
    },
    closeSockets: () => socketServer.clients.forEach(socket => socket.terminate()),
  };
}
