import type { Database } from '@/services/database/types';

import { getSwitch } from '../switches';
import { simulateDelay } from './simulateDelay';

const POLL_INTERVAL_MS = 100;

/**
 * Makes reads slow or failing, or transactions fail on a full disk, as the `storage` switch says.
 * With `pending`, a read resolves only after the switch changes.
 */
export function addStorageFaults(database: Database): Database {
  return {
    ...database,
    async getAllAsync(sql, parameters) {
      while (getSwitch('storage') === 'pending') await simulateDelay(POLL_INTERVAL_MS);
      if (getSwitch('storage') === 'slow') await simulateDelay();
      if (getSwitch('storage') === 'failing') throw new Error('disk I/O error');
      return database.getAllAsync(sql, parameters);
    },
    async runTransaction(task) {
      if (getSwitch('storage') === 'full') throw new Error('database or disk is full');
      return database.runTransaction(task);
    },
  };
}
