import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import tileArchive from '@/assets/places/tiles.zip';

import { NativeMapView } from './NativeMapView';
import type { Maps } from './types';

async function readTileArchive(): Promise<Uint8Array> {
  const asset = Asset.fromModule(tileArchive);
  // On Android the local copy is in the cache, which the system can clear while the app runs.
  if (asset.localUri !== null && !new File(asset.localUri).exists) asset.downloaded = false;
  await asset.downloadAsync();
  return new File(asset.localUri!).bytes();
}

export function createMaps(): Maps {
  // On Android, react-native-maps crashes without a Google Maps key.
  const hasNativeMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return { readTileArchive, NativeMapView: hasNativeMap ? NativeMapView : null };
}
