// OWNER: editor
import type { SharedContent } from '@/services/sharedContent/types';

export function createFakeSharedContent(): SharedContent {
  return {};
}
