import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { useServices } from '@/hooks/useServices';
import type { SourceImage } from '@/services/photoPicker/types';
import { importImages } from '@/store/draftWrites';
import { useAppDispatch } from '@/store/hooks';
import type { Draft } from '@/types/drafts';

import type { DraftController } from '../useDraft';

export type PhotoSource = 'library' | 'camera';

export interface PhotoImport {
  /** The number of picked photos that are still being re-encoded. */
  pendingCount: number;
  pickerFailure: 'cameraDenied' | 'cameraFailed' | 'libraryFailed' | null;
  clearPickerFailure(): void;
  addPhotos(source: PhotoSource): Promise<void>;
}

export function usePhotoImport({ getDraft, updateDraft }: DraftController): PhotoImport {
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [pickerFailure, setPickerFailure] = useState<PhotoImport['pickerFailure']>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  /** After the Editor has closed, another one can hold a newer version of the draft. */
  function updateOpenDraft(changes: Partial<Draft>): void {
    if (isMounted.current) updateDraft(changes);
  }

  const countFreeSlots = (): number => Math.max(MAX_PHOTO_COUNT - getDraft().photos.length, 0);

  async function pickImages(source: PhotoSource): Promise<SourceImage[]> {
    setPickerFailure(null);
    try {
      const result = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickFromLibrary(countFreeSlots()));
      if (result !== 'denied') return result;
      setPickerFailure('cameraDenied');
    } catch {
      setPickerFailure(`${source}Failed`);
    }
    return [];
  }

  async function appendImages(images: SourceImage[]): Promise<void> {
    if (images.length === 0) return;
    setPendingCount(Math.min(images.length, countFreeSlots()));
    const omissions = await dispatch(
      importImages(images, countFreeSlots(), (photo) => {
        updateOpenDraft({ photos: [...getDraft().photos, photo] });
        setPendingCount((count) => count - 1);
      }),
    );
    updateOpenDraft({ omissions });
    setPendingCount(0);
  }

  const appendRecoveredImages = useEffectEvent(appendImages);
  useEffect(() => {
    void photoPicker.recoverPendingImages().then((images) => appendRecoveredImages(images));
  }, [photoPicker]);

  return {
    pendingCount,
    pickerFailure,
    clearPickerFailure: () => setPickerFailure(null),
    addPhotos: async (source) => appendImages(await pickImages(source)),
  };
}
