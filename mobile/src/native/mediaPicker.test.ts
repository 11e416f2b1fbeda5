import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { PickRequest } from '../dependencies';
import { mediaPicker } from './mediaPicker';

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: 'file:///compressed.jpg' })),
  release: jest.fn(),
};
const mockContext = { renderAsync: async () => mockImage, resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

const REQUEST: PickRequest = {
  source: 'library',
  kinds: ['photo', 'video'],
  maxCount: 9,
  shouldCropSquare: false,
};
const launchLibrary = jest.mocked(launchImageLibraryAsync);

describe('pickAssets', () => {
  it('returns no assets when the user cancels', async () => {
    launchLibrary.mockResolvedValue({ canceled: true, assets: null });

    expect(await mediaPicker.pickAssets(REQUEST)).toEqual([]);
  });

  it('reads the size of a video from its file when the picker omits it', async () => {
    const file = new File(Paths.cache, 'tour.mp4');
    file.create();
    file.write('12345');
    const asset: ImagePickerAsset = { type: 'video', uri: file.uri, width: 1280, height: 720 };
    launchLibrary.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await mediaPicker.pickAssets(REQUEST)).toMatchObject([{ byteCount: 5 }]);
  });

  it('does not open the camera without its permission', async () => {
    expect(await mediaPicker.pickAssets({ ...REQUEST, source: 'camera' })).toBe('denied');
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a library that the system denies', async () => {
    const error = Object.assign(new Error('denied'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    launchLibrary.mockRejectedValue(error);

    expect(await mediaPicker.pickAssets(REQUEST)).toBe('denied');
  });
});

describe('compressPhoto', () => {
  it.each([
    { width: 4000, height: 3000, expected: [[{ width: 1600 }]] },
    { width: 3000, height: 4000, expected: [[{ height: 1600 }]] },
    { width: 800, height: 600, expected: [] },
  ])('resizes $width×$height only downward, by its longer side', async ({ expected, ...size }) => {
    Object.assign(mockImage, size);

    await mediaPicker.compressPhoto('file:///photo.jpg');

    expect(mockContext.resize.mock.calls).toEqual(expected);
  });

  it('converts HEIC to JPEG', async () => {
    await mediaPicker.compressPhoto('file:///photo.heic');

    expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });
});

describe('deleteCachedFile', () => {
  it('deletes a file in the cache', () => {
    const file = new File(Paths.cache, 'copy.jpg');
    file.create();

    mediaPicker.deleteCachedFile(file.uri);

    expect(file.exists).toBe(false);
  });

  it('keeps a file outside the cache', () => {
    const file = new File(Paths.document, 'original.jpg');
    file.create();

    mediaPicker.deleteCachedFile(file.uri);

    expect(file.exists).toBe(true);
  });
});
