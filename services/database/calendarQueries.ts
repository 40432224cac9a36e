import type { CalendarEvent, DateRange } from '@/types/calendar';
import { buildDate, getYear } from '@/utils/dates';

import type { SqlExecutor } from './types';

/** The events that a routine audit compares, on average. A larger journal takes several audits to cover. */
export const AUDIT_EVENT_COUNT = 2_000;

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

/** Returns the years in which an event starts, in order, and about how many events there are. */
async function getCalendarYears(executor: SqlExecutor): Promise<{ years: number[]; eventCount: number }> {
  const rows = await executor.getAllAsync<{ year: string; count: number }>(
    `SELECT substr(date, 1, 4) AS year, sum(count) AS count
     FROM (SELECT date, personalCount AS count FROM dateCounts WHERE personalCount > 0
           UNION ALL SELECT date, 1 FROM yearlyCalendarEvents)
     GROUP BY year ORDER BY year`,
    [],
  );
  return {
    years: rows.map((row) => Number(row.year)),
    eventCount: rows.reduce((sum, row) => sum + row.count, 0),
  };
}

/** Returns every year that has an event, or, if an audit has finished with `configuration`, the next share of them. */
async function getAuditYears(executor: SqlExecutor, configuration: string): Promise<number[]> {
  const { years, eventCount } = await getCalendarYears(executor);
  const [tracking] = await executor.getAllAsync<{ auditCount: number }>(
    'SELECT auditCount FROM calendarTracking WHERE auditedConfiguration = ?',
    [configuration],
  );
  if (!tracking) return years;
  const shareCount = Math.min(Math.ceil(eventCount / AUDIT_EVENT_COUNT), years.length);
  return years.filter((_, index) => index % shareCount === tracking.auditCount % shareCount);
}

/**
 * Returns the years that an audit compares. `configuration` names all that the events depend on besides the journal.
 * While it stays the same, `calendarChanges` holds every change, so an audit only looks for events changed by hand.
 * Next year shows a yearly event whose first occurrence is gone.
 */
export async function getAuditRanges(
  executor: SqlExecutor,
  configuration: string,
  changedRanges: DateRange[],
  currentYear: number,
): Promise<DateRange[]> {
  const changedYears = changedRanges.map((range) => getYear(range.startDate));
  const years = new Set([
    ...(await getAuditYears(executor, configuration)),
    ...changedYears,
    currentYear,
    currentYear + 1,
  ]);
  return [...years]
    .sort((first, second) => first - second)
    .map((year) => ({ startDate: buildDate(year, '01-01'), endDate: buildDate(year, '12-31') }));
}

export async function recordAudit(executor: SqlExecutor, configuration: string): Promise<void> {
  await executor.runAsync(
    'UPDATE calendarTracking SET auditedConfiguration = ?, auditCount = auditCount + 1',
    [configuration],
  );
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
