// OWNER: surfaces
import type { Widgets } from './types';

export function createWidgets(): Widgets {
  return {};
}
