import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { deleteTemporaryCopy } from '@/services/files/deleteTemporaryCopy';
import { getCaptureDate } from '@/utils/exif';

import type { PhotoPicker, SourceImage } from './types';

/** `quality: 1` returns the original bytes, so the photo store's encoding is the only one. */
const IMAGE_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true };

function toSourceImages({ assets }: ImagePickerResult): SourceImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    captureDate: getCaptureDate(exif),
    release: () => deleteTemporaryCopy(uri),
  }));
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickFromLibrary(maxCount) {
      const selection = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: maxCount };
      return toSourceImages(await launchImageLibraryAsync({ ...IMAGE_OPTIONS, ...selection }));
    },
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? toSourceImages(await launchCameraAsync(IMAGE_OPTIONS)) : 'denied';
    },
    async recoverPendingImages() {
      const result = await getPendingResultAsync().catch(() => null);
      return result && 'assets' in result ? toSourceImages(result) : [];
    },
  };
}
