import type { CalendarEvent, DateRange } from '@/types/calendar';
import { buildDate, getYear } from '@/utils/dates';

import type { SqlExecutor } from './types';

export async function startCalendarTracking(executor: SqlExecutor): Promise<void> {
  await executor.runAsync('INSERT OR IGNORE INTO calendarTracking (id) VALUES (1)', []);
}

export function stopCalendarTracking(executor: SqlExecutor): Promise<void> {
  return executor.execAsync('DELETE FROM calendarTracking; DELETE FROM calendarChanges;');
}

/** Returns one range for each year that has changed dates, in order, and the last change that they include. */
export async function getCalendarChanges(
  executor: SqlExecutor,
): Promise<{ ranges: DateRange[]; lastSequence: number }> {
  const rows = await executor.getAllAsync<DateRange & { sequence: number }>(
    `SELECT min(date) AS startDate, max(date) AS endDate, max(sequence) AS sequence
     FROM calendarChanges WHERE date IS NOT NULL GROUP BY substr(date, 1, 4) ORDER BY startDate`,
    [],
  );
  return { ranges: rows, lastSequence: Math.max(0, ...rows.map((row) => row.sequence)) };
}

export async function deleteCalendarChanges(executor: SqlExecutor, lastSequence: number): Promise<void> {
  await executor.runAsync('DELETE FROM calendarChanges WHERE sequence <= ?', [lastSequence]);
}

/** Returns the years in which an event starts. */
async function getCalendarYears(executor: SqlExecutor): Promise<number[]> {
  const rows = await executor.getAllAsync<{ year: string }>(
    `SELECT substr(date, 1, 4) AS year
     FROM (SELECT DISTINCT date FROM memories WHERE kind = 'personal' AND deletedAt IS NULL)
     UNION SELECT substr(date, 1, 4) FROM yearlyCalendarEvents`,
    [],
  );
  return rows.map((row) => Number(row.year));
}

/** Returns every year that can hold an event. Next year shows a yearly event whose first occurrence is gone. */
export async function getAuditRanges(
  executor: SqlExecutor,
  changedRanges: DateRange[],
  currentYear: number,
): Promise<DateRange[]> {
  const changedYears = changedRanges.map((range) => getYear(range.startDate));
  const years = new Set([
    ...(await getCalendarYears(executor)),
    ...changedYears,
    currentYear,
    currentYear + 1,
  ]);
  return [...years]
    .sort((first, second) => first - second)
    .map((year) => ({ startDate: buildDate(year, '01-01'), endDate: buildDate(year, '12-31') }));
}

/** Returns the events that start in `range`. An untitled memory's event has an empty title. */
export async function getCalendarEvents(executor: SqlExecutor, range: DateRange): Promise<CalendarEvent[]> {
  const rows = await executor.getAllAsync<Omit<CalendarEvent, 'repeatsYearly'> & { repeatsYearly: number }>(
    'SELECT * FROM calendarEvents WHERE date BETWEEN ? AND ?',
    [range.startDate, range.endDate],
  );
  return rows.map((row) => ({ ...row, repeatsYearly: row.repeatsYearly === 1 }));
}

export async function getYearlyMemoryIds(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.getAllAsync<{ memoryId: string }>(
    'SELECT memoryId FROM yearlyCalendarEvents',
    [],
  );
  return new Set(rows.map((row) => row.memoryId));
}
