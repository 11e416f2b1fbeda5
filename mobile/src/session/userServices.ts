import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '../api/client';
import type { Session } from '../api/schema';
import { createQueryClient, startCachePersistence } from '../data/queryClient';
import type { Database } from '../db/database';
import { MessageStorage } from '../db/MessageStorage';
import { OutboxStorage } from '../db/OutboxStorage';
import { QueryPersister } from '../db/QueryPersister';
import type { Dependencies, MediaDirectory } from '../dependencies';
import { PushReceiver } from '../notifications/PushReceiver';
import { createApplicationSender } from '../outbox/applicationSender';
import { createJobSender } from '../outbox/jobSender';
import { MediaUploader } from '../outbox/MediaUploader';
import { createMessageSender } from '../outbox/messageSender';
import { Outbox } from '../outbox/Outbox';
import { RetryingTask } from '../outbox/RetryingTask';
import { MessageCache } from '../realtime/MessageCache';
import { handleServerEvent } from '../realtime/serverEvents';
import { SocketClient } from '../realtime/SocketClient';
import { deleteUnusedFiles } from './mediaFiles';

/**
 * Everything that holds one user's token or data. Each session gets new instances, so a late
 * response can only reach objects that no screen uses any more.
 */
export interface UserServices {
  api: ApiClient;
  database: Database;
  mediaDirectory: MediaDirectory;
  mediaUploader: MediaUploader;
  queryClient: QueryClient;
  outbox: Outbox;
  socket: SocketClient;
  messageCache: MessageCache;
  pushReceiver: PushReceiver;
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

  const mediaDirectory = await dependencies.openMediaDirectory(user.id);
  await deleteUnusedFiles(mediaDirectory, database, user.id);
  const mediaUploader = new MediaUploader(mediaDirectory, {
    apiUrl: dependencies.apiUrl,
    uploadFile: dependencies.uploadFile,
    token,
    onUnauthenticated,
  });

  const queryClient = createQueryClient();
  const queryPersister = new QueryPersister(database, user.id);
  const stopCachePersistence = await startCachePersistence(queryClient, queryPersister);

  const messageCache = new MessageCache(api, new MessageStorage(database, user.id));
  const pushReceiver = new PushReceiver(dependencies, api, user.id);
  const pushTask = new RetryingTask(() => pushReceiver.receivePushes());
  const socket = new SocketClient({
    apiUrl: dependencies.apiUrl,
    token,
    onEvent: (event) => handleServerEvent(event, { queryClient, messageCache, outbox, pushTask }),
    onUnauthenticated,
  });

  const outbox: Outbox = new Outbox(new OutboxStorage(database, user.id), {
    application: createApplicationSender(api, queryClient),
    job: createJobSender(api, queryClient, mediaUploader),
    message: createMessageSender(socket, messageCache),
  });
  await outbox.start();
  socket.start();

  function dispose(): void {
    outbox.stop();
    socket.stop();
    pushTask.stop();
    messageCache.stop();
    stopCachePersistence();
    queryPersister.cancelWaitingWrites();
    abortController.abort();
    mediaUploader.stop();
    queryClient.clear();
  }

  return {
    api,
    database,
    mediaDirectory,
    mediaUploader,
    queryClient,
    outbox,
    socket,
    messageCache,
    pushReceiver,
    dispose,
  };
}
