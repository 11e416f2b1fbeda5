import type { FileUpload, FileUploadResponse } from '@zanat/mobile/src/dependencies';

/** Uses XMLHttpRequest, because a browser's `fetch` reports no upload progress. */
export async function uploadFile(upload: FileUpload): Promise<FileUploadResponse> {
  const form = new FormData();
  Object.entries(upload.fields).forEach(([name, value]) => form.append(name, value));
  const file = await fetch(upload.fileUri, { signal: upload.signal });
  form.append('file', await file.blob());

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', upload.url);
    Object.entries(upload.headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) => upload.onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = ({ type }) =>
      reject(new Error(`the upload ended with ${type}`));
    upload.signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
