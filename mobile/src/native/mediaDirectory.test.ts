import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { openMediaDirectory } from './mediaDirectory';

async function createDirectoryFixture() {
  const pickedFile = new File(Paths.cache, `${randomUUID()}.jpg`);
  pickedFile.create();
  const userId = randomUUID();
  const directory = await openMediaDirectory(userId);
  await directory.importFile(pickedFile.uri, 'photo.jpg');
  return { pickedFile, userId, directory };
}

it('keeps an imported file after the cache is cleared', async () => {
  const { pickedFile, userId } = await createDirectoryFixture();

  pickedFile.delete();

  const directory = await openMediaDirectory(userId);
  expect(new File(directory.getFileUri('photo.jpg')).exists).toBe(true);
});

it('lists a file for its user only', async () => {
  const { directory } = await createDirectoryFixture();

  const otherDirectory = await openMediaDirectory(randomUUID());

  expect(directory.listFileNames()).toEqual(['photo.jpg']);
  expect(otherDirectory.listFileNames()).toEqual([]);
});

it('deletes a file', async () => {
  const { directory } = await createDirectoryFixture();

  await directory.deleteFile('photo.jpg');

  expect(directory.listFileNames()).toEqual([]);
});
