// OWNER: songs
import type { AudioPlayer } from '@/services/audioPlayer/types';

export function createFakeAudioPlayer(): AudioPlayer {
  return {};
}
