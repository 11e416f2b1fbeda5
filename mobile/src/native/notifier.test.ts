import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { pushId: 'launch' } } } },
  }),
  getNotificationChannelAsync: async () => null,
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const requestPermissions = Notifications.requestPermissionsAsync as jest.Mock;

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ pushId: 'launch' });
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
