// OWNER: sync
import type { SyncTransport } from '@/services/syncTransport/types';

export function createFakeSyncTransport(): SyncTransport {
  return {};
}
