import { openRawTestConnection } from '@/test/fakes/createTestDatabase';

import { cacheStatements, MAX_CACHED_STATEMENT_COUNT } from './cacheStatements';

const SELECT_VALUE = 'SELECT ? AS value';

async function createExecutor() {
  const connection = await openRawTestConnection();
  const prepare = jest.spyOn(connection, 'prepareAsync');
  return { executor: cacheStatements(connection), prepare };
}

test('prepares a repeated statement once', async () => {
  const { executor, prepare } = await createExecutor();

  await executor.getAllAsync(SELECT_VALUE, [1]);

  expect(await executor.getAllAsync(SELECT_VALUE, [2])).toEqual([{ value: 2 }]);
  expect(prepare).toHaveBeenCalledTimes(1);
});

test('gives concurrent runs of one statement their own rows', async () => {
  const { executor } = await createExecutor();
  await executor.getAllAsync(SELECT_VALUE, [0]);

  const results = await Promise.all([1, 2].map((value) => executor.getAllAsync(SELECT_VALUE, [value])));

  expect(results).toEqual([[{ value: 1 }], [{ value: 2 }]]);
});

test('runs a statement again after it failed', async () => {
  const { executor } = await createExecutor();
  const insertValue = (value) => executor.runAsync('INSERT INTO samples VALUES (?)', [value]);
  await executor.execAsync('CREATE TABLE samples (value NOT NULL)');
  await expect(insertValue(null)).rejects.toThrow('NOT NULL');

  expect(await insertValue(1)).toEqual({ changes: 1 });
});

test('evicts the least recently used statement', async () => {
  const { executor, prepare } = await createExecutor();
  for (let index = 0; index <= MAX_CACHED_STATEMENT_COUNT; index += 1) {
    await executor.getAllAsync(`SELECT ${index}`, []);
  }
  prepare.mockClear();

  await executor.getAllAsync('SELECT 1', []);
  await executor.getAllAsync('SELECT 0', []);

  expect(prepare.mock.calls).toEqual([['SELECT 0']]);
});
