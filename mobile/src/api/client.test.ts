import { createDeferred } from '../../dev/testing/deferred';
import { startFakeApiServer } from '../../dev/testing/fakeApiServer';
import { buildUser } from '../../dev/testing/fixtures';
import { parseErrorResponse } from './ApiError';
import { createApiClient, readData, readOptionalData, REQUEST_TIMEOUT_MS } from './client';
import type { User } from './schema';

const apiUrl = 'https://api.zanat.test';

afterEach(() => jest.useRealTimers());

it('returns the response body', async () => {
  const expected = buildUser();
  startFakeApiServer().respondWith('GET /me', expected);

  const actual = await readData(createApiClient({ apiUrl }).GET('/me'));

  expect(actual).toEqual(expected);
});

it('sends the bearer token', async () => {
  const apiServer = startFakeApiServer();
  apiServer.respondWith('DELETE /auth/session');

  await createApiClient({ apiUrl, token: 'secret' }).DELETE('/auth/session');

  expect(apiServer.listRequests('DELETE /auth/session')).toMatchObject([{ token: 'secret' }]);
});

it('rejects with the problem details of an error response', async () => {
  const fieldErrors = [{ field: 'title', rule: 'max=80' }];
  startFakeApiServer().respondWithProblem('GET /me', 429, 'rate_limited', {
    field_errors: fieldErrors,
    retry_after_seconds: 30,
  });

  const request = createApiClient({ apiUrl }).GET('/me');

  const expected = { status: 429, code: 'rate_limited', fieldErrors, retryAfterSeconds: 30 };
  await expect(request).rejects.toMatchObject(expected);
});

it('rejects with no_connection when the server is unreachable', async () => {
  startFakeApiServer().isReachable = false;

  const request = createApiClient({ apiUrl }).GET('/me');

  await expect(request).rejects.toMatchObject({ code: 'no_connection', status: undefined });
});

it('rejects with timeout when no response arrives', async () => {
  jest.useFakeTimers();
  startFakeApiServer().handleRoute('GET /me', () => createDeferred<User>().promise);

  const request = createApiClient({ apiUrl }).GET('/me');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

it.each(['', '{"id":"'])('rejects with no_connection when the body ends at %j', async (body) => {
  globalThis.fetch = async () => new Response(body);

  const request = createApiClient({ apiUrl }).GET('/me');

  await expect(request).rejects.toMatchObject({ code: 'no_connection', isTransient: true });
});

it('sends no request after its signal is aborted', async () => {
  const apiServer = startFakeApiServer();
  const controller = new AbortController();
  const api = createApiClient({ apiUrl, signal: controller.signal });

  controller.abort();

  await expect(api.GET('/me')).rejects.toThrow();
  expect(apiServer.listRequests('GET /me')).toEqual([]);
});

it('reads a missing optional resource as null', async () => {
  startFakeApiServer().respondWithProblem('GET /me/company', 404, 'not_found');

  const actual = await readOptionalData(createApiClient({ apiUrl }).GET('/me/company'));

  expect(actual).toBeNull();
});

it('reports the error page of a proxy as service_unavailable', () => {
  const actual = parseErrorResponse(502, '<h1>Bad Gateway</h1>');

  expect(actual).toMatchObject({ code: 'service_unavailable', status: 502 });
});

it('reports an unknown error code as internal_error', () => {
  const actual = parseErrorResponse(409, JSON.stringify({ status: 409, code: 'added_later' }));

  expect(actual).toMatchObject({ code: 'internal_error', status: 409 });
});
