import type { AccessLossReason, SessionClient } from '../api/session-client';
import type { Transport } from '../api/transport';
import { createChangeBatcher } from './change-batcher';
import type { LiveChange } from './live-frame';
import { type LiveSocket, openLiveSocket } from './live-socket';

const CLOSE_CODE_UNAUTHENTICATED = 4401;
const CLOSE_CODE_FORBIDDEN = 4403;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface LiveListeners {
  /** Changes made while disconnected are not replayed, so the listener refetches on true. */
  onLiveStatusChange(isLive: boolean): void;
  onLiveChange(change: LiveChange): void;
  onAccessLoss(reason: AccessLossReason): void;
}

export interface LiveConnection {
  /** Connects without waiting for a backoff, or checks that the open socket still responds. */
  ensureConnected(): void;
  close(): void;
}

/** The jitter keeps phones from reconnecting together after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createLiveConnection(options: {
  apiUrl: string;
  api: SessionClient;
  transport: Transport;
  listeners: LiveListeners;
}): LiveConnection {
  const { api, transport, listeners } = options;
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/live`;
  const batcher = createChangeBatcher(listeners.onLiveChange);
  let socket: LiveSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function ensureConnected(): void {
    if (socket) {
      socket.sendPing();
      return;
    }
    clearTimeout(reconnectTimer);
    const accessToken = api.getTokens().access;
    socket = openLiveSocket({
      url,
      accessToken,
      transport,
      onReady() {
        failureCount = 0;
        listeners.onLiveStatusChange(true);
      },
      onChange: batcher.addChange,
      onClose: code => handleClose(code, accessToken),
    });
  }

  function handleClose(code: number | undefined, accessToken: string): void {
    socket = null;
    listeners.onLiveStatusChange(false);
    if (code === CLOSE_CODE_FORBIDDEN) {
      listeners.onAccessLoss('access_denied');
      return;
    }
    if (code === CLOSE_CODE_UNAUTHENTICATED) {
      // If the refresh fails, the next socket closes with the same code and repeats it.
      api.refreshAccessToken(accessToken).catch(() => undefined);
    }
    reconnectTimer = setTimeout(ensureConnected, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  return {
    ensureConnected() {
      failureCount = 0;
      ensureConnected();
    },
    close() {
      clearTimeout(reconnectTimer);
      batcher.cancelBatch();
      socket?.close();
    },
  };
}
