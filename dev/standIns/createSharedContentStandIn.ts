// OWNER: editor
import type { SharedContent } from '@/services/sharedContent/types';

export function createSharedContentStandIn(): SharedContent {
  return {};
}
