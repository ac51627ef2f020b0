// An in-memory API for tests. A route is "METHOD /path", where `{name}` matches any segment.
export const API_URL = "http://api.test";

export interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | null;
}

/** A JSON body, a Response, null for 204, or a function of the request that returns one. */
type Reply = object | null | ((request: RecordedRequest) => unknown);

export type Replies = Record<string, Reply>;

export function replyWithError(status: number, code: string) {
  return () => new Response(JSON.stringify({ code, detail: code }), { status });
}

export function failWithNetworkError(): never {
  throw new TypeError("Network request failed");
}

export function neverReply() {
  return new Promise<never>(() => {});
}

function matchesRoute(pattern: string, route: string) {
  return new RegExp(`^${pattern.replace(/\{\w+\}/g, "[^/]+")}$`).test(route);
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url);
  const isJson = request.headers.get("Content-Type") === "application/json";
  return {
    route: `${request.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: isJson ? await request.json() : undefined,
    authorization: request.headers.get("Authorization"),
  };
}

class FakeApi {
  private replies: Replies = {};
  private requests: RecordedRequest[] = [];
  private readonly rejecters: ((error: Error) => void)[] = [];

  reset() {
    this.replies = {};
    this.requests = [];
  }

  /** Adds or replaces replies. A route without one answers 404. */
  reply(replies: Replies) {
    Object.assign(this.replies, replies);
  }

  /** Ends the requests that got no reply, whose timeout timers would keep Jest running. */
  rejectPendingRequests() {
    for (const reject of this.rejecters.splice(0)) reject(new Error("The test file has ended"));
  }

  getRequests(pattern: string) {
    return this.requests.filter(({ route }) => matchesRoute(pattern, route));
  }

  private async buildResponse(request: Request) {
    const recordedRequest = await recordRequest(request);
    this.requests.push(recordedRequest);
    const { route } = recordedRequest;
    const pattern = [route, ...Object.keys(this.replies)].find(
      (key) => key in this.replies && matchesRoute(key, route),
    );
    const reply = pattern === undefined ? replyWithError(404, "not_found") : this.replies[pattern];
    const body = typeof reply === "function" ? await reply(recordedRequest) : reply;
    if (body instanceof Response) return body;
    return body ? new Response(JSON.stringify(body)) : new Response(null, { status: 204 });
  }

  fetch = (request: Request, init?: RequestInit) =>
    new Promise<Response>((resolve, reject) => {
      this.rejecters.push(reject);
      init?.signal?.addEventListener("abort", () => reject(new Error("The request was aborted")));
      this.buildResponse(request).then(resolve, reject);
    });
}

export const fakeApi = new FakeApi();
