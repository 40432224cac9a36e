import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/types/dates';
import { getYearsAgoLabel } from '@/utils/memoryLabels';

import { useToday } from './useToday';

/** Returns a function that labels a date "Today", "This year" or "5 years ago". */
export function useYearsAgoLabel(): (date: LocalDate) => string {
  const { t } = useTranslation('memory');
  const today = useToday();
  return (date) => getYearsAgoLabel(date, today, t);
}
