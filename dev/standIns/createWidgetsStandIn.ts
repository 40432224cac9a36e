// OWNER: surfaces
import type { Widgets } from '@/services/widgets/types';

export function createWidgetsStandIn(): Widgets {
  return {};
}
