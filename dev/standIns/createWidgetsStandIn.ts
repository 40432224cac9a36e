import type { Widgets } from '@/services/widgets/types';

/** A browser has no Home Screen. The Widgets screen previews the same tiles. */
export function createWidgetsStandIn(): Widgets {
  return { publishEntries: async () => undefined };
}
