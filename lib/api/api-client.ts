import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './api-error';
import type { components, paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 20_000;
/** These wait for a model, speech recognition or OCR. */
const SLOW_PATHS = ['/messages', '/transcriptions', '/imports'];
const SLOW_TIMEOUT_MS = 90_000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

export type SessionEndCode = 'unauthorized' | 'account_deleted';

interface ApiSession {
  token: string;
  onSessionEnd: (code: SessionEndCode) => void;
}

function fetchWithTimeout(request: Request): Promise<Response> {
  const isSlow = SLOW_PATHS.some((path) => request.url.endsWith(path));
  return fetch(request, {
    signal: AbortSignal.timeout(isSlow ? SLOW_TIMEOUT_MS : DEFAULT_TIMEOUT_MS),
  });
}

/** A proxy answers for a stopped server, or past its own size limit, with a page that is not JSON. */
async function readErrorCode(response: Response): Promise<string> {
  const body: { code?: string } | null = await response.json().catch(() => null);
  return body?.code ?? (response.status === 413 ? 'payload_too_large' : 'network_error');
}

/** Every call of the returned client throws an `ApiError` unless the server answers 2xx. */
export function createApiClient(baseUrl: string, session?: ApiSession): ApiClient {
  const client = createClient<paths>({
    baseUrl,
    fetch: fetchWithTimeout,
    headers: session && { Authorization: `Bearer ${session.token}` },
  });
  client.use({
    async onResponse({ response }) {
      if (response.ok) {
        return undefined;
      }
      const code = await readErrorCode(response);
      if (code === 'unauthorized' || code === 'account_deleted') {
        session?.onSessionEnd(code);
      }
      throw new ApiError(code);
    },
    onError: ({ error }) => new ApiError('network_error', { cause: error }),
  });
  return client;
}

/** Returns the body of a call that has one. */
export async function getResponseBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await call.catch((error: unknown) => {
    // The client reads the body after its middleware has run, so a failed read is not yet converted.
    throw error instanceof ApiError ? error : new ApiError('network_error', { cause: error });
  });
  if (data === undefined) {
    throw new ApiError('network_error');
  }
  return data;
}
