/** With all of these tables empty, the journal is bound to no account. */
export const SYNC_MIGRATION = `
CREATE TABLE syncState (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  serverUrl TEXT NOT NULL,
  accountId TEXT NOT NULL,
  email TEXT NOT NULL,
  cursor TEXT,
  lastSyncedAt INTEGER
);

-- During the full download after cursor_expired: the clean rows that the server has not sent yet.
CREATE TABLE unconfirmedRecords (type TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (type, id)) WITHOUT ROWID;

CREATE TABLE rejectedChanges (
  type TEXT NOT NULL,
  id TEXT NOT NULL,
  changeId TEXT NOT NULL,
  PRIMARY KEY (type, id)
) WITHOUT ROWID;

-- status is 'queued', 'rejected', or 'uploaded' until the cursor covers the upload.
CREATE TABLE photoUploads (id TEXT PRIMARY KEY NOT NULL, status TEXT NOT NULL DEFAULT 'queued');

-- photo is the JSON of a Photo. A download is deferred while the server does not have the file.
CREATE TABLE photoDownloads (
  id TEXT PRIMARY KEY NOT NULL,
  photo TEXT NOT NULL,
  isDeferred INTEGER NOT NULL DEFAULT 0
);

CREATE INDEX dirtyMemories ON memories (isDirty) WHERE isDirty = 1;
CREATE INDEX dirtyPlaces ON places (isDirty) WHERE isDirty = 1;
CREATE INDEX dirtySongs ON songs (isDirty) WHERE isDirty = 1;
`;
