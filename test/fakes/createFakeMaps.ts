// OWNER: places
import type { Maps } from '@/services/maps/types';

export function createFakeMaps(): Maps {
  return {};
}
