// OWNER: songs
import type { MusicCatalog } from './types';

export function createMusicCatalog(): MusicCatalog | null {
  return null;
}
