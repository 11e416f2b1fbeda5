import { onlineManager } from '@tanstack/react-query';

import {
  buildUploadProblem,
  createFakeMediaDependencies,
  waitForAbort,
} from '../../dev/testing/fakeMedia';
import { UPLOAD_IDLE_TIMEOUT_MS } from '../api/mediaTransfer';
import { createLocalKey } from '../lib/media';
import { MediaUploader } from './MediaUploader';

const PHOTO_KEY = createLocalKey('photo-id', 'photo');
const VIDEO_KEY = createLocalKey('video-id', 'video');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createUploaderFixture() {
  const { openMediaDirectory, uploadFile } = createFakeMediaDependencies();
  const directory = await openMediaDirectory('user-id');
  await directory.importFile('file:///bar.jpg', PHOTO_KEY);
  await directory.importFile('file:///tour.mp4', VIDEO_KEY);
  const onUnauthenticated = jest.fn();
  const options = {
    apiUrl: 'https://api.zanat.test',
    token: 'token',
    uploadFile,
    onUnauthenticated,
  };
  const uploader = new MediaUploader(directory, options);
  return { uploader, uploadFile: jest.mocked(uploadFile), onUnauthenticated };
}

/** Runs every backoff delay, and returns the key or the error. */
async function settleUpload(uploader: MediaUploader) {
  const result = uploader.resolveKey(PHOTO_KEY).catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  return result;
}

it('returns a server key without uploading', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();

  expect(await uploader.resolveKey('stored.jpg')).toBe('stored.jpg');
  expect(uploadFile).not.toHaveBeenCalled();
});

it('uploads a file once for the form and the outbox', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploader.startUpload(PHOTO_KEY);

  expect(await uploader.resolveKey(PHOTO_KEY)).toBe('bar.jpg');
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

it('retries under the same id', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockResolvedValueOnce(buildUploadProblem(408, 'upload_interrupted'));

  await settleUpload(uploader);

  expect(uploadFile.mock.calls.map(([{ fields }]) => fields.id)).toEqual(['photo-id', 'photo-id']);
});

it('fails with a final error after 3 retries', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockRejectedValue(new Error('connection reset'));

  const actual = await settleUpload(uploader);

  expect(actual).toMatchObject({ code: 'upload_interrupted', isTransient: false });
  expect(uploadFile).toHaveBeenCalledTimes(4);
});

it('does not retry a refused file', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockResolvedValue(buildUploadProblem(422, 'file_damaged'));

  await settleUpload(uploader);

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

it('passes a rate limit on as a transient error', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockResolvedValue(
    buildUploadProblem(429, 'rate_limited', { retry_after_seconds: 60 }),
  );

  expect(await settleUpload(uploader)).toMatchObject({ retryAfterSeconds: 60, isTransient: true });
});

it('waits instead of failing when the device goes offline', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockImplementation(async () => {
    onlineManager.setOnline(false);
    throw new Error('connection lost');
  });

  expect(await settleUpload(uploader)).toMatchObject({ isTransient: true });
  expect(uploader.getState(PHOTO_KEY)).toEqual({ status: 'waiting' });
});

it('retries an upload that makes no progress', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockImplementationOnce(waitForAbort);

  expect(await settleUpload(uploader)).toBe('bar.jpg');
});

it('keeps a slow upload running while it makes progress', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockImplementationOnce((upload) => {
    setInterval(() => upload.onProgress(0.64), UPLOAD_IDLE_TIMEOUT_MS / 2);
    return waitForAbort(upload);
  });

  uploader.startUpload(VIDEO_KEY);
  await jest.advanceTimersByTimeAsync(10 * UPLOAD_IDLE_TIMEOUT_MS);

  expect(uploader.getState(VIDEO_KEY)).toEqual({ status: 'uploading', percent: 64 });
});

it('uploads a photo while a video is in progress', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockImplementationOnce(waitForAbort);
  uploader.startUpload(VIDEO_KEY);

  expect(await uploader.resolveKey(PHOTO_KEY)).toBe('bar.jpg');
});

it('does not retry a cancelled upload', async () => {
  const { uploader, uploadFile } = await createUploaderFixture();
  uploadFile.mockImplementationOnce(waitForAbort);
  uploader.startUpload(VIDEO_KEY);
  await jest.advanceTimersByTimeAsync(0);

  uploader.cancelUpload(VIDEO_KEY);
  await jest.runAllTimersAsync();

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

it('reports a rejected token', async () => {
  const { uploader, uploadFile, onUnauthenticated } = await createUploaderFixture();
  uploadFile.mockResolvedValue(buildUploadProblem(401, 'unauthenticated'));

  await settleUpload(uploader);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});
