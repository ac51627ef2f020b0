// A WebSocket whose events a test fires by calling its handlers.
export class FakeSocket {
  onopen = () => {};
  onmessage = (_: { data: string }) => {};
  onclose = (_: { code: number }) => {};
  send = jest.fn();
  close = jest.fn(() => this.onclose?.({ code: 1000 }));

  constructor(readonly url: string) {}
}

/** Replaces the global `WebSocket`. The returned array receives each socket that is opened. */
export function installFakeSocket(): FakeSocket[] {
  const sockets: FakeSocket[] = [];
  globalThis.WebSocket = class extends FakeSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  } as unknown as typeof WebSocket;
  return sockets;
}
