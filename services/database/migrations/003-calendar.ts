function createChangeTrigger(name: string, timing: string, row: 'old' | 'new'): string {
  return `
CREATE TRIGGER ${name} ${timing} ON memories WHEN EXISTS (SELECT 1 FROM calendarTracking) BEGIN
  INSERT INTO calendarChanges (date) SELECT date FROM calendarEvents WHERE memoryId = ${row}.id;
END;`;
}

const EVENT_UPDATE = 'UPDATE OF title, date, isMuted, deletedAt';

export const CALENDAR_MIGRATION = `
CREATE INDEX worldEventMemories ON memories (kind, isMuted) WHERE kind = 'event' AND deletedAt IS NULL;

-- A world event repeats from the year in which it was added. One of 29 February is put on the 28th, since a yearly
-- rule would skip common years.
CREATE VIEW yearlyCalendarEvents AS
  SELECT id AS memoryId,
         strftime('%Y-', createdAt / 1000, 'unixepoch') || replace(monthDay, '02-29', '02-28') AS date, title
  FROM memories WHERE kind = 'event' AND isMuted = 0 AND deletedAt IS NULL;

-- What the device calendar should hold.
CREATE VIEW calendarEvents AS
  SELECT id AS memoryId, date, title, 0 AS repeatsYearly
  FROM memories WHERE kind = 'personal' AND isMuted = 0 AND deletedAt IS NULL AND continuationOfId IS NULL
  UNION ALL SELECT *, 1 FROM yearlyCalendarEvents;

-- Has a row while the device calendar exists. Without one, a write to memories records no change.
CREATE TABLE calendarTracking (id INTEGER PRIMARY KEY);

-- The dates on which the device calendar may be out of date.
CREATE TABLE calendarChanges (sequence INTEGER PRIMARY KEY, date TEXT);
${createChangeTrigger('calendarAfterInsert', 'AFTER INSERT', 'new')}
${createChangeTrigger('calendarBeforeUpdate', `BEFORE ${EVENT_UPDATE}`, 'old')}
${createChangeTrigger('calendarAfterUpdate', `AFTER ${EVENT_UPDATE}`, 'new')}
${createChangeTrigger('calendarBeforeDelete', 'BEFORE DELETE', 'old')}
`;
