import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';

import { deviceAudioPlayer } from './deviceAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

async function startPlayback() {
  const player = {
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const controller = new AbortController();
  const playback = deviceAudioPlayer.play('https://music.example/preview.m4a', controller.signal);
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  return { player, controller, playback, emitStatus: player.addListener.mock.lastCall[1] };
}

test('releases the player when the sound ends', async () => {
  const { player, playback, emitStatus } = await startPlayback();

  emitStatus({ didJustFinish: true, error: null });
  await playback;

  expect(player.release).toHaveBeenCalled();
});

test('pauses when the signal aborts', async () => {
  const { player, playback, controller } = await startPlayback();

  controller.abort();
  await playback;

  expect(player.pause).toHaveBeenCalled();
});

test('rejects on a playback error', async () => {
  const { playback, emitStatus } = await startPlayback();

  emitStatus({ error: 'Source error' });

  await expect(playback).rejects.toThrow('Source error');
});
