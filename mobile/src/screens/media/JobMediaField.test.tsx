import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Linking } from 'react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { buildUploadProblem, waitForAbort } from '../../../dev/testing/fakeMedia';
import { buildCompany, buildJob, buildUser } from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import type { Dependencies, PickedAsset, PickResult } from '../../dependencies';
import { mediaPicker as phonePicker } from '../../native/mediaPicker';
import { JobFormScreen } from '../jobForm/JobFormScreen';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const SAVE_JOB = 'PUT /jobs/{job_id}';
const VIDEO: PickedAsset = { kind: 'video', uri: 'file:///tour.mp4', byteCount: 1, durationMs: 1 };

let apiServer: FakeApiServer;
let dependencies: Dependencies;

beforeEach(() => {
  apiServer = startFakeApiServer();
  dependencies = createFakeDependencies();
});

/** Opens a draft that is ready to publish. */
async function renderForm() {
  const job = buildJob({ state: 'draft' });
  apiServer.respondWith('GET /me/company', buildCompany());
  apiServer.respondWith('GET /jobs/{job_id}', job);
  apiServer.respondWith(SAVE_JOB, job);
  apiServer.respondWith('POST /jobs/{job_id}/publish');
  const user = buildUser({ roles: ['employer'] });
  await renderScreen(JobFormScreen, {
    params: { mode: 'edit', jobId: job.id },
    user,
    dependencies,
  });
  await screen.findByText('Photos and video');
}

function buildPhoto(name: string): PickedAsset {
  return { kind: 'photo', uri: `file:///${name}.jpg` };
}

async function openPicker(source = 'Choose from library') {
  await pressButton('Add photos or video');
  await pressButton(source);
}

async function pickAssets(result: PickResult, source?: string) {
  jest.mocked(dependencies.mediaPicker.pickAssets).mockResolvedValueOnce(result);
  await openPicker(source);
}

async function publishAndGetKeys() {
  await pressButton('Publish');
  await screen.findByText('Your job is live');
  return apiServer.listRequests(SAVE_JOB)[0]?.body.media_keys;
}

describe('video limits with the phone’s picker', () => {
  async function pickVideo(video: Pick<ImagePickerAsset, 'duration' | 'fileSize'>) {
    dependencies.mediaPicker = phonePicker;
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
      canceled: false,
      assets: [{ type: 'video', uri: VIDEO.uri, width: 1280, height: 720, ...video }],
    });
    await renderForm();
    await openPicker();
  }

  it('refuses a 90 s video before uploading it', async () => {
    await pickVideo({ duration: 90_000, fileSize: 1000 });

    expect(await screen.findByText(/longer than 60 seconds/)).toBeOnTheScreen();
    expect(dependencies.uploadFile).not.toHaveBeenCalled();
  });

  it('refuses a video over 50 MB before uploading it', async () => {
    await pickVideo({ duration: 30_000, fileSize: 50 * 1024 * 1024 + 1 });

    expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
    expect(dependencies.uploadFile).not.toHaveBeenCalled();
  });

  it.each([60_500, null])('uploads a video whose duration is %s ms', async (duration) => {
    await pickVideo({ duration, fileSize: 50 * 1024 * 1024 });

    expect(await screen.findByRole('button', { name: 'Video, uploaded' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  beforeEach(renderForm);

  it('publishes the server’s keys, with the video last', async () => {
    await pickAssets([VIDEO, buildPhoto('bar'), buildPhoto('terrace')]);

    expect(await publishAndGetKeys()).toEqual(['bar.jpg', 'terrace.jpg', 'tour.mp4']);
  });

  it('deletes the cached copies of an added photo', async () => {
    dependencies.mediaPicker.compressPhoto = async () => 'file:///compressed.jpg';

    await pickAssets([buildPhoto('bar')]);

    const { calls } = jest.mocked(dependencies.mediaPicker.deleteCachedFile).mock;
    await waitFor(() => expect(calls).toEqual([['file:///compressed.jpg'], ['file:///bar.jpg']]));
  });

  it('moves the chosen cover to the front', async () => {
    await pickAssets([buildPhoto('bar'), buildPhoto('terrace')]);

    await pressButton(/^Photo 2/);
    await pressButton('Use as cover');

    expect(await publishAndGetKeys()).toEqual(['terrace.jpg', 'bar.jpg']);
  });

  it('leaves out a removed photo', async () => {
    await pickAssets([buildPhoto('bar'), buildPhoto('terrace')]);

    await pressButton(/^Cover photo/);
    await pressButton('Remove');

    expect(await publishAndGetKeys()).toEqual(['terrace.jpg']);
  });

  it('takes 8 of 9 photos and says so', async () => {
    await pickAssets([...'123456789'].map(buildPhoto));

    expect(await screen.findByText(/up to 8 photos, so the rest/)).toBeOnTheScreen();
    expect(screen.getByText('8 of 8')).toBeOnTheScreen();
  });

  it('refuses a second video', async () => {
    await pickAssets([VIDEO, VIDEO]);

    expect(await screen.findByText(/can have one video/)).toBeOnTheScreen();
  });

  it('links to the system settings when the camera is denied', async () => {
    await pickAssets('denied', 'Take a photo');

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('uploading', () => {
  beforeEach(renderForm);

  it('shows the progress on the tile', async () => {
    jest.mocked(dependencies.uploadFile).mockImplementation((upload) => {
      upload.onProgress(0.64);
      return waitForAbort(upload);
    });

    await pickAssets([VIDEO]);

    expect(await screen.findByText('64%')).toBeOnTheScreen();
  });

  it('retries a failed upload from its tile', async () => {
    jest
      .mocked(dependencies.uploadFile)
      .mockResolvedValueOnce(buildUploadProblem(422, 'file_damaged'));
    await pickAssets([VIDEO]);

    await pressButton('Video, upload failed');
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Video, uploaded' })).toBeOnTheScreen();
  });

  it('names the daily limit of uploads', async () => {
    jest
      .mocked(dependencies.uploadFile)
      .mockResolvedValueOnce(
        buildUploadProblem(429, 'rate_limited', { retry_after_seconds: 3600 }),
      );

    await pickAssets([VIDEO]);

    expect(await screen.findByText(/today’s upload limit/)).toBeOnTheScreen();
  });

  it('uploads files picked offline when the connection returns', async () => {
    setOnline(apiServer, false);
    await pickAssets([buildPhoto('bar'), VIDEO]);
    await screen.findByText('Waiting for connection');

    setOnline(apiServer, true);

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /uploaded$/ })).toHaveLength(2),
    );
  });

  it('accepts Publish while an upload is in progress', async () => {
    jest.mocked(dependencies.uploadFile).mockImplementation(waitForAbort);
    await pickAssets([VIDEO]);

    await pressButton('Publish');

    expect(await screen.findByText(/goes live as soon as the upload finishes/)).toBeOnTheScreen();
  });

  it('shows why a job was not published when its upload fails', async () => {
    jest
      .mocked(dependencies.uploadFile)
      .mockResolvedValue(buildUploadProblem(422, 'video_too_long'));
    await pickAssets([VIDEO]);

    await pressButton('Publish');

    expect(await screen.findByText('Not published')).toBeOnTheScreen();
    expect(screen.getByText(/longer than 60 seconds/)).toBeOnTheScreen();
  });
});
