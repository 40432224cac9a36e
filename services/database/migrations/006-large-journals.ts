export const LARGE_JOURNALS_MIGRATION = `
-- A WITHOUT ROWID table gives each entry over 1 KB an overflow page, and splits pages when it is filled newest first.
-- With rowids it takes half the space, and indexing only appends. The entries are rebuilt in the background.
DROP TABLE searchEntries;
CREATE TABLE searchEntries (
  date TEXT NOT NULL,
  memoryId TEXT NOT NULL,
  categoryId TEXT,
  hasPhoto INTEGER NOT NULL,
  hasSong INTEGER NOT NULL,
  hasPlace INTEGER NOT NULL,
  text TEXT NOT NULL,
  UNIQUE (date, memoryId)
);
-- A search reads the text only of the entries that pass its filters.
CREATE INDEX searchEntriesByDate ON searchEntries (date, memoryId, categoryId, hasPhoto, hasSong, hasPlace);
INSERT OR IGNORE INTO staleSearchEntries SELECT rowid FROM memories;

-- With deletedAt, counting a category's memories or the journal's photos reads no row.
DROP INDEX memoriesByCategory;
CREATE INDEX memoriesByCategory ON memories (categoryId, deletedAt) WHERE categoryId IS NOT NULL;
DROP INDEX memoriesWithPhotos;
CREATE INDEX memoriesWithPhotos ON memories (photos, deletedAt) WHERE photos != '[]';

-- What the last finished audit of the device calendar assumed, and how many have finished. See getAuditRanges.
ALTER TABLE calendarTracking ADD COLUMN auditedConfiguration TEXT;
ALTER TABLE calendarTracking ADD COLUMN auditCount INTEGER NOT NULL DEFAULT 0;
`;
