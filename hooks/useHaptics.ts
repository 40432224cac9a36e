import { use } from 'react';

import type { Haptics } from '@/services/haptics/types';

import { ServicesContext } from './useServices';

const SILENT_HAPTICS: Haptics = { play: () => undefined };

/** Also works on the start-up error screen, which renders without services. */
export function useHaptics(): Haptics {
  return use(ServicesContext)?.haptics ?? SILENT_HAPTICS;
}
