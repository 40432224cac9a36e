import { type OperationError, toOperationError } from '@/utils/errors';

export type ImportRefusalReason =
  | 'emptyFile'
  | 'unknownFormat'
  | 'damagedArchive'
  | 'encryptedArchive'
  | 'damagedJson'
  | 'notUtf8'
  | 'missingColumn'
  | 'ambiguousDate'
  | 'unreadableDate'
  | 'tooManyEntries'
  | 'tooLarge'
  | 'newerVersion';

/** The file as a whole cannot be imported. `value` is the file name, column or date at fault. */
export class ImportRefusedError extends Error {
  constructor(
    readonly reason: ImportRefusalReason,
    message: string,
    readonly value = '',
  ) {
    super(message);
  }
}

export class TransferCancelledError extends Error {
  constructor() {
    super('The transfer was cancelled through its AbortSignal');
  }
}

export type Interruption = 'cancelled' | OperationError['code'];

export function getInterruption(error: unknown): Interruption {
  return error instanceof TransferCancelledError ? 'cancelled' : toOperationError(error).code;
}
