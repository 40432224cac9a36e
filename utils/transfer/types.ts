import type { LocalDate, Timestamp } from '@/types/dates';

import type { ArchiveFile } from './archive/zipReader';
import type { ExportedRecords, PortableSettings } from './exportFormat';

export type ForeignFormat = 'dayOne' | 'journey' | 'daylio';
export type JournalFormat = ForeignFormat | 'volvelle';

export type SkipReason =
  | 'futureDate'
  | 'video'
  | 'audio'
  | 'attachment'
  | 'missingPhoto'
  | 'unreadablePhoto'
  | 'unavailablePhoto'
  | 'brokenEntry'
  | 'encryptedEntry'
  | 'unreadableFile'
  | 'deletedMemory';

/** `date` is that of the entry concerned, if known. `source` is a file name, with `#N` for its Nth entry or row. */
export interface SkippedItem {
  reason: SkipReason;
  date?: LocalDate;
  source?: string;
}

/** One entry of another app's journal, as plain text of any length with any number of photos. */
export interface ImportedEntry {
  /** The id of the entry's first memory, equal on every import of the entry. */
  id: string;
  date: LocalDate;
  title: string;
  note: string;
  createdAt: Timestamp;
  place: { name: string; region: string; lat: number; lng: number } | null;
  song: { title: string; artist: string } | null;
  photos: ArchiveFile[];
}

export interface ForeignJournal {
  format: ForeignFormat;
  entries: ImportedEntry[];
  skippedItems: SkippedItem[];
}

export interface VolvelleJournal {
  format: 'volvelle';
  records: ExportedRecords;
  settings: PortableSettings | null;
  photosById: Map<string, ArchiveFile>;
  /** Null unless the export has several parts. */
  partNumber: number | null;
  skippedItems: SkippedItem[];
}

export type ParsedJournal = ForeignJournal | VolvelleJournal;

/** The words, in the user's language, that introduce the closing lines of a note. */
export type DetailLabels = Record<'tags' | 'mood' | 'activities' | 'scales' | 'place', string>;

export interface ParseOptions {
  labels: DetailLabels;
  signal?: AbortSignal;
}

export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

export interface TransferControls {
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}
