import type { SqlExecutor, SqlValue } from './types';

/** `source` follows `FROM`: the tables and their conditions. */
export async function countRows(
  executor: SqlExecutor,
  source: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row] = await executor.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM ${source}`,
    parameters,
  );
  return row!.count;
}
