import type { BuiltInCategoryKey } from '@/types/journal';

/** The ids are the same on every phone, so that sync merges the seeded rows. */
export const BUILT_IN_CATEGORY_IDS: Record<BuiltInCategoryKey, string> = {
  science: '00000000-0000-4000-8000-000000000001',
  art: '00000000-0000-4000-8000-000000000002',
  music: '00000000-0000-4000-8000-000000000003',
  sports: '00000000-0000-4000-8000-000000000004',
  history: '00000000-0000-4000-8000-000000000005',
};

export const BUILT_IN_CATEGORY_KEYS = Object.keys(BUILT_IN_CATEGORY_IDS) as BuiltInCategoryKey[];
