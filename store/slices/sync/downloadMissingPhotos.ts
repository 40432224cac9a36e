import type { AppThunk } from '@/store/types';

import { getSyncEngine } from './syncEngineControl';

/** Fetches every photo that is only on the server. Resolves, leaving them missing, if that is not possible. */
export function downloadMissingPhotos(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const engine = await dispatch(getSyncEngine());
    await engine?.downloadAllPhotos();
  };
}
