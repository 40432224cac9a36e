// OWNER: places
import type { Maps } from './types';

export function createMaps(): Maps {
  return {};
}
