import { openDatabaseAsync } from 'expo-sqlite';

import { openRawTestConnection } from '@/test/fakes/createTestDatabase';

import { getCategories } from './categoryQueries';
import { openDatabase } from './openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('migrates the file that it opens', async () => {
  openDatabaseAsync.mockResolvedValue(await openRawTestConnection());

  expect(await getCategories(await openDatabase('journal.db'))).toHaveLength(5);
});

test('closes a corrupt file and reports the cause', async () => {
  const connection = {
    execAsync: jest.fn().mockRejectedValue(new Error('file is not a database')),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(connection);

  await expect(openDatabase('journal.db')).rejects.toThrow('file is not a database');
  expect(connection.closeAsync).toHaveBeenCalled();
});
