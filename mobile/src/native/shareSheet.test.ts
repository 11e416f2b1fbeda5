import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

it('shares a link in the field that the platform reads', async () => {
  const url = 'https://zanat.test/j/1';
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareLink(url);

  expect(Share.share).toHaveBeenCalledWith(Platform.OS === 'ios' ? { url } : { message: url });
});

it('shares a file that holds the JSON', async () => {
  const expected = '{"city":"Durrës"}';

  await shareSheet.shareJsonFile('export.json', expected);

  expect(await getSharedFile().text()).toBe(expected);
});

it('deletes the shared files', async () => {
  await shareSheet.shareJsonFile('export.json', '{}');

  await shareSheet.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
