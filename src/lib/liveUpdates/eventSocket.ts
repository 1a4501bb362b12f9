import type { LiveEvent } from './events';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
// The server sends a heartbeat every 25 s, so a socket that is idle for longer has died unnoticed.
const IDLE_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface EventSocketOptions {
  apiBaseUrl: string;
  accessToken: string;
  onEvent(event: LiveEvent): void;
  onUnauthenticated(): void;
}

/** Doubles with each failure. The random part spreads out the reconnections after a deployment. */
function computeReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket to `/v1/events` open until the returned function is called. */
export function openEventSocket({
  apiBaseUrl,
  accessToken,
  onEvent,
  onUnauthenticated,
}: EventSocketOptions): () => void {
  let socket: WebSocket | null = null;
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function sendToken(): void {
    socket?.send(JSON.stringify({ token: accessToken }));
  }

  function handleMessage(message: MessageEvent<string>): void {
    failureCount = 0;
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
    onEvent(JSON.parse(message.data));
  }

  function handleClose({ code }: CloseEvent): void {
    if (code !== UNAUTHENTICATED_CLOSE_CODE) return scheduleReconnection();
    closeSocket();
    onUnauthenticated();
  }

  function connectSocket(): void {
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/v1/events`);
    socket.addEventListener('open', sendToken);
    socket.addEventListener('message', handleMessage);
    socket.addEventListener('close', handleClose);
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
  }

  function closeSocket(): void {
    clearTimeout(timerId);
    socket?.removeEventListener('open', sendToken);
    socket?.removeEventListener('message', handleMessage);
    socket?.removeEventListener('close', handleClose);
    socket?.close();
    socket = null;
  }

  function scheduleReconnection(): void {
    closeSocket();
    restartTimer(connectSocket, computeReconnectDelay(failureCount));
    failureCount += 1;
  }

  connectSocket();
  return closeSocket;
}
