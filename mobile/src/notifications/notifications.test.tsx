import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../dev/testing/deferred';
import { FakeChatServer } from '../../dev/testing/fakeChatServer';
import { createFakeDependencies } from '../../dev/testing/fakeDependencies';
import { FakeNotifier } from '../../dev/testing/fakeNotifier';
import { buildSession } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { renderScreen } from '../../dev/testing/renderScreen';
import { Button } from '../components/ui';
import type { Dependencies, NotificationData } from '../dependencies';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { NotificationPromptSheet } from './NotificationPromptSheet';
import { useNotificationPrompt } from './permission';

const CHAT_HEADING = ['heading', { name: 'Hotel Vala' }] as const;
let server: FakeChatServer;
let notifier: FakeNotifier;
let dependencies: Dependencies;

beforeEach(() => {
  server = new FakeChatServer();
  notifier = new FakeNotifier();
  dependencies = { ...createFakeDependencies(), notifier };
});

function buildMessageTap(userId = server.user.id): NotificationData {
  const { job_id, seeker_id, role } = server.conversation;
  return { pushId: 'push', userId, payload: { kind: 'message', role, job_id, seeker_id } };
}

describe('tap', () => {
  it('opens its target once when it launches the app and the session loads slowly', async () => {
    const storedSession = createDeferred<string>();
    jest.spyOn(dependencies.secureStorage, 'getItem').mockReturnValueOnce(storedSession.promise);
    notifier.launchTap = buildMessageTap();
    await renderApp({ dependencies });

    const session = { ...buildSession(server.user), activeRole: 'seeker' };
    act(() => storedSession.resolve(JSON.stringify(session)));
    await screen.findByRole(...CHAT_HEADING);
    await pressButton('Back');
    await act(async () => notifier.reportTap(buildMessageTap()));

    expect(screen.queryByRole(...CHAT_HEADING)).not.toBeOnTheScreen();
  });

  it('switches to the role of its target', async () => {
    await renderApp({ user: { ...server.user, roles: ['employer', 'seeker'] }, dependencies });
    await screen.findByText('Company');

    act(() => notifier.reportTap(buildMessageTap()));
    await screen.findByRole(...CHAT_HEADING);
    await pressButton('Back');

    expect(await screen.findByText('My jobs')).toBeOnTheScreen();
  });

  it('is ignored when the notification was for another user', async () => {
    notifier.launchTap = buildMessageTap('another-user');

    await renderApp({ user: server.user, dependencies });

    expect(await screen.findByText('My jobs')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });
});

describe('prompt', () => {
  function PromptingScreen() {
    const promptForNotifications = useNotificationPrompt();
    return (
      <>
        <Button label="Apply" onPress={() => promptForNotifications('application')} />
        <NotificationPromptSheet />
      </>
    );
  }

  it('requests the permission after its explanation is accepted', async () => {
    notifier.permission = 'requestable';
    await renderScreen(PromptingScreen, { dependencies });

    await pressButton('Apply');
    await pressButton('Turn on notifications');

    expect(notifier.permission).toBe('granted');
  });

  it.each(['granted', 'blocked'] as const)(
    'is skipped when the permission is %s',
    async (state) => {
      notifier.permission = state;
      await renderScreen(PromptingScreen, { dependencies });

      await pressButton('Apply');

      expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen();
    },
  );

  it('is not repeated for the same reason', async () => {
    notifier.permission = 'requestable';
    await renderScreen(PromptingScreen, { dependencies });
    await pressButton('Apply');
    await pressButton('Not now');

    await pressButton('Apply');

    expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('saves a toggle with the other two unchanged', async () => {
    await renderScreen(NotificationSettingsScreen, { dependencies });

    fireEvent.press(screen.getByRole('switch', { name: 'Messages' }));

    const expected = { new_jobs: true, applications: true, messages: false };
    await waitFor(() =>
      expect(server.api.listRequests('PATCH /me')[0]?.body.notification_settings).toEqual(expected),
    );
  });

  it('rolls a toggle back when it cannot be saved', async () => {
    await renderScreen(NotificationSettingsScreen, { dependencies });
    server.api.isReachable = false;

    fireEvent.press(screen.getByRole('switch', { name: 'Messages' }));
    await screen.findByText('Check your connection and try again.');

    await waitFor(() => expect(screen.getByLabelText('Messages')).toBeChecked());
  });

  it('links to the system settings when the permission is blocked', async () => {
    notifier.permission = 'blocked';

    await renderScreen(NotificationSettingsScreen, { dependencies });

    expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  });
});
