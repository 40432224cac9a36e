import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { deleteDraft, writeDraft } from '@/services/database/draftStorage';
import type { SourceImage } from '@/services/photoPicker/types';
import type { IncomingShare } from '@/services/sharedContent/types';
import type { Draft, DraftPhoto, Omission } from '@/types/drafts';
import type { MemoryDetails } from '@/types/journal';
import { createBlankDraft, hasContent, hasUnsavedChanges } from '@/utils/drafts';
import { toOperationError } from '@/utils/errors';
import { parseSharedText } from '@/utils/sharedText';

import { getWriteContext } from './journalWrites';
import type { AppThunk } from './types';

/** Stores `draft`, or deletes it if it has no unsaved changes. Runs per keystroke, so it dispatches no action. */
export function autosaveDraft(draft: Draft, memory: MemoryDetails | null): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { database, clock }) =>
    database.runTransaction((transaction) =>
      hasUnsavedChanges(draft, memory)
        ? writeDraft(transaction, draft, clock.now())
        : deleteDraft(transaction, draft.id),
    );
}

/** Re-encodes `images` until `maxCount` of them are stored, and returns what was left out. */
export function importImages(
  images: SourceImage[],
  maxCount: number,
  onImported: (photo: DraftPhoto) => void,
): AppThunk<Promise<Omission[]>> {
  return async (_dispatch, _getState, { photos, random }) => {
    const omittedCounts = new Map<Omission['reason'], number>();
    const countOmission = (reason: Omission['reason']): void =>
      void omittedCounts.set(reason, (omittedCounts.get(reason) ?? 0) + 1);
    let importedCount = 0;

    // Sequential, because a decoded photo takes tens of megabytes.
    for (const { uri, captureDate, release } of images) {
      try {
        if (importedCount >= maxCount) {
          countOmission('photoLimit');
        } else {
          onImported({ ...(await photos.importPhoto(uri, random.createId())), captureDate });
          importedCount += 1;
        }
      } catch (error) {
        countOmission(toOperationError(error).code === 'storageFull' ? 'storageFull' : 'unreadablePhoto');
      }
      release();
    }
    return [...omittedCounts].map(([reason, count]) => ({ reason, count }));
  };
}

/** Builds a new draft from `share`, dated today, and stores it if it has content. */
export function importShare(share: IncomingShare): AppThunk<Promise<Draft>> {
  return async (dispatch, _getState, { random }) => {
    const photos: DraftPhoto[] = [];
    const photoOmissions = await dispatch(
      importImages(share.images, MAX_PHOTO_COUNT, (photo) => photos.push(photo)),
    );
    const { omissions: textOmissions, ...textFields } = parseSharedText(share, random.createId);
    const fileOmission: Omission = { reason: 'unsupportedFile', count: share.unsupportedFileCount };
    const draft: Draft = {
      ...createBlankDraft(random.createId(), dispatch(getWriteContext()).today),
      ...textFields,
      photos,
      omissions: [...textOmissions, ...photoOmissions, fileOmission].filter(({ count }) => count > 0),
    };
    if (hasContent(draft)) await dispatch(autosaveDraft(draft, null));
    return draft;
  };
}
