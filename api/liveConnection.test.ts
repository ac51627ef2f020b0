import { openLiveConnection } from "./liveConnection";

import { installFakeSocket, type FakeSocket } from "@/test/fakeSocket";

const MAX_RETRY_DELAY_MS = 30_000;
const IDLE_TIMEOUT_MS = 60_000;

let sockets: FakeSocket[];

function openConnection() {
  let accessToken = "first-token";
  const onEvent = jest.fn();
  const refreshTokens = jest.fn(async () => void (accessToken = "second-token"));
  const closeConnection = openLiveConnection({
    getAccessToken: () => accessToken,
    refreshTokens,
    onEvent,
  });
  return { onEvent, refreshTokens, closeConnection };
}

async function dropLastSocket(code = 1006, elapsedMs = MAX_RETRY_DELAY_MS) {
  sockets.at(-1)?.onclose({ code });
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

beforeEach(() => {
  sockets = installFakeSocket();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test("sends the access token in the first frame, not in the URL", () => {
  openConnection();

  sockets[0]?.onopen();

  expect(sockets[0]?.url).toBe("ws://api.test/live");
  expect(sockets[0]?.send).toHaveBeenCalledWith('{"accessToken":"first-token"}');
});

test("reports each event", () => {
  const { onEvent } = openConnection();

  sockets[0]?.onmessage({ data: '{"type":"thread","id":"thread-1"}' });

  expect(onEvent).toHaveBeenCalledWith({ type: "thread", id: "thread-1" });
});

test("reconnects within a second of losing a working connection", async () => {
  openConnection();
  await dropLastSocket();
  sockets[1]?.onmessage({ data: '{"type":"ready"}' });

  await dropLastSocket(1006, 1000);

  expect(sockets).toHaveLength(3);
});

test("waits longer after repeated failures", async () => {
  openConnection();
  await dropLastSocket();
  await dropLastSocket();

  await dropLastSocket(1006, 1000);

  expect(sockets).toHaveLength(3);
});

test("reconnects with a refreshed token after the server refuses one", async () => {
  openConnection();

  await dropLastSocket(4401);
  sockets[1]?.onopen();

  expect(sockets[1]?.send).toHaveBeenCalledWith('{"accessToken":"second-token"}');
});

test("reconnects when the token refresh fails", async () => {
  openConnection().refreshTokens.mockRejectedValue(new Error("offline"));

  await dropLastSocket(4401);

  expect(sockets).toHaveLength(2);
});

test("does not reconnect once it is closed", async () => {
  openConnection().closeConnection();

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

test("closes a socket that opens after the connection was closed, without authenticating", () => {
  openConnection().closeConnection();
  sockets[0]?.close.mockClear();

  sockets[0]?.onopen();

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets[0]?.send).not.toHaveBeenCalled();
});

test("replaces a socket that receives nothing", async () => {
  openConnection();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + 1000);

  expect(sockets).toHaveLength(2);
});

test("keeps a socket that receives heartbeats", async () => {
  openConnection();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  sockets[0]?.onmessage({ data: '{"type":"heartbeat"}' });
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  expect(sockets).toHaveLength(1);
});
