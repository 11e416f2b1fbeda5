import { screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { buildSeekerProfile } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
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
