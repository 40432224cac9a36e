export const WORLD_EVENTS_MIGRATION = `
-- The live source's answer for one day and language, as a JSON array. It is neither synced nor exported.
CREATE TABLE worldEventCache (
  monthDay TEXT NOT NULL,
  language TEXT NOT NULL,
  records TEXT NOT NULL,
  fetchedAt INTEGER NOT NULL,
  PRIMARY KEY (monthDay, language)
);
`;
