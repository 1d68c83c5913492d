import type { Client } from 'openapi-fetch';
import createClient from 'openapi-fetch';

import { NetworkError, toRequestError } from './errors';
import type { components, paths } from './schema';

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

export type ApiConnection = {
  baseUrl: string;
  token?: string;
  fetch?: typeof fetch;
  onUnauthorized?: () => void;
};

export function getAuthorizationHeaders({ token }: ApiConnection): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** `timeoutMs` covers the whole exchange, including the response body. */
export function createApiClient(connection: ApiConnection, timeoutMs = DEFAULT_TIMEOUT_MS): ApiClient {
  return createClient<paths>({
    baseUrl: connection.baseUrl,
    headers: getAuthorizationHeaders(connection),
    async fetch(request) {
      const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
      const response = await (connection.fetch ?? fetch)(request, { signal });
      if (response.status === 401 && response.headers.get('Content-Type')?.includes('problem+json'))
        connection.onUnauthorized?.();
      return response;
    },
  });
}

/** Returns the body of a successful call. Throws `ApiError` or `NetworkError` otherwise. */
export async function readData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new NetworkError(cause);
  });
  if (!response.ok) throw toRequestError(error);
  // On Android, a body that is cut off before its first byte reads as an empty one.
  if (data === undefined && response.status !== 204) throw new NetworkError();
  return data as Data;
}
