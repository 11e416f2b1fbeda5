import { File, UploadType } from 'expo-file-system';

import type { FileUpload, FileUploadResponse } from '../dependencies';

/** Streams the file natively. Expo's `fetch` rejects a FormData part that is only a file URI. */
export function uploadFile({
  url,
  fileUri,
  fields,
  headers,
  signal,
  onProgress,
}: FileUpload): Promise<FileUploadResponse> {
  return new File(fileUri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
}
