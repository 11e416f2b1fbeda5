import createClient, { type Client } from 'openapi-fetch';

import { ApiError, getErrorCode, parseErrorResponse } from './ApiError';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The typed API. Every method rejects with an `ApiError` unless the status is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Aborts the requests in flight and fails all later ones. */
  signal?: AbortSignal;
  /** Called when the server responds with 401. */
  onUnauthenticated?: () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: options.apiUrl,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    fetch: async (request) => {
      const { status, body } = await fetchWithTimeout(request, options.signal);
      if (status === 401) {
        options.onUnauthenticated?.();
      }
      if (status >= 300) {
        throw parseErrorResponse(status, body);
      }
      return new Response(body || null, { status });
    },
  });
}

/** Returns the body of a response: `const user = await readData(api.GET('/me'))`. */
export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) {
    throw new ApiError('internal_error', { detail: 'the response has no body' });
  }
  return data;
}

/** Like `readData`, but returns null for a resource that does not exist yet. */
export async function readOptionalData<Data>(
  request: Promise<{ data?: Data }>,
): Promise<Data | null> {
  try {
    return await readData(request);
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return null;
    }
    throw error;
  }
}

/** The timeout covers the body too, since a weak connection can stall after the headers. */
async function fetchWithTimeout(
  request: Request,
  clientSignal: AbortSignal | undefined,
): Promise<{ status: number; body: string }> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  clientSignal?.addEventListener('abort', abortRequest);
  if (clientSignal?.aborted) {
    abortRequest();
  }
  try {
    const response = await fetch(request, { signal: controller.signal });
    return { status: response.status, body: await readCompleteBody(response) };
  } catch (cause) {
    const hasTimedOut = controller.signal.aborted && !clientSignal?.aborted;
    throw new ApiError(hasTimedOut ? 'timeout' : 'no_connection', { cause });
  } finally {
    clearTimeout(timer);
    clientSignal?.removeEventListener('abort', abortRequest);
  }
}

/**
 * On Android, `text` resolves with the bytes received so far when the connection drops or the
 * request is aborted. Parsing rejects such a body, so that the request counts as unanswered.
 */
async function readCompleteBody(response: Response): Promise<string> {
  const body = await response.text();
  if (response.status === 200) {
    JSON.parse(body);
  }
  return body;
}
