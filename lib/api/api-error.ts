/** A failed call. `code` is the server's error code, or `network_error` when no answer arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    options?: ErrorOptions,
  ) {
    super(`API call failed with code "${code}"`, options);
  }
}

/** Returns the key of the `errors` translations for any thrown value. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : 'unknown';
}
