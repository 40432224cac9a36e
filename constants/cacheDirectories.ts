/** The directories of the `cache` service that hold journal content. Erasing the journal deletes them all. */
export const JOURNAL_CACHE_DIRECTORIES = {
  postcards: 'postcards',
  playlist: 'playlist',
  importStaging: 'import',
} as const;
