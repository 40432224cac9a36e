// OWNER: sync
import type { SyncTransport } from './types';

export function createSyncTransport(): SyncTransport {
  return {};
}
