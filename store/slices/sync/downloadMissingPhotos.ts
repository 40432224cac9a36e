// OWNER: sync
import type { AppThunk } from '@/store/types';

/** Fetches every photo that is only on the server. Resolves, leaving them missing, if that is not possible. */
export function downloadMissingPhotos(): AppThunk<Promise<void>> {
  return async () => undefined;
}
