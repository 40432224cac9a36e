import { createTestDatabase, openTestConnection } from '@/test/fakes/createTestDatabase';

import { getCategories } from './categoryQueries';
import { createDatabase } from './createDatabase';
import { DatabaseTooNewError, migrateDatabase } from './migrateDatabase';

const DELETE_CATEGORIES = 'DELETE FROM categories';

async function createUnmigratedDatabase() {
  const database = await createTestDatabase();
  await database.execAsync('PRAGMA user_version = 0');
  return database;
}

test('seeds the five built-in categories, enabled', async () => {
  const categories = await getCategories(await createTestDatabase());

  expect(
    categories.filter((category) => category.builtIn && category.enabled).map(({ name }) => name),
  ).toEqual(['Science', 'Art', 'Music', 'Sports', 'History']);
});

test('rolls back a transaction that rejects', async () => {
  const database = await createTestDatabase();

  const result = database.runTransaction(async (transaction) => {
    await transaction.execAsync(DELETE_CATEGORIES);
    throw new Error('task failed');
  });

  await expect(result).rejects.toThrow('task failed');
  expect(await getCategories(database)).toHaveLength(5);
});

test('hides an open transaction from a concurrent read', async () => {
  const database = await createTestDatabase();
  let concurrentRead;

  await database
    .runTransaction(async (transaction) => {
      await transaction.execAsync(DELETE_CATEGORIES);
      concurrentRead = getCategories(database);
      throw new Error('task failed');
    })
    .catch(() => {});

  expect(await concurrentRead).toHaveLength(5);
});

test('applies only the migrations after the stored version', async () => {
  const database = await createUnmigratedDatabase();
  const firstMigration = 'CREATE TABLE samples (value); INSERT INTO samples VALUES (1)';
  await migrateDatabase(database, [firstMigration]);

  await migrateDatabase(database, [firstMigration, 'INSERT INTO samples VALUES (2)']);

  expect(await database.getAllAsync('SELECT value FROM samples', [])).toEqual([{ value: 1 }, { value: 2 }]);
});

test('keeps the data when a migration fails', async () => {
  const database = await createUnmigratedDatabase();

  await expect(migrateDatabase(database, [DELETE_CATEGORIES, 'INVALID SQL'])).rejects.toThrow();

  expect(await getCategories(database)).toHaveLength(5);
});

test('refuses a database that a newer version wrote', async () => {
  const connection = await openTestConnection();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(createDatabase(connection)).rejects.toThrow(DatabaseTooNewError);
});
