import type { Services } from '@/services/types';

import type { ApiClient } from './createApiClient';

/** What a sync job needs. After `signal` aborts, the job writes nothing. */
export interface SyncContext extends Pick<Services, 'database' | 'photos' | 'clock' | 'random'> {
  api: ApiClient;
  signal: AbortSignal;
  /** False without Premium: the job only downloads. */
  canUpload: boolean;
}
