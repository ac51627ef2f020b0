// The WebSocket that says what changed on the server. It reconnects until it is closed.
import { resolveApiUrl } from "./address";
import type { Schemas } from "./types";

export type LiveEvent = Schemas["LiveEvent"];

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 seconds on an idle socket.
const IDLE_TIMEOUT_MS = 60_000;

export interface LiveConnectionOptions {
  getAccessToken: () => string | undefined;
  refreshTokens: () => Promise<void>;
  /** Each connection starts with a `ready` event: anything may have changed before it. */
  onEvent: (event: LiveEvent) => void;
}

/** Exponential, with jitter so that clients do not all reconnect together after a restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function discardSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  // Android ignores `close` on a socket that is still connecting.
  socket.onopen = () => socket.close();
  socket.close();
}

/** Returns the function that closes the connection. */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function connectSocket() {
    socket = new WebSocket(resolveApiUrl("/live").replace(/^http/, "ws"));
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: options.getAccessToken() }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartIdleTimer();
      options.onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => void scheduleReconnect(code);
    restartIdleTimer();
  }

  /** React Native sends no pings, so a socket that a change of network broke never closes. */
  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  async function scheduleReconnect(closeCode?: number) {
    clearTimeout(idleTimer);
    discardSocket(socket);
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) {
      // A refused refresh ends the session, and the next attempt repeats any other failure.
      await options.refreshTokens().catch(() => undefined);
    }
    if (isClosed) return;
    retryTimer = setTimeout(connectSocket, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  connectSocket();
  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    clearTimeout(idleTimer);
    discardSocket(socket);
  };
}
