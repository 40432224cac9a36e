import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from './types';

export const deviceAudioPlayer: AudioPlayer = {
  async play(uri, signal) {
    // The user pressed play, so the ring switch does not apply.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (signal.aborted) return;

    const player = createAudioPlayer(uri);
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
          if (error) reject(new Error(`Playback failed: ${error}`));
          else if (didJustFinish) resolve();
        });
        player.play();
      });
    } finally {
      player.pause();
      player.remove();
      player.release();
    }
  },
};
