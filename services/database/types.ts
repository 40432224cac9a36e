export type SqlValue = string | number | null;

export interface SqlStatement {
  executeAsync<Row>(parameters: SqlValue[]): Promise<{ changes: number; getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite's API that the app uses. sql.js implements it in tests. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  prepareAsync(sql: string): Promise<SqlStatement>;
}

export interface SqlExecutor {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits if `task` resolves and rolls back if it rejects. `task` must use `transaction`: a call on the
   * database itself waits for the transaction to end.
   */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
