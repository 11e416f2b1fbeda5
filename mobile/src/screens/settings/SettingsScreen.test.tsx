import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { buildApplicationPayload, buildUser } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { getUserServices } from '../../../dev/testing/sessionFixture';
import { useAccountLocaleSync } from '../../data/accountLocale';
import { useApplyPreferences } from '../../hooks/useApplyPreferences';
import { SettingsScreen } from './SettingsScreen';

const user = buildUser({ roles: ['seeker'], locale: 'en' });

let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.handleRoute('PATCH /me', ({ body }) => ({ ...user, ...body }));
});

/** Adds the hooks through which the app's root applies a language change. */
function SettingsWithRootEffects() {
  useApplyPreferences();
  useAccountLocaleSync();
  return <SettingsScreen />;
}

async function selectAlbanian() {
  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Shqip' }));
  await screen.findByText('Cilësimet');
}

describe('SettingsScreen', () => {
  it('adds the seeker role to an employer’s account and activates it', async () => {
    const { store } = await renderScreen(SettingsScreen, {
      user: { ...user, roles: ['employer'] },
    });

    fireEvent.press(screen.getByText('Switch to job seeker'));

    const expected = { activeRole: 'seeker', user: { roles: ['employer', 'seeker'] } };
    await waitFor(() => expect(store.getState().session).toMatchObject(expected));
  });

  it('sends a first-time employer to company setup', async () => {
    const { getCurrentRoute } = await renderScreen(SettingsScreen, { user });

    fireEvent.press(screen.getByText('Switch to employer'));

    expect(getCurrentRoute()).toMatchObject({ name: 'CompanySetup' });
  });

  it('stores the chosen language in the account', async () => {
    const { store } = await renderScreen(SettingsWithRootEffects, { user });

    await selectAlbanian();

    await waitFor(() => expect(store.getState().session?.user.locale).toBe('sq'));
  });

  it('stores a language that was chosen offline once the connection returns', async () => {
    const { store } = await renderScreen(SettingsWithRootEffects, { user });
    setOnline(apiServer, false);
    await selectAlbanian();

    setOnline(apiServer, true);

    await waitFor(() => expect(store.getState().session?.user.locale).toBe('sq'));
  });

  it('warns that signing out loses unsent items', async () => {
    const { store } = await renderScreen(SettingsScreen, { user });
    setOnline(apiServer, false);
    await act(() =>
      getUserServices(store).outbox.enqueueItem('application', buildApplicationPayload()),
    );

    fireEvent.press(screen.getByText('Sign out'));

    expect(await screen.findByText(/1 item hasn’t been sent yet/)).toBeOnTheScreen();
  });
});
