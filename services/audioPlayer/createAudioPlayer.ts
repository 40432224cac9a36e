// OWNER: songs
import type { AudioPlayer } from './types';

export function createAudioPlayer(): AudioPlayer {
  return {};
}
