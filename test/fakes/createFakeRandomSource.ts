import { randomUUID } from 'node:crypto';

import { createSeededRandom } from '@/dev/journals/createSeededRandom';

export function createFakeRandomSource(seed = 1) {
  return { createId: () => randomUUID(), getFraction: createSeededRandom(seed) };
}
