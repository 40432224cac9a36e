const DELETE_OLD_ENTRY = 'DELETE FROM searchEntries WHERE date = old.date AND memoryId = old.id;';

/** `OR IGNORE` would not work here: the triggering statement's conflict policy overrides it. */
const MARK_NEW_STALE = 'INSERT INTO staleSearchEntries VALUES (new.rowid) ON CONFLICT DO NOTHING;';

/** A memory's entry holds the text of its song and its place, so a change to either invalidates it. */
function createRelationTriggers(table: string, foreignKey: string, textColumns: string[]): string {
  const invalidateEntries = (row: 'old' | 'new'): string => `
  DELETE FROM searchEntries WHERE (date, memoryId) IN (SELECT date, id FROM memories WHERE ${foreignKey} = ${row}.id);
  INSERT INTO staleSearchEntries SELECT rowid FROM memories WHERE ${foreignKey} = ${row}.id ON CONFLICT DO NOTHING;`;
  const hasChanged = [...textColumns, 'deletedAt']
    .map((name) => `old.${name} IS NOT new.${name}`)
    .join(' OR ');
  return `
CREATE TRIGGER ${table}SearchInsert AFTER INSERT ON ${table} BEGIN ${invalidateEntries('new')} END;
CREATE TRIGGER ${table}SearchUpdate AFTER UPDATE ON ${table} WHEN ${hasChanged} BEGIN ${invalidateEntries('new')} END;
CREATE TRIGGER ${table}SearchDelete AFTER DELETE ON ${table} BEGIN ${invalidateEntries('old')} END;`;
}

/** SQLite cannot normalize Unicode, so a write only drops the entry and marks it stale. `searchIndex.ts` rebuilds it. */
export const SEARCH_MIGRATION = `
-- One row per live memory, stored in date order, so that a page of results ends the scan.
CREATE TABLE searchEntries (
  date TEXT NOT NULL,
  memoryId TEXT NOT NULL,
  kind TEXT NOT NULL,
  categoryId TEXT,
  hasPhoto INTEGER NOT NULL,
  hasSong INTEGER NOT NULL,
  hasPlace INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (date, memoryId)
) WITHOUT ROWID;

-- Keyed by rowid, so that a bulk insert only appends here. Empty this table before a VACUUM, which can change rowids.
CREATE TABLE staleSearchEntries (memoryRowid INTEGER PRIMARY KEY);
INSERT INTO staleSearchEntries SELECT rowid FROM memories;

CREATE TRIGGER memoriesSearchInsert AFTER INSERT ON memories BEGIN ${MARK_NEW_STALE} END;
CREATE TRIGGER memoriesSearchUpdate
AFTER UPDATE OF date, kind, title, note, categoryId, songId, placeId, photos, deletedAt ON memories
BEGIN ${DELETE_OLD_ENTRY} ${MARK_NEW_STALE} END;
CREATE TRIGGER memoriesSearchDelete AFTER DELETE ON memories BEGIN ${DELETE_OLD_ENTRY} END;
${createRelationTriggers('songs', 'songId', ['title', 'artist'])}
${createRelationTriggers('places', 'placeId', ['name', 'region'])}
`;
