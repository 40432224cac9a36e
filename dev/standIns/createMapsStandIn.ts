import { Asset } from 'expo-asset';

import tileArchive from '@/assets/places/tiles.zip';
import type { Maps } from '@/services/maps/types';

import { getSwitch } from '../switches';

/** The browser has no react-native-maps, so every map is the plain tile view. */
export function createMapsStandIn(): Maps {
  return {
    async readTileArchive() {
      if (getSwitch('storage') === 'full') throw new Error('ENOSPC: no space left on device');
      const response = await fetch(Asset.fromModule(tileArchive).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    NativeMapView: null,
  };
}
