// OWNER: resurface
import type { ViewCapture } from '@/services/viewCapture/types';

export function createFakeViewCapture(): ViewCapture {
  return {};
}
