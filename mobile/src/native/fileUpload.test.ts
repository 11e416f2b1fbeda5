import { File, UploadType, type UploadOptions, type UploadResult } from 'expo-file-system';

import type { FileUpload } from '../dependencies';
import { uploadFile } from './fileUpload';

const RESPONSE: UploadResult = { status: 200, body: '{"key":"a.jpg"}', headers: {} };
const nativeUpload = jest.spyOn(File.prototype, 'upload');

function buildUpload(): FileUpload {
  return {
    url: 'https://api.zanat.test/media',
    fileUri: 'file:///documents/a.jpg',
    fields: { id: 'upload-id', kind: 'photo' },
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

function getNativeOptions(): UploadOptions | undefined {
  return nativeUpload.mock.lastCall?.[1];
}

beforeEach(() => nativeUpload.mockResolvedValue(RESPONSE));

it('uploads the file natively as a multipart form', async () => {
  const upload = buildUpload();

  await uploadFile(upload);

  expect(nativeUpload.mock.contexts[0]).toHaveProperty('uri', upload.fileUri);
  expect(nativeUpload).toHaveBeenCalledWith(
    upload.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: upload.fields,
      headers: upload.headers,
    }),
  );
});

it.each([
  { bytesSent: 16, totalBytes: 64, expected: 0.25 },
  { bytesSent: 16, totalBytes: -1, expected: 0 },
])('reports $bytesSent of $totalBytes bytes as $expected', async ({ expected, ...progress }) => {
  const upload = buildUpload();
  await uploadFile(upload);

  getNativeOptions()?.onProgress?.(progress);

  expect(upload.onProgress).toHaveBeenCalledWith(expected);
});

it('lets the signal cancel the native task', async () => {
  const upload = buildUpload();

  await uploadFile(upload);

  expect(getNativeOptions()?.signal).toBe(upload.signal);
});

it('resolves with an error status', async () => {
  nativeUpload.mockResolvedValue({ ...RESPONSE, status: 413 });

  expect(await uploadFile(buildUpload())).toMatchObject({ status: 413 });
});

it('rejects when no response arrives', async () => {
  nativeUpload.mockRejectedValue(new Error('connection lost'));

  await expect(uploadFile(buildUpload())).rejects.toThrow('connection lost');
});
