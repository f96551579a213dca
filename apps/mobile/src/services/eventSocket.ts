import type { AuthenticationMessage, EventMessage } from '@roostdesk/contracts';

import { createEmitter } from '@/utils/createEmitter';

import type { EventService } from './types';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a message at least every 25 seconds. */
const HEARTBEAT_TIMEOUT_MS = 60_000;

/** The jitter spreads out the clients that a server restart disconnects together. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

export function createEventSocket(apiBaseUrl: string): EventService {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/events`;
  const { onMessage, emitMessage } = createEmitter<EventMessage>();

  function openConnection(token: string): () => void {
    let socket: WebSocket;
    let timer: ReturnType<typeof setTimeout>;
    let failureCount = 0;

    function openSocket(): void {
      socket = new WebSocket(url);
      socket.onopen = () => socket.send(JSON.stringify({ token } satisfies AuthenticationMessage));
      socket.onmessage = ({ data }) => {
        failureCount = 0;
        clearTimeout(timer);
        timer = setTimeout(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
        emitMessage(JSON.parse(data) as EventMessage);
      };
      socket.onclose = scheduleReconnect;
      timer = setTimeout(scheduleReconnect, CONNECT_TIMEOUT_MS);
    }

    function closeSocket(): void {
      clearTimeout(timer);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }

    function scheduleReconnect(): void {
      closeSocket();
      timer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    }

    openSocket();
    return closeSocket;
  }

  return { openConnection, onMessage };
}
