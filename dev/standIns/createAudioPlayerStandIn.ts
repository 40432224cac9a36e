// OWNER: songs
import type { AudioPlayer } from '@/services/audioPlayer/types';

export function createAudioPlayerStandIn(): AudioPlayer {
  return {};
}
