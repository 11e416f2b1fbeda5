import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '../api/client';
import type { Session } from '../api/schema';
import { createQueryClient, startCachePersistence } from '../data/queryClient';
import type { Database } from '../db/database';
import { OutboxStorage } from '../db/outboxStorage';
import { QueryPersister } from '../db/queryPersister';
import type { Dependencies } from '../dependencies';
import { createApplicationSender } from '../outbox/applicationSender';
import { createJobSender } from '../outbox/jobSender';
import { Outbox } from '../outbox/Outbox';

/**
 * Everything that holds one user's token or data. Each session gets new instances, so a late
 * response can only reach objects that no screen uses any more.
 */
export interface UserServices {
  api: ApiClient;
  database: Database;
  queryClient: QueryClient;
  outbox: Outbox;
  /** Aborts requests and stops all background work. Stored data is left as it is. */
  dispose: () => void;
}

interface UserServicesOptions {
  dependencies: Dependencies;
  database: Database;
  session: Session;
  onUnauthenticated: () => void;
}

export async function startUserServices({
  dependencies,
  database,
  session: { token, user },
  onUnauthenticated,
}: UserServicesOptions): Promise<UserServices> {
  const abortController = new AbortController();
  const api = createApiClient({
    apiUrl: dependencies.apiUrl,
    token,
    signal: abortController.signal,
    onUnauthenticated,
  });

  const queryClient = createQueryClient();
  const stopCachePersistence = await startCachePersistence(
    queryClient,
    new QueryPersister(database, user.id),
  );

  const outbox = new Outbox(new OutboxStorage(database, user.id), {
    application: createApplicationSender(api, queryClient),
    job: createJobSender(api, queryClient),
  });
  await outbox.start();

  function dispose(): void {
    outbox.stop();
    stopCachePersistence();
    abortController.abort();
    queryClient.clear();
  }

  return { api, database, queryClient, outbox, dispose };
}
