import type { AxiosRequestConfig } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

/** The network primitives under the API client and the live connection. */
export interface Transport {
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export const networkTransport: Transport = {
  httpAdapter: 'xhr',
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(String(event.data));
    socket.onclose = event => handlers.onClose(event.code);
    return socket;
  },
};
