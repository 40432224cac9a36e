import { useTranslation } from 'react-i18next';

import type { MemorySummary } from '@/types/journal';

/** Returns a function that names a memory: its title, else its note's first line, song or place. */
export function useMemoryTitle(): (
  memory: Pick<MemorySummary, 'title' | 'excerpt' | 'song' | 'place'>,
) => string {
  const { t } = useTranslation('memory');
  return ({ title, excerpt, song, place }) =>
    title || excerpt.trim().split('\n')[0] || song?.title || place?.name || t('untitled');
}
