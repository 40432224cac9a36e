// OWNER: songs
import type { MusicCatalog } from '@/services/musicCatalog/types';

export function createMusicCatalogStandIn(): MusicCatalog | null {
  return {};
}
