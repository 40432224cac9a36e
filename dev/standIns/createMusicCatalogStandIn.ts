import { Asset } from 'expo-asset';

import { MusicAuthorizationError, type MusicCatalog } from '@/services/musicCatalog/types';
import { normalizeForSearch } from '@/utils/text';

import { SAMPLE_SONGS } from '../journals/sampleRecords';
import { getSwitch } from '../switches';
import previewAssetId from './audio/preview.wav';
import { simulateDelay } from './simulateDelay';

async function simulateRequest(): Promise<void> {
  const mode = getSwitch('music');
  if (mode === 'slow') await simulateDelay();
  if (mode === 'denied') throw new MusicAuthorizationError('The music switch is "denied"');
  if (mode === 'failed' || getSwitch('offline') === 'true')
    throw new Error('The music service is unreachable');
}

/** A catalogue of the sample songs. With `music=none` there is no catalogue, as in a release build. */
export function createMusicCatalogStandIn(): MusicCatalog | null {
  if (getSwitch('music') === 'none') return null;
  return {
    async search(term) {
      await simulateRequest();
      return Object.values(SAMPLE_SONGS).filter(({ title, artist }) =>
        normalizeForSearch(`${title} ${artist}`).includes(normalizeForSearch(term)),
      );
    },
    async previewUrl() {
      await simulateRequest();
      return Asset.fromModule(previewAssetId).uri;
    },
    async createPlaylist(name, songIds) {
      await simulateRequest();
      console.info(`Created the playlist "${name}" with ${songIds.join(', ')}`);
    },
  };
}
