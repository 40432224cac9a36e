// OWNER: songs
import type { MusicCatalog } from '@/services/musicCatalog/types';

export function createFakeMusicCatalog(): MusicCatalog {
  return {};
}
