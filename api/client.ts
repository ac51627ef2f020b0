// The typed HTTP client. Calls reject with an ApiError on any failure.
import createClient, { type Client } from "openapi-fetch";

import { resolveApiUrl } from "./address";
import type { Authenticator } from "./authentication";
import type { paths } from "./schema";
import { REQUEST_TIMEOUT_MS } from "./transport";

export type ApiClient = Client<paths>;

/** Resolves the route when the request is made, which is after the entry point set the address. */
class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(resolveApiUrl(String(path)), init);
  }
}

export function createApiClient(
  authenticator: Authenticator,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): ApiClient {
  return createClient<paths>({
    Request: ApiRequest,
    fetch: (request) => authenticator.sendRequest(request, timeoutMs),
  });
}

/** Returns the body of a response: `await readData(apiClient.GET("/me"))`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new TypeError("Expected a response body, received none");
  return data;
}
