import { Linking } from 'react-native';

import { deviceLinks } from './deviceLinks';

test('reports the URL of a deep link', () => {
  const listener = jest.fn();
  deviceLinks.subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'volvelle://day/06-14' });

  expect(listener).toHaveBeenCalledWith('volvelle://day/06-14');
});

test('rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(deviceLinks.openUrl('spotify:track:1')).rejects.toThrow('No activity found');
});
