import type { LifecycleState } from '@/services/lifecycle/types';

import { createEmitter } from './createEmitter';

export function createFakeLifecycle() {
  return createEmitter<LifecycleState>();
}
