import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { buildUser } from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useSessionStore } from '../../context/SessionContext';
import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
});

describe('AboutScreen', () => {
  it.each([
    [/Privacy policy/, 'https://api.zanat.test/privacy?lang=en'],
    [/Terms of use/, 'https://api.zanat.test/terms?lang=en'],
  ])('opens %s in the app’s language', async (name, expected) => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderScreen(AboutScreen);

    await pressButton(name);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
  });
});

describe('DeleteAccountScreen', () => {
  /** Unmounts the screen when the session ends, as the root navigator does. */
  function SignedInScreen() {
    const isSignedIn = useSessionStore((state) => state.session !== null);
    return isSignedIn ? <DeleteAccountScreen /> : null;
  }

  beforeEach(async () => {
    await renderScreen(SignedInScreen, { user: buildUser({ roles: ['employer'] }) });
  });

  it('closes open jobs only after a second confirmation', async () => {
    apiServer.respondWithProblem('DELETE /me', 409, 'open_jobs_exist');
    await pressButton('Delete my account');
    await pressButton('Delete permanently');
    await screen.findByText('You still have open jobs');
    apiServer.respondWith('DELETE /me');

    await pressButton('Close jobs and delete');
    await screen.findByText('Your account was deleted');

    const requests = apiServer.listRequests('DELETE /me');
    expect(requests.map(({ query }) => query.get('close_open_jobs'))).toEqual(['false', 'true']);
  });

  it('shows why the deletion failed', async () => {
    apiServer.isReachable = false;
    await pressButton('Delete my account');

    await pressButton('Delete permanently');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  });

  it('shows why the export failed', async () => {
    apiServer.respondWithProblem('GET /me/export', 503, 'service_unavailable');

    await pressButton(/Download my data/);

    expect(await screen.findByText(/Zanat is unavailable/)).toBeOnTheScreen();
  });
});
