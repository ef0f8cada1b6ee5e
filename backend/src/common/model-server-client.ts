import OpenAI, { APIError } from 'openai';

/** The protocol requires a model name, which a server with a single model ignores. */
export const DEFAULT_MODEL = 'default';

export interface ModelServerOptions {
  baseUrl: string;
  model?: string;
  apiKey?: string;
  timeoutMs: number;
}

/** Returns a client of the OpenAI-compatible protocol that uses none of the vendor's defaults. */
export function createModelServerClient({ baseUrl, apiKey }: ModelServerOptions): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The client requires a key. Self-hosted servers without authentication ignore it.
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });
}

/** Omits the error's own message, because servers quote the request in it. */
export function describeRequestFailure(error: unknown, signal: AbortSignal): string {
  if (signal.aborted) {
    return 'the request timed out';
  }
  return error instanceof APIError && error.status !== undefined
    ? `the server answered with status ${error.status}`
    : 'the server is unreachable or its response is malformed';
}
