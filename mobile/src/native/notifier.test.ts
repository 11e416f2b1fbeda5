import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { pushId: 'launch' } } } },
  }),
  getNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const requestPermissions = Notifications.requestPermissionsAsync as jest.Mock;
const getChannel = Notifications.getNotificationChannelAsync as jest.Mock;

beforeEach(() => getChannel.mockResolvedValue(null));
afterEach(() => i18n.off('languageChanged'));

it('reports the tap that launched the app', () => {
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ pushId: 'launch' });
});

it('clears the tap that launched the app', () => {
  createNotifier().subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('creates a channel before the prompt, on Android only', async () => {
  let actualChannelCount: number | undefined;
  requestPermissions.mockImplementationOnce(async () => {
    actualChannelCount = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.length;
    return { granted: true };
  });

  await createNotifier().requestPermission();

  expect(actualChannelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('reports a refusal that the system will not ask about again as blocked', async () => {
  requestPermissions.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  expect(await createNotifier().requestPermission()).toBe('blocked');
});

it('shows a notification at once under its id, in the channel on Android', async () => {
  const payload = { kind: 'message', role: 'seeker' } as const;
  const data = { pushId: 'push', userId: 'user', payload };

  await createNotifier().showNotification({ id: 'chat', title: 'Vala', body: 'Hi', data });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'chat',
    content: { title: 'Vala', body: 'Hi', data, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
  });
});

it('renames an existing channel when the language changes, on Android only', async () => {
  getChannel.mockResolvedValue({ id: 'updates' });
  createNotifier();

  await i18n.changeLanguage('sq');

  const { calls } = jest.mocked(Notifications.setNotificationChannelAsync).mock;
  const expected = Platform.OS === 'android' ? [i18n.t('notifications.channelName')] : [];
  expect(calls.map(([, channel]) => channel.name)).toEqual(expected);
});
