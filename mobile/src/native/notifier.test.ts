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

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('converts the status %j to %s', async (status, expected) => {
  requestPermissions.mockResolvedValueOnce(status);

  expect(await createNotifier().requestPermission()).toBe(expected);
});

it('renames an existing channel when the language changes, on Android only', async () => {
  getChannel.mockResolvedValue({ id: 'updates' });
  createNotifier();

  await i18n.changeLanguage('sq');

  const { calls } = jest.mocked(Notifications.setNotificationChannelAsync).mock;
  const expected = Platform.OS === 'android' ? [i18n.t('notifications.channelName')] : [];
  expect(calls.map(([, channel]) => channel.name)).toEqual(expected);
});
