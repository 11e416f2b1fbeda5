import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/testing/deferred';
import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { buildCompany, buildJobCard, buildPage, buildUser } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import type { Company } from '../../api/schema';
import { CompanyEditorScreen } from './CompanyEditorScreen';
import { CompanyProfileScreen } from './CompanyProfileScreen';
import { CompanySetupScreen } from './CompanySetupScreen';
import { OwnCompanyScreen } from './OwnCompanyScreen';

const SAVE_COMPANY = 'PUT /me/company';

const employer = buildUser({ roles: ['employer'] });
let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.handleRoute(SAVE_COMPANY, ({ body }) => buildCompany(body));
  apiServer.respondWith('GET /companies/{company_id}/jobs', buildPage([buildJobCard()]));
});

describe('CompanySetupScreen', () => {
  const user = { ...employer, roles: [] };

  it('shows an error under each required field', async () => {
    await renderScreen(CompanySetupScreen, { user });

    await pressButton('Continue');

    expect(await screen.findAllByRole('alert')).toHaveLength(3);
  });

  it('activates the employer role once the company is saved', async () => {
    apiServer.respondWith('PATCH /me', employer);
    const { store } = await renderScreen(CompanySetupScreen, { user });
    await typeText('Company name', 'Kafe Era');
    await pressButton('Trade: Choose');
    await fireEventAsync.press(screen.getByText('Barista'));
    await pressButton('City: Choose');
    await fireEventAsync.press(screen.getByText('Tirana'));

    await pressButton('Continue');

    await waitFor(() => expect(store.getState().session?.activeRole).toBe('employer'));
    expect(apiServer.listRequests(SAVE_COMPANY)).toHaveLength(1);
  });
});

describe('CompanyEditorScreen', () => {
  it('keeps the logo and the cover through an edit', async () => {
    const expected = { logo_key: 'logo-key', cover_key: 'cover-key' };
    apiServer.respondWith('GET /me/company', buildCompany(expected));
    await renderScreen(CompanyEditorScreen, { user: employer });
    await typeText('Company name', 'Hotel Dallga');

    await pressButton('Save');

    await screen.findByText('Company saved');
    expect(apiServer.listRequests(SAVE_COMPANY)).toMatchObject([{ body: expected }]);
  });

  it('keeps what was typed when the save fails', async () => {
    apiServer.respondWith('GET /me/company', buildCompany());
    await renderScreen(CompanyEditorScreen, { user: employer });
    await typeText('Company name', 'Hotel Dallga');
    apiServer.isReachable = false;

    await pressButton('Save');

    await screen.findByText('Check your connection and try again.');
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Hotel Dallga');
  });
});

describe('OwnCompanyScreen', () => {
  it('opens Settings even when the company cannot be loaded', async () => {
    setOnline(apiServer, false);
    const { getCurrentRoute } = await renderScreen(OwnCompanyScreen, { user: employer });
    await screen.findByRole('button', { name: 'Try again' });

    await pressButton('Settings');

    expect(getCurrentRoute()).toMatchObject({ name: 'Settings' });
  });
});

describe('CompanyProfileScreen', () => {
  async function renderProfile(company: Company) {
    apiServer.respondWith('GET /companies/{company_id}', company);
    await renderScreen(CompanyProfileScreen, { params: { company: buildJobCard().company } });
    await screen.findByText('Kamarier/e');
  }

  it('shows the name from the job while the profile loads', async () => {
    const { company } = buildJobCard();
    apiServer.handleRoute('GET /companies/{company_id}', () => createDeferred<Company>().promise);

    await renderScreen(CompanyProfileScreen, { params: { company } });

    expect(screen.getByRole('progressbar')).toHaveTextContent(new RegExp(company.name));
  });

  it('shows the reply statistics', async () => {
    const statistics = { reply_rate: 0.917, median_reply_seconds: 86_400 };

    await renderProfile(buildCompany({ reply_statistics: statistics }));

    expect(screen.getByText('92%')).toBeOnTheScreen();
    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  it('shows no tile for a company without statistics', async () => {
    await renderProfile(buildCompany());

    expect(screen.queryByText(/Reply rate|Reply time|Hired here/)).toBeNull();
  });
});
