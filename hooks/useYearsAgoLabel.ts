import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/types/dates';
import { getYearsAgo } from '@/utils/anniversaries';

import { useToday } from './useToday';

/** Returns a function that labels a date "Today", "This year" or "5 years ago". */
export function useYearsAgoLabel(): (date: LocalDate) => string {
  const { t } = useTranslation('memory');
  const today = useToday();
  return (date) => {
    if (date === today) return t('today');
    const yearsAgo = getYearsAgo(date, today);
    return yearsAgo > 0 ? t('yearsAgo', { count: yearsAgo }) : t('thisYear');
  };
}
