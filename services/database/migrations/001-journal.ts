import { BUILT_IN_CATEGORY_IDS } from '@/constants/builtInCategories';

const SYNC_COLUMNS = `
  updatedAt INTEGER NOT NULL DEFAULT 0,
  deletedAt INTEGER,
  changeId TEXT NOT NULL DEFAULT 'seed',
  ancestorIds TEXT NOT NULL DEFAULT '[]',
  isDirty INTEGER NOT NULL DEFAULT 1`;

/** Seeded rows keep updatedAt = 0, so a fresh install does not overwrite the account's choices. */
export const SEED_CATEGORIES = `
INSERT INTO categories (id, name, colour, builtIn, enabled) VALUES
  ('${BUILT_IN_CATEGORY_IDS.science}', 'Science', '#2F6F8F', 1, 1),
  ('${BUILT_IN_CATEGORY_IDS.art}', 'Art', '#A8501C', 1, 1),
  ('${BUILT_IN_CATEGORY_IDS.music}', 'Music', '#7B4B8A', 1, 1),
  ('${BUILT_IN_CATEGORY_IDS.sports}', 'Sports', '#3F7345', 1, 1),
  ('${BUILT_IN_CATEGORY_IDS.history}', 'History', '#6A5B49', 1, 1);`;

/** Adds the memory `row` to the counts of its date, or subtracts it. */
function updateDateCounts(row: 'old' | 'new', sign: '+' | '-'): string {
  return `
  INSERT INTO dateCounts (date) SELECT ${row}.date WHERE ${row}.deletedAt IS NULL ON CONFLICT DO NOTHING;
  UPDATE dateCounts SET personalCount = personalCount ${sign} (${row}.kind = 'personal'),
                        eventCount = eventCount ${sign} (${row}.kind = 'event'),
                        resurfacingCount = resurfacingCount ${sign} (${row}.kind = 'personal' AND NOT ${row}.isMuted)
  WHERE date = ${row}.date AND ${row}.deletedAt IS NULL;`;
}

const DELETE_EMPTY_DATE_COUNT =
  'DELETE FROM dateCounts WHERE date = old.date AND personalCount + eventCount = 0;';

/** There are no foreign keys: synced records can arrive in any order. */
export const JOURNAL_MIGRATION = `
CREATE TABLE memories (
  id TEXT PRIMARY KEY NOT NULL,
  date TEXT NOT NULL,
  monthDay TEXT GENERATED ALWAYS AS (substr(date, 6)) STORED,
  title TEXT NOT NULL,
  categoryId TEXT,
  kind TEXT NOT NULL,
  sourceEventId TEXT,
  songId TEXT,
  placeId TEXT,
  isMuted INTEGER NOT NULL,
  continuationOfId TEXT,
  createdAt INTEGER NOT NULL,
  photos TEXT NOT NULL,
  retainedUntil INTEGER,
  ${SYNC_COLUMNS},
  -- Last, so that reading the other columns does not follow a long note's overflow pages.
  note TEXT NOT NULL
);
CREATE INDEX memoriesByMonthDay ON memories (monthDay) WHERE deletedAt IS NULL;
CREATE INDEX memoriesByDate ON memories (date, kind, isMuted, deletedAt) WHERE deletedAt IS NULL;
CREATE INDEX memoriesByCategory ON memories (categoryId) WHERE categoryId IS NOT NULL;
CREATE INDEX memoriesBySong ON memories (songId, deletedAt, date) WHERE songId IS NOT NULL;
CREATE INDEX memoriesByPlace ON memories (placeId, deletedAt, date) WHERE placeId IS NOT NULL;
CREATE INDEX memoriesWithPhotos ON memories (photos) WHERE photos != '[]';
CREATE INDEX mutedMemories ON memories (date) WHERE isMuted = 1 AND deletedAt IS NULL;
CREATE INDEX retainedMemories ON memories (retainedUntil) WHERE retainedUntil IS NOT NULL;

-- The dial and reminders read these after every write, so triggers keep them instead of a scan of all memories.
CREATE TABLE dateCounts (
  date TEXT PRIMARY KEY,
  personalCount INTEGER NOT NULL DEFAULT 0,
  eventCount INTEGER NOT NULL DEFAULT 0,
  resurfacingCount INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;
CREATE TRIGGER dateCountsInsert AFTER INSERT ON memories BEGIN ${updateDateCounts('new', '+')} END;
CREATE TRIGGER dateCountsUpdate AFTER UPDATE OF date, kind, isMuted, deletedAt ON memories
BEGIN ${updateDateCounts('old', '-')} ${updateDateCounts('new', '+')} ${DELETE_EMPTY_DATE_COUNT} END;
CREATE TRIGGER dateCountsDelete AFTER DELETE ON memories
BEGIN ${updateDateCounts('old', '-')} ${DELETE_EMPTY_DATE_COUNT} END;

CREATE TABLE categories (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  colour TEXT NOT NULL,
  builtIn INTEGER NOT NULL,
  enabled INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);
${SEED_CATEGORIES}

CREATE TABLE songs (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  artist TEXT NOT NULL,
  artworkUrl TEXT,
  url TEXT,
  favourite INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE places (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  region TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  favourite INTEGER NOT NULL,
  source TEXT NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE conflicts (
  id TEXT PRIMARY KEY NOT NULL,
  memoryId TEXT NOT NULL,
  memory TEXT NOT NULL,
  ${SYNC_COLUMNS}
);
CREATE INDEX conflictsByMemory ON conflicts (memoryId);

-- content is JSON with a top-level photos array, which keeps those files from being removed.
CREATE TABLE drafts (
  id TEXT PRIMARY KEY NOT NULL,
  content TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
);
`;
