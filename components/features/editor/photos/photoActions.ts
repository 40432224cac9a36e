import type { IconName } from '@/components/ui/Icon';
import { moveItem } from '@/utils/photoGrid';

export type PhotoAction = 'makeCover' | 'moveEarlier' | 'moveLater' | 'remove';

export const PHOTO_ACTION_ICONS: Record<PhotoAction, IconName> = {
  makeCover: 'star',
  moveEarlier: 'arrow-left',
  moveLater: 'arrow-right',
  remove: 'trash-2',
};

/** Returns the actions that apply to the photo at `index`. */
export function listPhotoActions(index: number, photoCount: number): PhotoAction[] {
  const actions: PhotoAction[] = index > 0 ? ['makeCover', 'moveEarlier'] : [];
  if (index < photoCount - 1) actions.push('moveLater');
  return [...actions, 'remove'];
}

export function applyPhotoAction<Item>(photos: Item[], index: number, action: PhotoAction): Item[] {
  if (action === 'remove') return photos.filter((_, photoIndex) => photoIndex !== index);
  return moveItem(photos, index, { makeCover: 0, moveEarlier: index - 1, moveLater: index + 1 }[action]);
}
