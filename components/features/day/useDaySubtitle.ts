import { useTranslation } from 'react-i18next';

import type { MemorySummary } from '@/types/journal';
import { getYear } from '@/utils/dates';

/** Returns "4 memories across 9 years". The span covers personal memories only: a world event may be centuries old. */
export function useDaySubtitle(memories: MemorySummary[]): string | undefined {
  const { t } = useTranslation('day');
  if (memories.length === 0) return undefined;

  const years = memories.filter((memory) => memory.kind === 'personal').map((memory) => getYear(memory.date));
  const yearCount = Math.max(...years) - Math.min(...years) + 1;
  return yearCount > 1
    ? t('memoriesAcrossYears', { memoryCount: memories.length, yearCount })
    : t('memoryCount', { count: memories.length });
}
