import { REQUEST_TIMEOUT_MS } from '../api/http-client';
import type { Transport } from '../api/transport';
import { type LiveChange, parseLiveFrame } from './live-frame';

const PING_INTERVAL_MS = 25_000;
const PONG_TIMEOUT_MS = 10_000;

export interface LiveSocket {
  /** Closes the socket unless the server answers in time. Does nothing before authentication. */
  sendPing(): void;
  /** Closes the socket without calling `onClose`. */
  close(): void;
}

/** Opens one socket, authenticates it in the first frame and monitors it with a heartbeat. */
export function openLiveSocket(options: {
  url: string;
  accessToken: string;
  transport: Transport;
  onReady(): void;
  onChange(change: LiveChange): void;
  /** Called at most once. `code` is undefined after a timeout. */
  onClose(code?: number): void;
}): LiveSocket {
  let responseTimer: ReturnType<typeof setTimeout> | undefined = setTimeout(
    () => handleClose(),
    REQUEST_TIMEOUT_MS,
  );
  const pingTimer = setInterval(sendPing, PING_INTERVAL_MS);
  let isClosed = false;

  const socket = options.transport.openSocket(options.url, {
    onOpen: () => socket.send(JSON.stringify({ type: 'authenticate', token: options.accessToken })),
    onMessage: handleMessage,
    onClose: handleClose,
  });

  function sendPing(): void {
    if (responseTimer === undefined) {
      responseTimer = setTimeout(() => handleClose(), PONG_TIMEOUT_MS);
      socket.send(JSON.stringify({ type: 'ping' }));
    }
  }

  function handleMessage(data: string): void {
    if (isClosed) {
      return;
    }
    clearTimeout(responseTimer);
    responseTimer = undefined;
    const frame = parseLiveFrame(data);
    if (frame.type === 'ready') {
      options.onReady();
    } else if (frame.type === 'change') {
      options.onChange(frame.change);
    }
  }

  function handleClose(code?: number): void {
    if (!isClosed) {
      close();
      options.onClose(code);
    }
  }

  function close(): void {
    isClosed = true;
    clearTimeout(responseTimer);
    clearInterval(pingTimer);
    socket.close();
  }

  return { sendPing, close };
}
