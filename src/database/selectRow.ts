import type {SqlExecutor, SqlValue} from '../platform/Database';

/** Runs a query that always has a row, such as an aggregate or a singleton table. */
export async function selectRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const [row] = await executor.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row from: ${sql}`);
  }
  return row;
}
