import { MAX_IMPORT_ENTRY_COUNT, MAX_IMPORT_TEXT_BYTES } from '@/constants/transfer';

import type { ArchiveFile } from './archive/zipReader';
import { ImportRefusedError } from './errors';

export function assertTextSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_TEXT_BYTES) {
    throw new ImportRefusedError(
      'tooLarge',
      `The file holds ${byteCount} bytes of text; the limit is ${MAX_IMPORT_TEXT_BYTES}`,
    );
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_IMPORT_ENTRY_COUNT) {
    throw new ImportRefusedError(
      'tooManyEntries',
      `The file holds ${entryCount} entries; the limit is ${MAX_IMPORT_ENTRY_COUNT}`,
    );
  }
}

/** Decodes UTF-8 and drops a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusedError('notUtf8', 'The file is not UTF-8 text; save it again as UTF-8');
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportRefusedError('damagedJson', `The JSON is incomplete or damaged: ${String(error)}`);
  }
}

export async function readJsonFile(file: ArchiveFile): Promise<unknown> {
  const bytes = await file.read().catch((error: unknown) => {
    throw new ImportRefusedError('damagedArchive', `${file.name} in the ZIP is unreadable: ${String(error)}`);
  });
  return parseJson(decodeText(bytes));
}
