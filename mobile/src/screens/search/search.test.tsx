import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { startFakeApiServer, type FakeApiServer } from '../../../dev/testing/fakeApiServer';
import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { createFakeLocation } from '../../../dev/testing/fakeLocation';
import { buildJobCard, buildPage, buildUser } from '../../../dev/testing/fixtures';
import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { setOnline } from '../../../dev/testing/renderSetup';
import { buildAlert, buildSearchPage } from '../../../dev/testing/searchFixtures';
import { usePromptStore } from '../../notifications/permission';
import { AlertResultsScreen } from './AlertResultsScreen';
import { AlertsSegment } from './AlertsSegment';
import { SearchScreen } from './SearchScreen';

const SEARCH_FIELD = 'Role or company';
const SAVE_ALERT = 'PUT /me/alerts/{alert_id}';

let apiServer: FakeApiServer;

beforeEach(() => {
  apiServer = startFakeApiServer();
  apiServer.respondWith('GET /jobs', buildSearchPage([buildJobCard({ title: 'Bariste' })]));
  apiServer.respondWith('GET /me/alerts', buildPage([buildAlert()]));
  apiServer.respondWith(SAVE_ALERT, buildAlert());
});

function listSearchParams() {
  return apiServer.listRequests('GET /jobs').map(({ query }) => Object.fromEntries(query));
}

describe('search', () => {
  it('searches for the trimmed text without a submit', async () => {
    await renderScreen(SearchScreen);

    await typeText(SEARCH_FIELD, 'barist ');

    await screen.findByText('Bariste');
    expect(listSearchParams()).toEqual([{ query: 'barist' }]);
  });

  it('offers a submitted search again after a restart', async () => {
    const device = { user: buildUser(), dependencies: createFakeDependencies() };
    await renderScreen(SearchScreen, device);
    await typeText(SEARCH_FIELD, 'shofer');
    await fireEventAsync(screen.getByLabelText(SEARCH_FIELD), 'submitEditing');
    await screen.findByText('Bariste');

    await screen.unmountAsync();
    await renderScreen(SearchScreen, device);

    expect(screen.getByRole('button', { name: 'shofer' })).toBeOnTheScreen();
  });

  it('returns to the trade tiles when the last filter chip is removed', async () => {
    await renderScreen(SearchScreen);
    await pressButton('Barista');
    await screen.findByText('Bariste');

    await pressButton('Remove Barista');

    expect(screen.getByText('Browse by trade')).toBeOnTheScreen();
  });

  it('offers a retry when offline', async () => {
    await renderScreen(SearchScreen);
    setOnline(apiServer, false);

    await pressButton('Barista');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('keeps the text when the empty state clears the filters', async () => {
    apiServer.respondWith('GET /jobs', buildSearchPage([]));
    await renderScreen(SearchScreen);
    await pressButton('Barista');
    await typeText(SEARCH_FIELD, 'nate');
    await waitFor(() => expect(listSearchParams().at(-1)?.query).toBe('nate'));

    await pressButton('Clear filters');

    await waitFor(() => expect(listSearchParams().at(-1)).toEqual({ query: 'nate' }));
  });

  it('activates an equal alert instead of saving a second one', async () => {
    apiServer.respondWith('GET /me/alerts', buildPage([buildAlert({ active: false })]));
    await renderScreen(SearchScreen);
    await typeText(SEARCH_FIELD, 'Barista');
    await screen.findByText('Bariste');

    await pressButton('Save as alert');

    await screen.findByText(/Alert saved/);
    expect(apiServer.listRequests(SAVE_ALERT)[0]?.path).toBe('/me/alerts/alert-id');
  });
});

describe('filter sheet', () => {
  async function openFilterSheet(location = createFakeLocation()) {
    await renderScreen(SearchScreen, { dependencies: { ...createFakeDependencies(), location } });
    await pressButton('Filters');
    await screen.findByRole('button', { name: 'Show 1 job' });
  }

  it('refuses a minimum pay that is too low', async () => {
    await openFilterSheet();
    await typeText('Minimum monthly pay', '500');

    await pressButton('Show 1 job');

    expect(await screen.findByText(/at least 10,000/)).toBeOnTheScreen();
  });

  it('disables the radius, with a note, without a position', async () => {
    await openFilterSheet();

    expect(screen.getByRole('radio', { name: '5 km' })).toBeDisabled();
    expect(screen.getByText('This filter needs your location.')).toBeOnTheScreen();
  });

  it('sends the radius with the position rounded to 3 decimals', async () => {
    await openFilterSheet();
    await pressButton('Allow');

    await fireEventAsync.press(screen.getByRole('radio', { name: '5 km' }));

    const expected = { query: '', radius_km: '5', lat: '41.321', lng: '19.818' };
    await waitFor(() => expect(listSearchParams().at(-1)).toEqual(expected));
  });

  it('links to the system settings once the permission is blocked', async () => {
    await openFilterSheet(createFakeLocation('blocked'));
    await pressButton('Allow');

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('alerts', () => {
  it('restores the switch when the change fails', async () => {
    apiServer.respondWithProblem(SAVE_ALERT, 404, 'not_found');
    await renderScreen(AlertsSegment);

    await fireEventAsync.press(await screen.findByRole('switch'));

    await waitFor(() => expect(apiServer.listRequests(SAVE_ALERT)[0]?.body.active).toBe(false));
    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  });

  it('deletes an alert after a confirmation', async () => {
    apiServer.respondWith('DELETE /me/alerts/{alert_id}');
    await renderScreen(AlertsSegment);
    await fireEventAsync.press(await screen.findByLabelText('Delete the alert for barista'));

    await pressButton('Delete');

    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  });

  it('opens the explanation of notifications after a new alert', async () => {
    const dependencies = createFakeDependencies();
    jest.spyOn(dependencies.notifier, 'getPermission').mockResolvedValue('requestable');
    await renderScreen(AlertsSegment, { dependencies });
    await fireEventAsync.press(await screen.findByText('Create a new alert'));
    await typeText('Keywords', 'shofer');

    await pressButton('Save alert');

    await waitFor(() =>
      expect(usePromptStore.getState()).toEqual({ isOpen: true, reason: 'alert' }),
    );
  });

  it('keeps the form and names the limit when an alert is refused', async () => {
    apiServer.respondWithProblem(SAVE_ALERT, 409, 'alert_limit_reached');
    await renderScreen(AlertsSegment);
    await fireEventAsync.press(await screen.findByText('Create a new alert'));
    await typeText('Keywords', 'shofer');

    await pressButton('Save alert');

    expect(await screen.findByText(/up to 20 alerts/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Keywords')).toHaveDisplayValue('shofer');
  });

  it('lists an alert’s results around its stored centre', async () => {
    const alert = buildAlert({ radius_km: 10, lat: 40.47, lng: 19.484 });
    apiServer.respondWith('GET /me/alerts', buildPage([alert]));

    await renderScreen(AlertResultsScreen, { params: { alertId: alert.id } });

    await screen.findByText('Bariste');
    expect(listSearchParams()).toEqual([
      { query: 'barista', radius_km: '10', lat: '40.47', lng: '19.484' },
    ]);
  });

  it('says so when a notification leads to a deleted alert', async () => {
    await renderScreen(AlertResultsScreen, { params: { alertId: 'deleted-id' } });

    expect(await screen.findByText('This alert was deleted')).toBeOnTheScreen();
  });
});
