import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker, SourceImage } from '@/services/photoPicker/types';
import { getCaptureDate } from '@/utils/exif';

import { getSwitch } from '../switches';

const EXIF_SEARCH_BYTE_COUNT = 128 * 1024;
const EXIF_TIME_PATTERN = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/g;

/** The browser picker reports no EXIF. The earliest time in the file's header stands in for the capture time. */
async function readSourceImage({ uri, file }: { uri: string; file?: Blob }): Promise<SourceImage> {
  const header = (await file?.slice(0, EXIF_SEARCH_BYTE_COUNT).text()) ?? '';
  const [earliestTime] = (header.match(EXIF_TIME_PATTERN) ?? []).sort();
  const captureDate = getCaptureDate({ DateTimeOriginal: earliestTime });
  return { uri, captureDate, release: () => URL.revokeObjectURL(uri) };
}

async function chooseFiles(allowsMultipleSelection: boolean): Promise<SourceImage[]> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection });
  return Promise.all((assets ?? []).map(readSourceImage));
}

/** The browser's file chooser is both the library and the camera. */
export function createPhotoPickerStandIn(): PhotoPicker {
  return {
    pickFromLibrary: () => chooseFiles(true),
    takePhoto: async () => (getSwitch('camera') === 'denied' ? 'denied' : chooseFiles(false)),
    recoverPendingImages: async () => [],
  };
}
