import { useAppSelector } from '@/store/hooks';
import type { LocalDate } from '@/types/dates';

export function useToday(): LocalDate {
  return useAppSelector((state) => state.today.date);
}
