import {createTaskQueue} from '../domain/createTaskQueue';
import type {SqlExecutor} from '../platform/Database';

/** `execute` is for reads; every write goes through `runTransaction`. */
export interface AppDatabase extends SqlExecutor {
  /**
   * Commits `work`, or rolls it back if it throws, and notifies subscribers once after a commit.
   * `work` must use only `transaction`: awaiting this object inside it deadlocks.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void;
}

/** Serializes access to `connection`, so that no read joins an open transaction. */
export function createAppDatabase(connection: SqlExecutor): AppDatabase {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();

  async function commitWork<Result>(work: (transaction: SqlExecutor) => Promise<Result>) {
    await connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await work(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk; ROLLBACK then fails and must not hide `error`.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: (sql, parameters) => enqueueTask(() => connection.execute(sql, parameters)),
    async runTransaction(work) {
      const result = await enqueueTask(() => commitWork(work));
      listeners.forEach(listener => listener());
      return result;
    },
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
