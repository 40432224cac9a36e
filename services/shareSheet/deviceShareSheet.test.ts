import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceShareSheet } from './deviceShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with its media type', async () => {
  await deviceShareSheet.shareFile({
    uri: 'file:///cache/a.zip',
    name: 'a.zip',
    mimeType: 'application/zip',
  });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/a.zip',
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceShareSheet.shareText('A memory');

  expect(share).toHaveBeenCalledWith({ message: 'A memory' });
});
