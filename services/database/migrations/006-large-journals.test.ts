import { buildMemory } from '@/test/factories';
import { openTestConnection } from '@/test/fakes/createTestDatabase';

import { getAuditRanges } from '../calendarQueries';
import { countCategoryMemories } from '../categoryCommands';
import { createDatabase } from '../createDatabase';
import { MIGRATIONS } from '../migrateDatabase';
import { searchMemories } from '../searchQueries';
import { memoryTable } from '../tables';

const NO_FILTERS = { categoryId: null, year: null, hasPhoto: false, hasSong: false, hasPlace: false };

/** Migrates a version 5 database that has one indexed and one stale memory, and tracks a calendar. */
async function openVersion5Database() {
  const connection = await openTestConnection();
  await connection.execAsync(`${MIGRATIONS.slice(0, 5).join('')} PRAGMA user_version = 5`);
  await memoryTable.upsert(connection, [
    buildMemory({ id: 'indexed', date: '2021-01-09', note: 'Snow', categoryId: 'travel' }),
    buildMemory({ id: 'stale', date: '2020-01-09', note: 'More snow' }),
  ]);
  await connection.execAsync(`
    INSERT INTO searchEntries VALUES ('2021-01-09', 'indexed', 'personal', 'travel', 0, 0, 0, 'snow');
    DELETE FROM staleSearchEntries WHERE memoryRowid = 1;
    INSERT INTO calendarTracking VALUES (1)`);
  return createDatabase(connection);
}

test('finds the memories of a version 5 database', async () => {
  const { results } = await searchMemories(await openVersion5Database(), { ...NO_FILTERS, terms: ['snow'] });

  expect(results.map((result) => result.memory.id)).toEqual(['indexed', 'stale']);
});

test('audits every calendar year of a version 5 database', async () => {
  const ranges = await getAuditRanges(await openVersion5Database(), 'configuration', [], 2027);

  expect(ranges.map((range) => range.startDate.slice(0, 4))).toEqual(['2020', '2021', '2027', '2028']);
});

test('counts the categorized memories of a version 5 database', async () => {
  expect(await countCategoryMemories(await openVersion5Database(), 'travel')).toBe(1);
});
