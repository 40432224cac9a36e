import { Asset } from 'expo-asset';

import type { SourceImage } from '@/services/photoPicker/types';
import { createShareQueue, EMPTY_SHARE } from '@/services/sharedContent/createShareQueue';
import type { IncomingShare, SharedContent } from '@/services/sharedContent/types';

import { SAMPLE_PHOTO_ASSETS } from '../journals/samplePhotos';
import { getSwitch, setSwitches, type Switches } from '../switches';

const SAMPLE_TEXT = 'Landed! Meet us at the harbour at seven. Mira has already found the ice cream. ';

function loadSampleImages(imageCount: number): Promise<SourceImage[]> {
  const assetIds = Object.values(SAMPLE_PHOTO_ASSETS);
  return Promise.all(
    Array.from({ length: imageCount }, async (_, index) => {
      const asset = await Asset.fromModule(assetIds[index % assetIds.length]!).downloadAsync();
      return { uri: asset.localUri ?? asset.uri, release: () => undefined };
    }),
  );
}

const SAMPLE_SHARES: Record<Exclude<Switches['share'], 'none'>, () => Promise<Partial<IncomingShare>>> = {
  text: async () => ({ text: SAMPLE_TEXT }),
  link: async () => ({ title: 'Grandma’s plum cake', text: 'https://example.com/recipes/plum-cake' }),
  song: async () => ({ title: 'Slow Harbour', text: 'https://open.spotify.com/track/0SlowHarbour' }),
  images: async () => ({ images: await loadSampleImages(2) }),
  tooManyImages: async () => ({ images: await loadSampleImages(13) }),
  tooLong: async () => ({ text: SAMPLE_TEXT.repeat(135) }),
  unsupported: async () => ({ unsupportedFileCount: 1 }),
};

/** Delivers the share that the `share` switch names and resets the switch. Forwards the shares of `device`. */
export function createSharedContentStandIn(device?: SharedContent): SharedContent {
  const queue = createShareQueue();
  device?.subscribe(queue.enqueue);

  async function simulateShare(): Promise<void> {
    const name = getSwitch('share');
    if (name === 'none') return;
    await setSwitches({ share: 'none' });
    queue.enqueue({ ...EMPTY_SHARE, ...(await SAMPLE_SHARES[name]()) });
  }

  return {
    subscribe(listener) {
      void simulateShare();
      return queue.subscribe(listener);
    },
  };
}
