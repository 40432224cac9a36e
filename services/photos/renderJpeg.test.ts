import { ImageManipulator } from 'expo-image-manipulator';

import { renderJpeg } from './renderJpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(decodedSize) {
  let size = decodedSize;
  const context = {
    release: jest.fn(),
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: jest.fn(async () => ({
      ...size,
      release() {},
      saveAsync: async () => ({ uri: 'file:///out.jpg', ...size }),
    })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
  [
    { width: 9000, height: 1 },
    { width: 2048, height: 1 },
  ],
])('encodes %j as %j', async (decodedSize, expectedSize) => {
  mockImage(decodedSize);

  expect(await renderJpeg('file:///in.heic', 2048)).toMatchObject(expectedSize);
});

test('releases the context of an undecodable image', async () => {
  const context = mockImage({});
  context.renderAsync.mockRejectedValue(new Error('Cannot decode'));

  await expect(renderJpeg('file:///in.txt', 2048)).rejects.toThrow('Cannot decode');
  expect(context.release).toHaveBeenCalled();
});
