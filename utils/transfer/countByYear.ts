import type { LocalDate } from '@/types/dates';
import { getYear } from '@/utils/dates';

export function countByYear(dates: LocalDate[]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const year of dates.map(getYear)) counts.set(year, (counts.get(year) ?? 0) + 1);
  return counts;
}
