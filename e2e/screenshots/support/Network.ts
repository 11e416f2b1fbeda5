import type { Page, Request, Route } from '@playwright/test';

import type { Problem } from '../../../mobile/src/api/schema';
import { padNamesAndTitles } from './longestText';

/** `held` leaves API requests unanswered. `failing` aborts them while the device stays online. */
type NetworkMode = 'online' | 'held' | 'failing' | 'offline';

const TRACKED_RESOURCE_TYPES = ['fetch', 'xhr', 'image', 'font'];

/** Produces the loading, error and offline states by intercepting the app's API requests. */
export class Network {
  private mode: NetworkMode = 'online';
  private readonly heldRoutes: Route[] = [];
  private readonly activeRequests = new Set<Request>();

  constructor(
    private readonly page: Page,
    private readonly hasLongestText: boolean,
  ) {}

  /** False when every request has finished or is held. */
  get isBusy(): boolean {
    return this.activeRequests.size > 0;
  }

  async interceptRequests(apiUrl: string): Promise<void> {
    this.page.on('request', (request) => {
      if (request.isNavigationRequest()) {
        this.activeRequests.clear();
      } else if (TRACKED_RESOURCE_TYPES.includes(request.resourceType())) {
        this.activeRequests.add(request);
      }
    });
    this.page.on('response', (response) => this.activeRequests.delete(response.request()));
    this.page.on('requestfailed', (request) => this.activeRequests.delete(request));
    await this.page.route(`${apiUrl}/**`, (route) => this.handleRoute(route));
    // A phone reads these files from the app's bundle, so they load offline too.
    await this.page.route('**/assets/**/*.webp', async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }

  /** The requests held so far are handled in the new mode. */
  async setMode(mode: NetworkMode): Promise<void> {
    this.mode = mode;
    await this.page.context().setOffline(mode === 'offline');
    await Promise.all(this.heldRoutes.splice(0).map((route) => this.handleRoute(route)));
  }

  async throttleUploads(bytesPerSecond: number): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: bytesPerSecond,
    });
  }

  /** Answers the requests that match `urlPattern` with `problem`, in every mode. */
  async respondWithProblem(urlPattern: string, problem: Problem): Promise<void> {
    await this.page.route(urlPattern, (route) =>
      route.fulfill({ status: problem.status, json: problem }),
    );
  }

  private async handleRoute(route: Route): Promise<void> {
    if (!isDataRequest(route.request())) {
      await route.continue();
    } else if (this.mode === 'online') {
      await (this.hasLongestText ? respondWithLongestText(route) : route.continue());
    } else if (this.mode === 'held') {
      this.heldRoutes.push(route);
      this.activeRequests.delete(route.request());
    } else {
      await route.abort();
    }
  }
}

/** Excludes images and the app's reachability check. */
function isDataRequest(request: Request): boolean {
  return ['fetch', 'xhr'].includes(request.resourceType()) && !request.url().endsWith('/healthz');
}

async function respondWithLongestText(route: Route): Promise<void> {
  // Media requests carry files instead of JSON.
  if (route.request().url().includes('/media')) {
    await route.continue();
    return;
  }
  const response = await route.fetch();
  const body = await response.text();
  await route.fulfill({ response, body: body && padNamesAndTitles(body) });
}
