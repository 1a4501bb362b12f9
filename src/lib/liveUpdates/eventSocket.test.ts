import { openEventSocket } from './eventSocket';

let sockets: RecordingSocket[] = [];

class RecordingSocket extends EventTarget {
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    super();
    sockets.push(this);
  }

  emitEvent(type: string, properties = {}): void {
    this.dispatchEvent(Object.assign(new Event(type), properties));
  }
}

function openSocket() {
  const onUnauthenticated = jest.fn();
  const closeSocket = openEventSocket({
    apiBaseUrl: 'https://api.example.org',
    accessToken: 'token-1',
    onEvent: jest.fn(),
    onUnauthenticated,
  });
  return { closeSocket, onUnauthenticated };
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: RecordingSocket });
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('the token is sent in the first message and not in the URL', () => {
  openSocket();

  sockets[0]!.emitEvent('open');

  expect(sockets[0]!.url).toBe('wss://api.example.org/v1/events');
  expect(sockets[0]!.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test('a closed socket reconnects, with a longer delay after each failure', () => {
  openSocket();

  for (const maxDelayMs of [1000, 2000]) {
    sockets.at(-1)!.emitEvent('close', { code: 1006 });
    jest.advanceTimersByTime(maxDelayMs);
  }
  sockets.at(-1)!.emitEvent('close', { code: 1006 });
  jest.advanceTimersByTime(1999);

  expect(sockets).toHaveLength(3);
});

test('a socket is replaced 60 s after its last message', () => {
  openSocket();
  jest.advanceTimersByTime(25_000);
  sockets[0]!.emitEvent('message', { data: '{"type":"heartbeat"}' });

  jest.advanceTimersByTime(59_000);
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(2000);
  expect(sockets).toHaveLength(2);
});

test('close code 4401 ends the session without reconnecting', () => {
  const { onUnauthenticated } = openSocket();

  sockets[0]!.emitEvent('close', { code: 4401 });
  jest.advanceTimersByTime(120_000);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('closing cancels a pending reconnection', () => {
  const { closeSocket } = openSocket();
  sockets[0]!.emitEvent('close', { code: 1006 });

  closeSocket();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
