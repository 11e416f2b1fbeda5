import type { FileUploader } from '../dependencies';
import { ApiError, parseErrorResponse } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './client';
import type { Media, MediaKind } from './schema';

/** Longer than the server takes to process a video after its last byte. */
export const UPLOAD_IDLE_TIMEOUT_MS = 90_000;

export interface UploadClientOptions {
  apiUrl: string;
  token: string;
  uploadFile: FileUploader;
  onUnauthenticated: () => void;
}

interface UploadRequest {
  id: string;
  kind: MediaKind;
  fileUri: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Makes one attempt at `POST /media`. It has no total timeout, so a slow upload can finish. */
export async function sendUpload(
  { apiUrl, token, uploadFile, onUnauthenticated }: UploadClientOptions,
  { id, kind, fileUri, signal, onProgress }: UploadRequest,
): Promise<Media> {
  const idleController = new AbortController();
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => idleController.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();

  const { status, body } = await uploadFile({
    url: `${apiUrl}/media`,
    fileUri,
    fields: { id, kind },
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.any([signal, idleController.signal]),
    onProgress: (fraction) => {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      onProgress(fraction);
    },
  })
    .catch((cause: unknown) => {
      throw new ApiError(idleController.signal.aborted ? 'timeout' : 'no_connection', { cause });
    })
    .finally(() => clearTimeout(idleTimer));

  if (status === 401) {
    onUnauthenticated();
  }
  if (status >= 300) {
    throw parseErrorResponse(status, body);
  }
  return JSON.parse(body) as Media;
}

/** Downloads a thumbnail as a data URI, for a document that cannot send the token. */
export async function fetchPhotoDataUri(url: string, token: string): Promise<string> {
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw parseErrorResponse(response.status, await response.text());
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  // On Android, a dropped connection ends the body early instead of failing it.
  if (bytes.length < Number(response.headers.get('Content-Length'))) {
    throw new ApiError('no_connection');
  }
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}
