import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT, MAX_TITLE_LENGTH } from '@/constants/limits';
import type { LocalDate } from '@/types/dates';
import type { Draft, DraftPhoto } from '@/types/drafts';
import type { MemoryDetails, MemorySummary } from '@/types/journal';

import { getMonthDay } from './dates';
import { getPlaceLabel } from './places';
import { countCodePoints, joinNonBlank } from './text';

const ATTACHMENT_FIELDS = ['song', 'place'] as const;

export type DraftError = 'titleTooLong' | 'noteTooLong' | 'tooManyPhotos' | 'futureDate';

export function createBlankDraft(id: string, date: LocalDate): Draft {
  const attachments = { photos: [], song: null, place: null };
  return {
    id,
    date,
    title: '',
    note: '',
    categoryId: null,
    ...attachments,
    baseVersion: null,
    base: null,
    editedFavouriteIds: [],
    omissions: [],
  };
}

export function createDraftFromMemory(memory: MemoryDetails): Draft {
  const { id, date, title, note, categoryId, photos, songId, song, placeId, place } = memory;
  const fields = { date, title, note, categoryId, photos };
  return {
    id,
    ...fields,
    song,
    place,
    baseVersion: { changeId: memory.changeId, ancestorIds: memory.ancestorIds },
    base: { content: { ...fields, songId, placeId }, song, place },
    editedFavouriteIds: [],
    omissions: [],
  };
}

/** Returns `draft` with `changes`, and records whether they toggle the favourite of its song or place. */
export function applyDraftChanges(draft: Draft, changes: Partial<Draft>): Draft {
  const changedDraft = { ...draft, ...changes };
  const editedFavouriteIds = ATTACHMENT_FIELDS.flatMap((field) => {
    const [previous, current] = [draft[field], changedDraft[field]];
    if (!current || current.id !== previous?.id) return [];
    const isEdited =
      current.favourite !== previous.favourite || draft.editedFavouriteIds.includes(current.id);
    return isEdited ? [current.id] : [];
  });
  return { ...changedDraft, editedFavouriteIds };
}

/** Parses a stored draft. Version 1.0 stored no `editedFavouriteIds`, so any favourite unlike `base` counts as edited. */
export function parseDraft(json: string): Draft {
  const draft: Omit<Draft, 'editedFavouriteIds'> = JSON.parse(json);
  const editedFavouriteIds = ATTACHMENT_FIELDS.flatMap((field) => {
    const [base, current] = [draft.base?.[field], draft[field]];
    return current && (current.id !== base?.id || current.favourite !== base.favourite) ? [current.id] : [];
  });
  return { editedFavouriteIds, ...draft };
}

/** Returns `draft` in the form that memory rows display. */
export function summarizeDraft({
  id,
  date,
  title,
  note,
  categoryId,
  photos,
  song,
  place,
}: Draft): MemorySummary {
  const references = { categoryId, songId: song?.id ?? null, placeId: place?.id ?? null };
  const defaults = {
    sourceEventId: null,
    isMuted: false,
    continuationOfId: null,
    createdAt: 0,
    category: null,
  };
  return {
    id,
    date,
    title,
    excerpt: note,
    kind: 'personal',
    photos,
    song,
    place,
    ...references,
    ...defaults,
  };
}

/** A date and a category alone are not content. */
export function hasContent({ title, note, photos, song, place }: Draft): boolean {
  return title.trim() !== '' || note.trim() !== '' || photos.length > 0 || song !== null || place !== null;
}

function serializeFields({
  date,
  title,
  note,
  categoryId,
  photos,
  song,
  place,
}: Draft | MemoryDetails): string {
  return JSON.stringify([date, title, note, categoryId, photos.map((photo) => photo.id), song, place]);
}

/** Returns whether discarding `draft` would lose anything. `memory` is null for a new memory. */
export function hasUnsavedChanges(draft: Draft, memory: MemoryDetails | null): boolean {
  return memory ? serializeFields(draft) !== serializeFields(memory) : hasContent(draft);
}

/** Returns the first reason why `draft` cannot be saved, or null. */
export function findDraftError(
  draft: Draft,
  memory: MemoryDetails | null,
  today: LocalDate,
): DraftError | null {
  if (countCodePoints(draft.title) > MAX_TITLE_LENGTH) return 'titleTooLong';
  if (countCodePoints(draft.note) > MAX_NOTE_LENGTH) return 'noteTooLong';
  if (draft.photos.length > MAX_PHOTO_COUNT) return 'tooManyPhotos';
  return draft.date > today && draft.date !== memory?.date ? 'futureDate' : null;
}

/** Returns the first of `drafts` that is a new memory and, if `presetDate` is given, has its month-day. */
export function findResumableDraft(drafts: Draft[], presetDate?: LocalDate): Draft | undefined {
  return drafts.find(
    (draft) => !draft.baseVersion && (!presetDate || getMonthDay(draft.date) === getMonthDay(presetDate)),
  );
}

/** Returns the first photo's capture date that differs from the draft's date and is not after `today`. */
export function findSuggestedDate({ date, photos }: Draft, today: LocalDate): LocalDate | undefined {
  return photos
    .map((photo) => photo.captureDate)
    .find((captureDate) => captureDate !== undefined && captureDate !== date && captureDate <= today);
}

export function clearCaptureDates(photos: DraftPhoto[]): DraftPhoto[] {
  return photos.map(({ id, width, height, sha256 }) => ({ id, width, height, sha256 }));
}

/** Appends `source` to `target`. A title, song or place that `target` already has goes into the note as text. */
export function mergeDrafts(target: Draft, source: Draft): Draft {
  const { title, song, place } = source;
  const addition = joinNonBlank(
    [
      target.title !== '' && target.title !== title && title,
      source.note,
      song &&
        target.song &&
        target.song.id !== song.id &&
        joinNonBlank([song.title, song.artist, song.url], ' · '),
      place && target.place && target.place.id !== place.id && getPlaceLabel(place),
    ],
    '\n',
  );
  return {
    ...target,
    title: target.title || title,
    note: joinNonBlank([target.note, addition], '\n\n'),
    categoryId: target.categoryId ?? source.categoryId,
    photos: [...target.photos, ...clearCaptureDates(source.photos)],
    song: target.song ?? song,
    place: target.place ?? place,
    editedFavouriteIds: [...target.editedFavouriteIds, ...source.editedFavouriteIds],
    omissions: [...target.omissions, ...source.omissions],
  };
}
