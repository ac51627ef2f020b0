// Sends one request with a timeout, and turns every failure into an ApiError.
import { ApiError, parseErrorResponse } from "./errors";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Reads the body now, so that a connection that stalls or drops midway fails like any other. */
async function bufferJsonBody(response: Response): Promise<Response> {
  const { status, headers } = response;
  const hasJsonBody =
    (status === 200 || status === 201) &&
    headers.get("Content-Type")?.startsWith("application/json");
  return hasJsonBody ? new Response(await response.text(), { status, headers }) : response;
}

export async function sendWithTimeout(request: Request, timeoutMs: number): Promise<Response> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  if (request.signal.aborted) abort();
  request.signal.addEventListener("abort", abort);

  let response: Response;
  try {
    response = await bufferJsonBody(await fetch(request, { signal: controller.signal }));
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw controller.signal.aborted
      ? new ApiError("timeout", null, `No response within ${timeoutMs} ms`)
      : new ApiError("network_error", null, String(error));
  } finally {
    clearTimeout(timer);
  }
  if (response.status >= 400) throw await parseErrorResponse(response);
  return response;
}
