// The single error type that API calls reject with.
export class ApiError extends Error {
  constructor(
    /** The server's error code, or `network_error` or `timeout` when no response arrived. */
    readonly code: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
    detail: string,
  ) {
    super(detail);
    this.name = "ApiError";
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, "network_error");
}

/** Reads a `{code, detail}` body. A proxy's error page has neither and becomes `server_error`. */
export async function parseErrorResponse(response: Response): Promise<ApiError> {
  const body: { code?: unknown; detail?: unknown } | null = await response.json().catch(() => null);
  const code = typeof body?.code === "string" ? body.code : "server_error";
  const detail = typeof body?.detail === "string" ? body.detail : `HTTP ${response.status}`;
  return new ApiError(code, response.status, detail);
}
