import type { LocalDate, MonthDay } from '@/types/dates';
import type { DateCount } from '@/types/journal';

import { getAnniversaryMonthDays, getYearsAgo, isAnniversary, isMilestone } from '../anniversaries';
import { buildDate, getMonthDay, getYear, isLocalDate, MONTH_DAYS } from '../dates';

/** iOS keeps an app's 64 earliest pending notifications and drops the rest. */
export const MAX_REMINDER_COUNT = 64;
/** The calendar years searched, so that a sparse journal keeps reminding while the app stays closed. */
const SEARCHED_YEAR_COUNT = 3;

type ResurfacingCount = Pick<DateCount, 'date' | 'resurfacingCount'>;

export interface ReminderDay {
  date: LocalDate;
  /** The age that the reminder names: the oldest milestone, or else the oldest memory. */
  yearsAgo: number;
  memoryCount: number;
}

function groupByMonthDay(dateCounts: readonly ResurfacingCount[]): Map<MonthDay, ResurfacingCount[]> {
  const groups = new Map(MONTH_DAYS.map((monthDay) => [monthDay, [] as ResurfacingCount[]]));
  for (const dateCount of dateCounts) {
    if (dateCount.resurfacingCount > 0) groups.get(getMonthDay(dateCount.date))!.push(dateCount);
  }
  return groups;
}

function buildReminderDay(date: LocalDate, anniversaries: ResurfacingCount[]): ReminderDay {
  const ages = anniversaries.map((anniversary) => getYearsAgo(anniversary.date, date));
  const milestones = ages.filter(isMilestone);
  return {
    date,
    yearsAgo: Math.max(...(milestones.length > 0 ? milestones : ages)),
    memoryCount: anniversaries.reduce((sum, { resurfacingCount }) => sum + resurfacingCount, 0),
  };
}

/** Returns, in order, the first days from `startDate` on which an unmuted personal memory has an anniversary. */
export function getReminderDays(
  dateCounts: readonly ResurfacingCount[],
  startDate: LocalDate,
): ReminderDay[] {
  const groups = groupByMonthDay(dateCounts);
  const startYear = getYear(startDate);
  const reminderDays: ReminderDay[] = [];
  for (let year = startYear; year < startYear + SEARCHED_YEAR_COUNT; year += 1) {
    for (const monthDay of MONTH_DAYS) {
      const date = buildDate(year, monthDay);
      if (date < startDate || !isLocalDate(date)) continue;
      const anniversaries = getAnniversaryMonthDays(monthDay, year)
        .flatMap((listedMonthDay) => groups.get(listedMonthDay)!)
        .filter((dateCount) => isAnniversary(dateCount.date, date));
      if (anniversaries.length > 0) reminderDays.push(buildReminderDay(date, anniversaries));
      if (reminderDays.length === MAX_REMINDER_COUNT) return reminderDays;
    }
  }
  return reminderDays;
}
