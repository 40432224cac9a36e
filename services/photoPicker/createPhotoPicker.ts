// OWNER: editor
import type { PhotoPicker } from './types';

export function createPhotoPicker(): PhotoPicker {
  return {};
}
