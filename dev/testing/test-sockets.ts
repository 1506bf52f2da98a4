import type { SocketHandlers, Transport } from '../../src/services/api/transport';
import type { LiveTopic } from '../../src/services/live/live-frame';

const CLOSE_CODE_ABNORMAL = 1006;
const CLOSE_CODE_UNAUTHENTICATED = 4401;

export interface TestSockets {
  openSocket: Transport['openSocket'];
  publishChange(topic: LiveTopic, ids: string[]): void;
  closeSockets(code?: number): void;
  /** Stops answering the open sockets without closing them, like a dropped mobile link. */
  dropSockets(): void;
  getConnectionAttemptCount(): number;
}

export function createTestSockets(options: {
  isReachable(): boolean;
  isValidToken(accessToken: string): boolean;
}): TestSockets {
  const openSockets = new Set<SocketHandlers>();
  let connectionAttemptCount = 0;

  function closeSocket(socket: SocketHandlers, code: number): void {
    if (openSockets.delete(socket)) {
      socket.onClose(code);
    }
  }

  function answerFrame(socket: SocketHandlers, data: string): void {
    const frame = JSON.parse(data);
    if (frame.type === 'authenticate' && !options.isValidToken(frame.token)) {
      closeSocket(socket, CLOSE_CODE_UNAUTHENTICATED);
    } else if (openSockets.has(socket)) {
      socket.onMessage(JSON.stringify({ type: frame.type === 'ping' ? 'pong' : 'ready' }));
    }
  }

  return {
    openSocket(_url, socket) {
      connectionAttemptCount += 1;
      openSockets.add(socket);
      Promise.resolve().then(() =>
        options.isReachable() ? socket.onOpen() : closeSocket(socket, CLOSE_CODE_ABNORMAL),
      );
      return {
        send: data => Promise.resolve().then(() => answerFrame(socket, data)),
        close: () => openSockets.delete(socket),
      };
    },
    publishChange: (topic, ids) =>
      openSockets.forEach(socket =>
        socket.onMessage(JSON.stringify({ type: `${topic}.changed`, ids })),
      ),
    closeSockets: (code = CLOSE_CODE_ABNORMAL) =>
      [...openSockets].forEach(socket => closeSocket(socket, code)),
    dropSockets: () => openSockets.clear(),
    getConnectionAttemptCount: () => connectionAttemptCount,
  };
}
