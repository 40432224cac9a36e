import { useTranslation } from 'react-i18next';

import type { MemorySummary } from '@/types/journal';
import { getMemoryTitle } from '@/utils/memoryLabels';

/** Returns a function that names a memory: its title, else its note's first line, song or place. */
export function useMemoryTitle(): (
  memory: Pick<MemorySummary, 'title' | 'excerpt' | 'song' | 'place'>,
) => string {
  const { t } = useTranslation('memory');
  return (memory) => getMemoryTitle(memory, t);
}
