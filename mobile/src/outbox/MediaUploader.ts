import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { ApiError, getErrorCode, type ApiErrorCode } from '../api/ApiError';
import { sendUpload, type UploadClientOptions } from '../api/mediaTransfer';
import type { MediaKind } from '../api/schema';
import type { MediaDirectory } from '../dependencies';
import { getBackoffDelayMs } from '../lib/backoff';
import { getMediaKind, getUploadId, isLocalKey } from '../lib/media';
import { Mutex } from '../lib/Mutex';

const MAX_RETRY_COUNT = 3;

export type UploadState =
  | { status: 'waiting' }
  | { status: 'uploading'; percent: number }
  | { status: 'uploaded'; key: string }
  | { status: 'failed'; code: ApiErrorCode };

type UploadStates = Partial<Record<string, UploadState>>;

interface Upload {
  serverKey: Promise<string>;
  controller: AbortController;
}

export function getUploadState(states: UploadStates, key: string): UploadState {
  return isLocalKey(key) ? (states[key] ?? { status: 'waiting' }) : { status: 'uploaded', key };
}

/** Exchanges local keys for the server's. A form and the outbox share one upload of each file. */
export class MediaUploader {
  readonly store = createStore<UploadStates>(() => ({}));

  private readonly uploadsByLocalKey = new Map<string, Upload>();
  /** Parallel uploads stall on a weak connection, but a photo must not wait for a video. */
  private readonly mutexByKind: Record<MediaKind, Mutex> = {
    photo: new Mutex(),
    video: new Mutex(),
  };

  constructor(
    private readonly directory: MediaDirectory,
    private readonly clientOptions: UploadClientOptions,
  ) {}

  /**
   * Returns the server's key for `key`, uploading the file if necessary. The rejection is transient
   * when the device is offline or the server asks for a delay, and final after the last retry.
   */
  async resolveKey(key: string): Promise<string> {
    if (!isLocalKey(key)) {
      return key;
    }
    return (this.uploadsByLocalKey.get(key) ?? this.createUpload(key)).serverKey;
  }

  async resolveOptionalKey(key: string | undefined): Promise<string | undefined> {
    return key ? this.resolveKey(key) : undefined;
  }

  getState(key: string): UploadState {
    return getUploadState(this.store.getState(), key);
  }

  /** Like `resolveKey`, for a caller that reads the result from `store`. */
  startUpload(key: string): void {
    this.resolveKey(key).catch(() => undefined);
  }

  cancelUpload(key: string): void {
    this.uploadsByLocalKey.get(key)?.controller.abort();
  }

  stop(): void {
    this.uploadsByLocalKey.forEach(({ controller }) => controller.abort());
  }

  private createUpload(localKey: string): Upload {
    const controller = new AbortController();
    const upload = { controller, serverKey: this.runUpload(localKey, controller.signal) };
    this.uploadsByLocalKey.set(localKey, upload);
    return upload;
  }

  private async runUpload(localKey: string, signal: AbortSignal): Promise<string> {
    this.setState(localKey, { status: 'uploading', percent: 0 });
    try {
      const key = await this.sendWithRetries(localKey, signal);
      this.setState(localKey, { status: 'uploaded', key });
      return key;
    } catch (error) {
      this.uploadsByLocalKey.delete(localKey);
      this.setState(
        localKey,
        canSend(signal) ? { status: 'failed', code: getErrorCode(error) } : { status: 'waiting' },
      );
      throw error;
    }
  }

  private async sendWithRetries(localKey: string, signal: AbortSignal): Promise<string> {
    const mutex = this.mutexByKind[getMediaKind(localKey)];
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await mutex.runExclusive(() => this.sendFile(localKey, signal));
      } catch (error) {
        if (!canSend(signal) || !isRetryable(error)) {
          throw error;
        }
        if (retryCount === MAX_RETRY_COUNT) {
          throw createFinalError(error);
        }
      }
      await new Promise((resolve) => setTimeout(resolve, getBackoffDelayMs(retryCount + 1)));
    }
  }

  private async sendFile(localKey: string, signal: AbortSignal): Promise<string> {
    if (!canSend(signal)) {
      throw new ApiError('no_connection');
    }
    const media = await sendUpload(this.clientOptions, {
      id: getUploadId(localKey),
      kind: getMediaKind(localKey),
      fileUri: this.directory.getFileUri(localKey),
      signal,
      onProgress: (fraction) =>
        this.setState(localKey, { status: 'uploading', percent: Math.round(fraction * 100) }),
    });
    return media.key;
  }

  private setState(localKey: string, state: UploadState): void {
    this.store.setState({ [localKey]: state });
  }
}

function canSend(signal: AbortSignal): boolean {
  return !signal.aborted && onlineManager.isOnline();
}

function isRetryable(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isTransient && error.retryAfterSeconds === undefined;
}

/** The result has no status, so it is not transient and the outbox refuses the item. */
function createFinalError(lastError: ApiError): ApiError {
  const code = lastError.status === undefined ? 'upload_interrupted' : lastError.code;
  return new ApiError(code, { cause: lastError });
}
