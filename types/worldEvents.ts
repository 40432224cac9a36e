import type { MonthDay } from './dates';
import type { BuiltInCategoryKey } from './journal';

export interface WorldEvent {
  /** `MM-DD:year:hash`, the same in every language. */
  id: string;
  monthDay: MonthDay;
  year: number;
  text: string;
  category: BuiltInCategoryKey;
  sourceUrl: string;
  countries: string[];
}
