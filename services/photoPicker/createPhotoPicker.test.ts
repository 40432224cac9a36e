import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createPhotoPicker } from './createPhotoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/a.jpg', exif: { DateTimeOriginal: '2019:08:03 23:59:00' } }],
};

beforeEach(() => jest.resetAllMocks());

test('returns library photos with their capture date', async () => {
  launchImageLibraryAsync.mockResolvedValue(RESULT);

  const images = await createPhotoPicker().pickFromLibrary(4);

  expect(images).toMatchObject([{ uri: 'file:///cache/a.jpg', captureDate: '2019-08-03' }]);
});

test('asks the library for at most maxCount images, with EXIF', async () => {
  launchImageLibraryAsync.mockResolvedValue(RESULT);

  await createPhotoPicker().pickFromLibrary(4);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], selectionLimit: 4, exif: true }),
  );
});

test('returns no images when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoPicker().pickFromLibrary(4)).toEqual([]);
});

test('returns the camera’s photo when the permission is granted', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(RESULT);

  expect(await createPhotoPicker().takePhoto()).toHaveLength(1);
});

test('does not open the camera when the permission is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createPhotoPicker().takePhoto()).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['a result', RESULT, 1],
  ['an error', { code: 'ERR_FAILED_TO_READ', message: 'Failed to read the file' }, 0],
  ['nothing', null, 0],
])('recovers the images when %s is pending', async (_name, pendingResult, expectedCount) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await createPhotoPicker().recoverPendingImages()).toHaveLength(expectedCount);
});
