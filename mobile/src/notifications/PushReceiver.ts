import { randomUUID } from 'expo-crypto';

import { createApiClient, readData, type ApiClient } from '../api/client';
import type { Push } from '../api/schema';
import type { Dependencies } from '../dependencies';
import { getChatKey } from '../lib/chat';
import { readStoredSession } from '../session/storedSession';

const DEVICE_TOKEN_KEY = 'deviceToken';

/** Fetches this device's queue from the server and shows it as local notifications. */
export class PushReceiver {
  private registeredToken: string | undefined;
  private mutedChatKey: string | undefined;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {}

  /** Removes a chat's notification, and shows no new one until the returned function is called. */
  muteChat(chatKey: string): () => void {
    this.mutedChatKey = chatKey;
    void this.dependencies.notifier.dismissNotification(chatKey);
    return () => {
      if (this.mutedChatKey === chatKey) {
        this.mutedChatKey = undefined;
      }
    };
  }

  /** A push is acknowledged after it is shown. If that fails, its repeat replaces it by id. */
  async receivePushes(): Promise<void> {
    this.registeredToken ??= await this.registerDevice();
    const params = { path: { device_token: this.registeredToken } };

    const { items, has_more } = await readData(
      this.api.GET('/me/devices/{device_token}/pushes', { params }),
    );
    if (items.length > 0) {
      await this.showPushes(items);
      await this.api.POST('/me/devices/{device_token}/acknowledgements', {
        params,
        body: { ids: items.map((push) => push.id) },
      });
    }
    if (has_more) {
      await this.receivePushes();
    }
  }

  private async registerDevice(): Promise<string> {
    const { secureStorage } = this.dependencies;
    const token = (await secureStorage.getItem(DEVICE_TOKEN_KEY)) ?? randomUUID();
    await secureStorage.setItem(DEVICE_TOKEN_KEY, token);
    await this.api.PUT('/me/devices/{device_token}', { params: { path: { device_token: token } } });
    return token;
  }

  private async showPushes(pushes: Push[]): Promise<void> {
    const { notifier } = this.dependencies;
    if ((await notifier.getPermission()) !== 'granted') {
      return;
    }
    const latestPushesById = new Map(pushes.map((push) => [getNotificationId(push), push]));
    for (const [id, { id: pushId, title, body, payload }] of latestPushesById) {
      if (id !== this.mutedChatKey && (await this.isUserSignedIn())) {
        const data = { pushId, userId: this.userId, payload };
        await notifier.showNotification({ id, title, body, data });
      }
    }
  }

  /** A session can end during a request, and nothing aborts the background task's. */
  private async isUserSignedIn(): Promise<boolean> {
    const session = await readStoredSession(this.dependencies.secureStorage);
    return session?.user.id === this.userId;
  }
}

/** A chat's messages share one notification, which shows the latest. */
function getNotificationId({ id, payload }: Push): string {
  const { kind, job_id: jobId, seeker_id: seekerId } = payload;
  return kind === 'message' && jobId && seekerId ? getChatKey({ jobId, seekerId }) : id;
}

/** The background task. It runs without the user interface and without the local database. */
export async function receivePushesInBackground(dependencies: Dependencies): Promise<void> {
  const session = await readStoredSession(dependencies.secureStorage);
  if (session) {
    const api = createApiClient({ apiUrl: dependencies.apiUrl, token: session.token });
    await new PushReceiver(dependencies, api, session.user.id).receivePushes();
  }
}
