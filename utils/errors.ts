/** SQLite's, Android's, iOS's and the browser's wording for a full disk. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

export interface OperationError {
  code: 'storageFull' | 'unknown';
  message: string;
}

export function toOperationError(error: unknown): OperationError {
  const message = error instanceof Error ? error.message : String(error);
  return { code: STORAGE_FULL_PATTERN.test(message) ? 'storageFull' : 'unknown', message };
}
