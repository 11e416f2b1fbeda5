import { screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import {
  buildApplication,
  buildCvSnapshot,
  buildJob,
  buildPage,
  buildUser,
} from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Application } from '../../api/schema';
import { ApplicantBoardScreen } from './ApplicantBoardScreen';
import { ApplicantDetailScreen } from './ApplicantDetailScreen';
import { ReceivedApplicationsScreen } from './ReceivedApplicationsScreen';

const CHANGE_STAGE = 'PUT /applications/{application_id}/stage';
const CHANGE_STAGES = 'PUT /jobs/{job_id}/applications/stage';
const RECORD_VIEW = 'POST /applications/{application_id}/views';

const user = buildUser({ roles: ['employer'] });
const job = buildJob({ openings: 3 });
let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /jobs/{job_id}', job);
  apiServer.respondWith(CHANGE_STAGE, buildApplication());
  apiServer.respondWith(CHANGE_STAGES);
  apiServer.respondWith(RECORD_VIEW);
});

describe('ApplicantBoardScreen', () => {
  async function renderBoard(applications: Application[]) {
    apiServer.respondWith('GET /jobs/{job_id}/applications', {
      ...buildPage(applications),
      status_counts: {
        applied: applications.length,
        shortlisted: 4,
        interview: 0,
        hired: 1,
        rejected: 0,
        withdrawn: 2,
      },
    });
    await renderScreen(ApplicantBoardScreen, { params: { jobId: job.id }, user });
    await screen.findByText(/1 of 3 hired/);
  }

  it('leaves withdrawn applications out of the total', async () => {
    await renderBoard([buildApplication()]);

    expect(screen.getByText('6 applicants')).toBeOnTheScreen();
  });

  it('shows the latest experience with its length', async () => {
    const experiences = [
      {
        title: 'Recepsioniste',
        employer: 'Hotel Bregu',
        start_month: '2025-05-01',
        end_month: '2026-10-01',
      },
    ];

    await renderBoard([buildApplication({ cv_snapshot: buildCvSnapshot({ experiences }) })]);

    expect(screen.getByText('Recepsioniste, Hotel Bregu')).toBeOnTheScreen();
    expect(screen.getByText('1 yr 6 mo')).toBeOnTheScreen();
  });

  it('points from an empty status to one that has applicants', async () => {
    await renderBoard([]);

    await pressButton('Go to “Shortlisted”');

    expect(screen.getByRole('radio', { name: 'Shortlisted 4' })).toBeChecked();
  });

  it('shortlists without a confirmation', async () => {
    await renderBoard([buildApplication()]);

    await pressButton('Shortlist: Elira Hoxha');

    expect(await screen.findByText('Elira Hoxha shortlisted')).toBeOnTheScreen();
  });

  it.each(['Hire', 'Reject'])('asks before the action %s', async (action) => {
    await renderBoard([buildApplication({ stage: 'interview' })]);

    await pressButton(`${action}: Elira Hoxha`);

    expect(screen.getByText(`${action} Elira Hoxha?`)).toBeOnTheScreen();
    expect(apiServer.listRequests(CHANGE_STAGE)).toEqual([]);
  });

  it('shows why a stage change was refused', async () => {
    apiServer.respondWithProblem(CHANGE_STAGE, 409, 'application_withdrawn');
    await renderBoard([buildApplication()]);

    await pressButton('Shortlist: Elira Hoxha');

    expect(await screen.findByText('This application was withdrawn.')).toBeOnTheScreen();
  });

  it('deselects every applicant', async () => {
    await renderBoard([buildApplication({ job })]);
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Deselect all');

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('moves the selected applicants in one request', async () => {
    const applications = [buildApplication({ job }), buildApplication({ job })];
    await renderBoard(applications);
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Shortlist: 2 applicants');

    await screen.findByText('2 applicants shortlisted');
    const expected = { stage: 'shortlisted', application_ids: applications.map(({ id }) => id) };
    expect(apiServer.listRequests(CHANGE_STAGES)).toMatchObject([{ body: expected }]);
  });
});

describe('ReceivedApplicationsScreen', () => {
  it('names the job of each application', async () => {
    apiServer.respondWith('GET /me/applicants', buildPage([buildApplication({ job })]));

    await renderScreen(ReceivedApplicationsScreen, { params: { status: 'applied' }, user });

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
  });
});

describe('ApplicantDetailScreen', () => {
  async function renderApplicant(application: Application) {
    apiServer.respondWith('GET /applications/{application_id}', application);
    await renderScreen(ApplicantDetailScreen, { params: { applicationId: application.id }, user });
    await screen.findByText(application.job.title);
  }

  it('records that the CV was opened', async () => {
    await renderApplicant(buildApplication());

    await waitFor(() => expect(apiServer.listRequests(RECORD_VIEW)).toHaveLength(1));
  });

  it('skips to a later stage', async () => {
    await renderApplicant(buildApplication());
    await pressButton('Change stage');

    await pressButton('Move to interview');
    await pressButton('Set the time later');

    await screen.findByText('Elira Hoxha moved to interview');
    expect(apiServer.listRequests(CHANGE_STAGE)).toMatchObject([{ body: { stage: 'interview' } }]);
  });

  it('offers no stage for a withdrawn application', async () => {
    await renderApplicant(buildApplication({ status: 'withdrawn', cv_snapshot: undefined }));

    expect(screen.getByText(/This applicant withdrew/)).toBeOnTheScreen();
    expect(screen.queryByText(/Reject|Shortlist/)).toBeNull();
  });

  it('shows a deleted user without a name', async () => {
    await renderApplicant(buildApplication({ seeker_name: undefined, cv_snapshot: undefined }));

    expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  });
});
