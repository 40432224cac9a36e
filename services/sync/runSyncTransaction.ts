import type { SqlExecutor } from '@/services/database/types';

import type { SyncContext } from './types';

/** Rejects without running `task` if the job was stopped, so a late response cannot refill an erased journal. */
export function runSyncTransaction<Result>(
  { database, signal }: SyncContext,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction((transaction) => {
    if (signal.aborted) throw new Error('The sync job was aborted');
    return task(transaction);
  });
}
