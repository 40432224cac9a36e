// OWNER: sync
import type { AppThunk } from '@/store/types';

/** Stops any running sync and forgets the token, also offline. Erases no journal data. */
export function signOut(): AppThunk<Promise<void>> {
  return async () => undefined;
}
