import { createShareQueue, EMPTY_SHARE } from '@/services/sharedContent/createShareQueue';
import type { IncomingShare } from '@/services/sharedContent/types';

export function createFakeSharedContent() {
  const { enqueue, subscribe } = createShareQueue();
  return { subscribe, sendShare: (fields: Partial<IncomingShare>) => enqueue({ ...EMPTY_SHARE, ...fields }) };
}
