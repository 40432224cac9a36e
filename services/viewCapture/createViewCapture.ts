// OWNER: resurface
import type { ViewCapture } from './types';

export function createViewCapture(): ViewCapture {
  return {};
}
