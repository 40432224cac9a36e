// OWNER: surfaces
export const CALENDAR_MIGRATION = 'SELECT 1;';
