import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { photoAwaited, photoReleased } from '@/store/slices/sync/syncSlice';

import { useServices } from './useServices';

/** Returns the URI that displays the photo, or null while its file is missing. A missing photo downloads first. */
export function usePhotoUri(photoId: string): string | null {
  const dispatch = useAppDispatch();
  // A finished download leaves this list, which renders the caller again.
  useAppSelector((state) => state.sync.awaitedPhotoIds.includes(photoId));
  const uri = useServices().photos.getPhotoUri(photoId);
  const isMissing = uri === null;

  useEffect(() => {
    if (!isMissing) return undefined;
    dispatch(photoAwaited(photoId));
    return () => void dispatch(photoReleased(photoId));
  }, [dispatch, isMissing, photoId]);

  return uri;
}
