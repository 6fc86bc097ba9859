import type {SqlExecutor} from '../platform/Database';
import {selectRow} from './selectRow';

/** SQL for a random 128-bit id. SQLite supplies it because Hermes has no `crypto.getRandomValues`. */
export const RANDOM_ID_SQL = 'lower(hex(randomblob(16)))';

export async function generateId(executor: SqlExecutor): Promise<string> {
  const row = await selectRow<{id: string}>(executor, `SELECT ${RANDOM_ID_SQL} AS id`);
  return row.id;
}
