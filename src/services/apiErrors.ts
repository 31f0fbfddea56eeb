/** The server answered with its own `{code, message}`. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds = 0,
  ) {
    super(message);
  }
}

/** No request was made, because the phone has no connection. */
export class OfflineError extends Error {}

/** The request failed or timed out, or the response did not come from our API. */
export class UnreachableError extends Error {}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof RefusalError && error.status === 404;
}
