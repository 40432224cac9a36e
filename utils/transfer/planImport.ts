import type { LocalDate } from '@/types/dates';
import type { Memory, SyncFields } from '@/types/journal';

import type { Exported } from './exportFormat';
import type { ForeignJournal, ImportedEntry, SkippedItem, VolvelleJournal } from './types';

/** How many characters of text a photo outweighs when the free limit admits one entry of a date. */
const PHOTO_CONTENT_WEIGHT = 500;

export type StoredVersion = Pick<SyncFields, 'updatedAt' | 'deletedAt'>;

/** What the phone holds already. */
export interface JournalState {
  /** Deleted memories included. */
  versionsById: Map<string, StoredVersion>;
  /** Dates with a live personal memory. */
  occupiedDates: Set<LocalDate>;
  today: LocalDate;
  hasUnlimitedMemories: boolean;
}

/** What an import is going to add, or has added. */
export interface ImportSummary {
  /** One date for each entry. */
  entryDates: LocalDate[];
  photoCount: number;
  existingCount: number;
  /** Entries that the free limit holds back. */
  premiumOnlyCount: number;
  skippedItems: SkippedItem[];
}

export interface ImportPlan<Entry> {
  entries: Entry[];
  summary: ImportSummary;
}

export function isNewerThanStored(
  record: Pick<SyncFields, 'updatedAt'>,
  stored: StoredVersion | undefined,
): boolean {
  return !stored || record.updatedAt > stored.updatedAt;
}

/** An entry that was imported before is never written again, so that edits and deletions stand. */
export function planForeignImport(journal: ForeignJournal, state: JournalState): ImportPlan<ImportedEntry> {
  const { newEntries, existingCount, skippedItems } = separateStoredEntries(
    journal.entries,
    state,
    (_, stored) => !stored,
  );
  const pastEntries = newEntries.filter(({ date }) => date <= state.today);
  const futureItems = newEntries
    .filter(({ date }) => date > state.today)
    .map(({ date }): SkippedItem => ({ reason: 'futureDate', date }));
  const entries = state.hasUnlimitedMemories ? pastEntries : applyFreeLimit(pastEntries, state.occupiedDates);
  return {
    entries,
    summary: {
      entryDates: entries.map(({ date }) => date),
      photoCount: entries.reduce((sum, { photos }) => sum + photos.length, 0),
      existingCount,
      premiumOnlyCount: pastEntries.length - entries.length,
      skippedItems: [...futureItems, ...skippedItems, ...journal.skippedItems],
    },
  };
}

/** These memories already exist, so neither the free limit nor today's date holds one back. */
export function planRestore(journal: VolvelleJournal, state: JournalState): ImportPlan<Exported<Memory>> {
  const { newEntries, existingCount, skippedItems } = separateStoredEntries(
    journal.records.memories,
    state,
    isNewerThanStored,
  );
  return {
    entries: newEntries,
    summary: {
      entryDates: newEntries.map(({ date }) => date),
      photoCount: newEntries.flatMap(({ photos }) => photos).filter(({ id }) => journal.photosById.has(id))
        .length,
      existingCount,
      premiumOnlyCount: 0,
      skippedItems: [...skippedItems, ...journal.skippedItems],
    },
  };
}

function separateStoredEntries<Entry extends { id: string; date: LocalDate }>(
  entries: Entry[],
  { versionsById }: JournalState,
  isNew: (entry: Entry, stored: StoredVersion | undefined) => boolean,
): { newEntries: Entry[]; existingCount: number; skippedItems: SkippedItem[] } {
  const newEntries: Entry[] = [];
  const skippedItems: SkippedItem[] = [];
  for (const entry of entries) {
    const stored = versionsById.get(entry.id);
    if (isNew(entry, stored)) newEntries.push(entry);
    else if (stored?.deletedAt !== null) skippedItems.push({ reason: 'deletedMemory', date: entry.date });
  }
  return {
    newEntries,
    skippedItems,
    existingCount: entries.length - newEntries.length - skippedItems.length,
  };
}

function measureContent({ title, note, photos }: ImportedEntry): number {
  return title.length + note.length + photos.length * PHOTO_CONTENT_WEIGHT;
}

function applyFreeLimit(entries: ImportedEntry[], occupiedDates: Set<LocalDate>): ImportedEntry[] {
  const fullestByDate = new Map<LocalDate, ImportedEntry>();
  for (const entry of entries) {
    if (occupiedDates.has(entry.date)) continue;
    const fullest = fullestByDate.get(entry.date);
    if (!fullest || measureContent(entry) > measureContent(fullest)) fullestByDate.set(entry.date, entry);
  }
  return [...fullestByDate.values()];
}
