import { screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { buildSeekerProfile, buildUser } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { ApiError } from '../../api/ApiError';
import * as mediaTransfer from '../../api/mediaTransfer';
import { useProfile } from '../../data/profile';
import type { RootScreenProps } from '../../navigation/routes';
import { CvEditorScreen } from './CvEditorScreen';
import { ExperienceEditorScreen } from './ExperienceEditorScreen';
import { ProfileScreen } from './ProfileScreen';

let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /me/profile', buildSeekerProfile());
  apiServer.handleRoute('PUT /me/profile', ({ body }) => body);
});

async function getSavedProfile() {
  await screen.findByText('Your CV is saved.');
  return apiServer.listRequests('PUT /me/profile')[0]?.body;
}

describe('ProfileScreen', () => {
  it('invites a seeker without a CV to create one', async () => {
    apiServer.respondWithProblem('GET /me/profile', 404, 'not_found');
    const { getCurrentRoute } = await renderScreen(ProfileScreen);

    await pressButton('Create my CV');

    expect(getCurrentRoute()).toMatchObject({ name: 'CvEditor' });
  });

  it('reports a failed PDF export', async () => {
    const dependencies = createFakeDependencies();
    jest.mocked(dependencies.sharePdf).mockRejectedValue(new Error('the disk is full'));
    await renderScreen(ProfileScreen, { dependencies });

    await pressButton('CV as PDF');

    expect(await screen.findByText(/couldn’t create the PDF/)).toBeOnTheScreen();
  });
});

describe('the photo in the PDF', () => {
  const PHOTO_DATA_URI = 'data:image/jpeg;base64,AAAA';
  const fetchPhoto = jest.spyOn(mediaTransfer, 'fetchPhotoDataUri');

  function createDevice() {
    apiServer.respondWith('GET /me/profile', buildSeekerProfile({ photo_key: 'face.jpg' }));
    const options = { user: buildUser(), dependencies: createFakeDependencies() };

    async function exportHtml() {
      const sharePdf = jest.mocked(options.dependencies.sharePdf).mockClear();
      await pressButton('CV as PDF');
      await waitFor(() => expect(sharePdf).toHaveBeenCalled());
      return sharePdf.mock.lastCall?.[0].html;
    }
    return { openProfile: () => renderScreen(ProfileScreen, options), exportHtml };
  }

  it('is embedded offline after a restart, once it was downloaded', async () => {
    const { openProfile, exportHtml } = createDevice();
    fetchPhoto.mockResolvedValue(PHOTO_DATA_URI);
    await openProfile();
    await exportHtml();
    await screen.unmountAsync();
    setOnline(apiServer, false);
    fetchPhoto.mockRejectedValue(new ApiError('no_connection'));

    await openProfile();

    expect(await exportHtml()).toContain(PHOTO_DATA_URI);
  });

  it('is left out when it cannot be downloaded', async () => {
    const { openProfile, exportHtml } = createDevice();
    fetchPhoto.mockRejectedValue(new TypeError('Network request failed'));

    await openProfile();

    expect(await exportHtml()).not.toContain('<img');
  });

  it('is requested again by the export after a failed download', async () => {
    const { openProfile, exportHtml } = createDevice();
    fetchPhoto.mockRejectedValue(new TypeError('Network request failed'));
    await openProfile();
    await exportHtml();

    fetchPhoto.mockResolvedValue(PHOTO_DATA_URI);

    expect(await exportHtml()).toContain(PHOTO_DATA_URI);
  });
});

describe('CvEditorScreen', () => {
  it('continues to Apply after saving for a job', async () => {
    const { getCurrentRoute } = await renderScreen(CvEditorScreen, {
      params: { applyJobId: 'job' },
    });

    await pressButton('Save and continue');

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Apply', params: { jobId: 'job' } }),
    );
  });

  it('keeps the typed text after a failed save', async () => {
    apiServer.respondWithProblem('PUT /me/profile', 500, 'internal_error');
    await renderScreen(CvEditorScreen);
    await typeText('Full name', 'Elira Çela');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong/);
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Elira Çela');
  });

  it('asks before discarding an edit', async () => {
    await renderScreen(CvEditorScreen);
    await typeText('Full name', 'Elira Çela');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('ExperienceEditorScreen', () => {
  const receptionist = {
    title: 'Recepsioniste',
    employer: 'Hotel Bregu',
    start_month: '2025-05-01',
  };
  const barista = { title: 'Bariste', employer: 'Kafe Era', start_month: '2023-09-01' };

  function LoadedEditorScreen(props: RootScreenProps<'ExperienceEditor'>) {
    return useProfile().data ? <ExperienceEditorScreen {...props} /> : null;
  }

  async function editSecondEntry() {
    apiServer.respondWith(
      'GET /me/profile',
      buildSeekerProfile({ experiences: [receptionist, barista] }),
    );
    await renderScreen(LoadedEditorScreen, { params: { index: 1 } });
  }

  it('changes only the edited entry', async () => {
    await editSecondEntry();
    await typeText('Job title', 'Banakiere');

    await pressButton('Save');

    const actual = await getSavedProfile();
    expect(actual?.experiences).toEqual([receptionist, { ...barista, title: 'Banakiere' }]);
  });

  it('deletes the entry after a confirmation', async () => {
    await editSecondEntry();

    await pressButton('Delete this experience');
    await pressButton('Delete');

    const actual = await getSavedProfile();
    expect(actual?.experiences).toEqual([receptionist]);
  });
});
