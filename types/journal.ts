import type { LocalDate, Timestamp } from './dates';

/** The bytes of a photo never change. `getPhotoLocalUri` gives its file. */
export interface Photo {
  id: string;
  width: number;
  height: number;
  sha256: string;
}

export interface Memory {
  id: string;
  date: LocalDate;
  title: string;
  note: string;
  categoryId: string | null;
  kind: 'personal' | 'event';
  sourceEventId: string | null;
  songId: string | null;
  placeId: string | null;
  isMuted: boolean;
  /** The first part of an imported entry that was too long for one memory. Parts count once for the free limit. */
  continuationOfId: string | null;
  createdAt: Timestamp;
  photos: Photo[];
}

export interface Category {
  id: string;
  name: string;
  colour: string;
  builtIn: boolean;
  enabled: boolean;
}

export type BuiltInCategoryKey = 'science' | 'art' | 'music' | 'sports' | 'history';

export interface Song {
  id: string;
  title: string;
  artist: string;
  artworkUrl: string | null;
  url: string | null;
  favourite: boolean;
}

export interface Place {
  id: string;
  name: string;
  /** The second line of the place, such as its country. Can be empty. */
  region: string;
  lat: number;
  lng: number;
  favourite: boolean;
  source: 'city' | 'custom' | 'current';
}

/** A version of a memory that lost to a concurrent edit. */
export interface Conflict {
  id: string;
  memoryId: string;
  memory: Omit<Memory, 'id'>;
}

export interface VersionHistory {
  /** Random, and new on every local write. */
  changeId: string;
  /** The most recent `changeId` values that this version descends from, oldest first. */
  ancestorIds: string[];
}

export interface SyncFields extends VersionHistory {
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
  /** True until the server acknowledges `changeId`. */
  isDirty: boolean;
}

export type Stored<Entity> = Entity & SyncFields;

export interface StoredMemory extends Stored<Memory> {
  /** Set while the memory is in Recently Deleted. Null for a live memory and for a purged one. */
  retainedUntil: Timestamp | null;
}

/** The live records that a memory refers to. A deleted or missing record reads as null. */
interface MemoryRelations {
  category: Category | null;
  song: Song | null;
  place: Place | null;
}

export type MemoryDetails = StoredMemory & MemoryRelations;

/** A memory for lists and cards: `excerpt` holds the start of the note. */
export type MemorySummary = Omit<Memory, 'note'> & MemoryRelations & { excerpt: string };

/** The number of live memories on one full date. */
export interface DateCount {
  date: LocalDate;
  personalCount: number;
  eventCount: number;
  /** Personal memories that are not muted. */
  resurfacingCount: number;
}

/** A favourite song with the date of its first live memory. */
export interface PlaylistEntry {
  song: Song;
  firstDate: LocalDate;
}

/** What the Editor saves. */
export interface MemoryInput extends Pick<
  Memory,
  'id' | 'date' | 'title' | 'note' | 'categoryId' | 'photos'
> {
  song: Song | null;
  place: Place | null;
  /** The version that the Editor opened, or null for a new memory. */
  baseVersion: VersionHistory | null;
}

export type SaveOutcome = 'saved' | 'unchanged' | 'limitReached';

export type RestoreOutcome = 'restored' | 'notFound' | 'limitReached';
