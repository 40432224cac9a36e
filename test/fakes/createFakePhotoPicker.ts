// OWNER: editor
import type { PhotoPicker } from '@/services/photoPicker/types';

export function createFakePhotoPicker(): PhotoPicker {
  return {};
}
