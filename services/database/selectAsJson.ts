import type { SqlExecutor, SqlValue } from './types';

/**
 * Returns the text of a JSON array with the SQL expression `item` for each row of `query`, in order. One value crosses
 * the native boundary much faster than thousands of rows.
 */
export async function selectJsonText(
  executor: SqlExecutor,
  item: string,
  query: string,
  parameters: SqlValue[] = [],
): Promise<string> {
  const [row] = await executor.getAllAsync<{ items: string }>(
    `SELECT json_group_array(${item}) AS items FROM (${query})`,
    parameters,
  );
  return row!.items;
}

/** Returns the parsed array of `selectJsonText`. */
export async function selectAsJson<Item>(...selection: Parameters<typeof selectJsonText>): Promise<Item[]> {
  return JSON.parse(await selectJsonText(...selection));
}
