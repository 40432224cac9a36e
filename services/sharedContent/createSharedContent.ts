// OWNER: editor
import type { SharedContent } from './types';

export function createSharedContent(): SharedContent {
  return {};
}
