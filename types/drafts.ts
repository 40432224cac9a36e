import type { LocalDate } from './dates';
import type { Memory, MemoryDetails, MemoryInput, Photo } from './journal';

export interface DraftPhoto extends Photo {
  /** The camera's local date, kept until the user accepts or declines it as the memory's date. */
  captureDate?: LocalDate;
}

/** Picked or shared items that did not reach the draft. For `oversizedText`, `count` is the text's length. */
export interface Omission {
  reason: 'photoLimit' | 'unreadablePhoto' | 'storageFull' | 'unsupportedFile' | 'oversizedText';
  count: number;
}

/** What a memory held when the Editor opened it. */
export interface DraftBase extends Pick<MemoryInput, 'song' | 'place'> {
  content: Pick<Memory, 'date' | 'title' | 'note' | 'categoryId' | 'photos' | 'songId' | 'placeId'>;
}

/** Unsaved Editor content, which can exceed a memory's limits. `id` is the id of its memory. */
export interface Draft extends MemoryInput {
  photos: DraftPhoto[];
  /** The content of `baseVersion`, or null for a new memory. */
  base: DraftBase | null;
  /** The ids of the song and place whose `favourite` the user toggled here. Any other follows the journal. */
  editedFavouriteIds: string[];
  /** Shown until the user dismisses them. */
  omissions: Omission[];
}

export interface EditorSession {
  draft: Draft;
  /** The stored memory that `draft` edits, or null for a new memory. */
  memory: MemoryDetails | null;
  /** True if `draft` was read from the drafts table. */
  isDraftStored: boolean;
}
