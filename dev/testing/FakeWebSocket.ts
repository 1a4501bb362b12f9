const openSockets = new Set<FakeWebSocket>();

/** A WebSocket that opens without a server and receives what `emitLiveEvent` sends. */
export class FakeWebSocket extends EventTarget {
  readyState = 0;

  constructor() {
    super();
    queueMicrotask(() => {
      if (this.readyState !== 0) return;
      this.readyState = 1;
      openSockets.add(this);
      this.dispatchEvent(new Event('open'));
    });
  }

  send(): void {}

  close(): void {
    this.readyState = 3;
    openSockets.delete(this);
  }
}

export function emitLiveEvent(event: { type: string; venueId?: string; data?: unknown }): void {
  for (const socket of openSockets) {
    socket.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(event) }));
  }
}
