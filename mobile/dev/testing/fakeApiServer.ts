import type { ErrorCode, paths, Problem } from '../../src/api/schema';

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

/** An operation of openapi.yaml, such as `GET /jobs/{job_id}`. */
type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> = R extends `${infer Name} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Name> & Method]
  : never;

type ResponseBody<R extends Route> =
  Operation<R> extends { responses: { 200: { content: { 'application/json': infer Body } } } }
    ? Body
    : void;

type RequestBody<R extends Route> =
  Operation<R> extends { requestBody: { content: { 'application/json': infer Body } } }
    ? Body
    : undefined;

interface RecordedRequest<Body = unknown> {
  method: string;
  path: string;
  query: URLSearchParams;
  token: string | undefined;
  body: Body;
}

type Responder = (request: RecordedRequest) => Promise<Response>;

/** Answers `fetch` with responses typed by the contract. A route without one answers 404. */
export class FakeApiServer {
  /** When false, every request fails as it does without a connection, and is not recorded. */
  isReachable = true;

  private readonly responders = new Map<Route, Responder>();
  private readonly requests: RecordedRequest[] = [];

  /** Answers `route` with `body`, or with 204 for a route that has no response body. */
  respondWith<R extends Route>(route: R, body?: ResponseBody<R>): void {
    this.responders.set(route, async () => createResponse(body));
  }

  /** Answers `route` with the result of `handler`. A handler that throws loses the response. */
  handleRoute<R extends Route>(
    route: R,
    handler: (
      request: RecordedRequest<RequestBody<R>>,
    ) => ResponseBody<R> | Promise<ResponseBody<R>>,
  ): void {
    this.responders.set(route, async (request) =>
      createResponse(await handler(request as RecordedRequest<RequestBody<R>>)),
    );
  }

  respondWithProblem(
    route: Route,
    status: number,
    code: ErrorCode,
    details: Pick<Problem, 'field_errors' | 'retry_after_seconds'> = {},
  ): void {
    const problem: Problem = { title: code, detail: code, status, code, ...details };
    this.responders.set(route, async () => createResponse(problem, status));
  }

  listRequests<R extends Route>(route: R): RecordedRequest<RequestBody<R>>[] {
    const requests = this.requests.filter((request) => matchesRoute(request, route));
    return requests as RecordedRequest<RequestBody<R>>[];
  }

  async handleRequest(request: Request): Promise<Response> {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const recordedRequest = await recordRequest(request);
    this.requests.push(recordedRequest);
    for (const [route, respond] of this.responders) {
      if (matchesRoute(recordedRequest, route)) {
        return respond(recordedRequest);
      }
    }
    const problem: Problem = { title: '', detail: request.url, status: 404, code: 'not_found' };
    return createResponse(problem, problem.status);
  }
}

/** Routes the global `fetch` to a new server, until the next call. */
export function startFakeApiServer(): FakeApiServer {
  const server = new FakeApiServer();
  globalThis.fetch = (input, init) =>
    new Promise((resolve, reject) => {
      init?.signal?.throwIfAborted();
      init?.signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
      server.handleRequest(new Request(input)).then(resolve, reject);
    });
  return server;
}

function createResponse(body: unknown, status = 200): Response {
  return body === undefined
    ? new Response(null, { status: 204 })
    : new Response(JSON.stringify(body), { status });
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url);
  const text = await request.text();
  return {
    method: request.method,
    path: url.pathname,
    query: url.searchParams,
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
    body: text === '' ? undefined : JSON.parse(text),
  };
}

function matchesRoute({ method, path }: RecordedRequest, route: Route): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}
