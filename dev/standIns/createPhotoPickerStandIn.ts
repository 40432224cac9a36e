// OWNER: editor
import type { PhotoPicker } from '@/services/photoPicker/types';

export function createPhotoPickerStandIn(): PhotoPicker {
  return {};
}
