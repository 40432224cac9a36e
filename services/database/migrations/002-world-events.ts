// OWNER: events
export const WORLD_EVENTS_MIGRATION = 'SELECT 1;';
