// OWNER: sync
export const SYNC_MIGRATION = 'SELECT 1;';
