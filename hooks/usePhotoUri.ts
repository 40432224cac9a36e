// OWNER: sync
import { useServices } from './useServices';

/** Returns the URI that displays the photo, or null while its file is not on this phone. */
export function usePhotoUri(photoId: string): string | null {
  return useServices().photos.getPhotoUri(photoId);
}
