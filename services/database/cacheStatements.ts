import type { SqlConnection, SqlExecutor, SqlStatement, SqlValue } from './types';

export const MAX_CACHED_STATEMENT_COUNT = 100;
/** A statement keeps its last parameters in memory, so bulk inserts are not cached. */
const MAX_CACHED_PARAMETER_COUNT = 100;

/** Reuses prepared statements. Preparing a write compiles all its triggers, which takes longer than running it. */
export function cacheStatements(connection: SqlConnection): SqlExecutor {
  /** Least recently used first. A running statement is taken out, because it has only one cursor. */
  const idleStatements = new Map<string, SqlStatement>();

  async function takeStatement(sql: string): Promise<SqlStatement> {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement ?? connection.prepareAsync(sql);
  }

  async function releaseStatement(sql: string, statement: SqlStatement, isReusable: boolean): Promise<void> {
    if (!isReusable || idleStatements.has(sql)) return statement.finalizeAsync();
    idleStatements.set(sql, statement);
    if (idleStatements.size <= MAX_CACHED_STATEMENT_COUNT) return;
    const [oldestSql] = idleStatements.keys();
    await (await takeStatement(oldestSql!)).finalizeAsync();
  }

  async function runStatement<Row>(
    sql: string,
    parameters: SqlValue[],
  ): Promise<{ changes: number; rows: Row[] }> {
    const statement = await takeStatement(sql);
    let isReusable = false;
    try {
      const result = await statement.executeAsync<Row>(parameters);
      // Also for a write: a statement that has not returned its last row holds its locks.
      const rows = await result.getAllAsync();
      isReusable = parameters.length <= MAX_CACHED_PARAMETER_COUNT;
      return { changes: result.changes, rows };
    } finally {
      await releaseStatement(sql, statement, isReusable);
    }
  }

  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: async (sql, parameters) => ({ changes: (await runStatement(sql, parameters)).changes }),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (await runStatement<Row>(sql, parameters)).rows,
  };
}
