import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { and, eq, inArray } from 'drizzle-orm';

import { CoalescingQueue } from '../lib/CoalescingQueue';
import type { Database } from './database';
import { cachedQueries } from './tables';
import { deleteUserRows } from './userRows';

export const MAX_STORED_PAGES = 3;
export const MAX_STORED_QUERIES_PER_RESOURCE = 50;

type DehydratedQuery = DehydratedState['queries'][number];

/** Stores one user's query cache, one row for each query, and writes only the rows that changed. */
export class QueryPersister implements Persister {
  /** The `dataUpdateCount` of each stored query, by query hash. */
  private storedUpdateCounts = new Map<string, number>();
  private readonly writeQueue = new CoalescingQueue();

  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  async restoreClient(): Promise<PersistedClient | undefined> {
    const rows = await this.database
      .select()
      .from(cachedQueries)
      .where(eq(cachedQueries.userId, this.userId));
    if (!rows[0]) {
      return undefined;
    }
    const queries = rows.map((row) => row.query as DehydratedQuery);
    this.storedUpdateCounts = getUpdateCounts(queries);
    return {
      buster: rows[0].appVersion,
      timestamp: Math.max(...queries.map((query) => query.state.dataUpdatedAt)),
      clientState: { queries, mutations: [] },
    };
  }

  persistClient(client: PersistedClient): Promise<void> {
    return this.writeQueue.enqueueWrite(this.userId, () => this.writeChangedQueries(client));
  }

  /** Ensures that nothing is stored after the user's rows are erased. */
  cancelWaitingWrites(): void {
    this.writeQueue.cancelWaitingWrites();
  }

  private async writeChangedQueries({ clientState, buster }: PersistedClient): Promise<void> {
    const queries = selectRecentQueries(clientState.queries);
    const previousCounts = this.storedUpdateCounts;
    const currentCounts = getUpdateCounts(queries);
    this.storedUpdateCounts = currentCounts;

    const hasChanged = (hash: string): boolean =>
      previousCounts.get(hash) !== currentCounts.get(hash);
    const changedHashes = [...previousCounts.keys(), ...currentCounts.keys()].filter(hasChanged);
    if (changedHashes.length === 0) {
      return;
    }

    const { database, userId } = this;
    const deletion = database
      .delete(cachedQueries)
      .where(
        and(eq(cachedQueries.userId, userId), inArray(cachedQueries.queryHash, changedHashes)),
      );
    const insertions = queries
      .filter((query) => hasChanged(query.queryHash))
      .map((query) =>
        database.insert(cachedQueries).values({
          userId,
          queryHash: query.queryHash,
          query: buildStoredQuery(query),
          appVersion: buster,
        }),
      );
    try {
      await database.batch([deletion, ...insertions]);
    } catch (error) {
      // The server has the data, so a full disk costs only its offline copy.
      console.warn('Failed to store the query cache', error);
      this.storedUpdateCounts = previousCounts;
    }
  }

  async removeClient(): Promise<void> {
    this.storedUpdateCounts = new Map();
    await deleteUserRows(this.database, [cachedQueries], this.userId);
  }
}

function getUpdateCounts(queries: DehydratedQuery[]): Map<string, number> {
  return new Map(queries.map((query) => [query.queryHash, query.state.dataUpdateCount]));
}

/** The cap applies to each resource, so that opening many jobs never evicts the feed or the CV. */
function selectRecentQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const countsByResource = new Map<unknown, number>();
  return [...queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter(({ queryKey: [resource] }) => {
      const count = (countsByResource.get(resource) ?? 0) + 1;
      countsByResource.set(resource, count);
      return count <= MAX_STORED_QUERIES_PER_RESOURCE;
    });
}

/** A query is restored as successful but stale, whatever the result of its last refetch. */
function buildStoredQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      fetchStatus: 'idle',
      isInvalidated: true,
      error: null,
      fetchFailureReason: null,
    },
  };
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
