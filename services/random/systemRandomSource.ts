import { randomUUID } from 'expo-crypto';

import type { RandomSource } from './types';

export const systemRandomSource: RandomSource = { createId: randomUUID, getFraction: Math.random };
