import { captureRef } from 'react-native-view-shot';

import { createViewCapture } from './createViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/9j/2Q==') }));

test('returns the bytes of a JPEG capture', async () => {
  const view = {};

  const bytes = await createViewCapture().captureJpeg(view);

  expect(captureRef).toHaveBeenCalledWith(view, expect.objectContaining({ format: 'jpg', result: 'base64' }));
  expect([...bytes]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
});
