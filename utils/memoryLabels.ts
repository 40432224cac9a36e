import type { TFunction } from 'i18next';

import type { LocalDate } from '@/types/dates';
import type { MemorySummary } from '@/types/journal';

import { getYearsAgo } from './anniversaries';

/** Returns the memory's title, else its note's first line, song or place. */
export function getMemoryTitle(
  { title, excerpt, song, place }: Pick<MemorySummary, 'title' | 'excerpt' | 'song' | 'place'>,
  t: TFunction<'memory'>,
): string {
  return title || excerpt.trim().split('\n')[0] || song?.title || place?.name || t('untitled');
}

/** Returns "Today", "This year" or "5 years ago". */
export function getYearsAgoLabel(date: LocalDate, today: LocalDate, t: TFunction<'memory'>): string {
  if (date === today) return t('today');
  const yearsAgo = getYearsAgo(date, today);
  return yearsAgo > 0 ? t('yearsAgo', { count: yearsAgo }) : t('thisYear');
}
