import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../mobile/src/api/schema';

/** Every method rejects unless the status is 2xx. */
export type ApiClient = Client<paths>;

export async function checkResponseStatus(response: Response): Promise<void> {
  if (!response.ok) {
    throw new Error(`${response.url} responded with ${response.status}: ${await response.text()}`);
  }
}

export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createClient<paths>({ baseUrl: apiUrl, headers });
  client.use({ onResponse: ({ response }) => checkResponseStatus(response) });
  return client;
}

export { readData } from '../../mobile/src/api/client';
