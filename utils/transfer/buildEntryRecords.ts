import { MAX_TITLE_LENGTH } from '@/constants/limits';
import type { Memory, Photo, Place, Song, SyncFields } from '@/types/journal';
import { buildManualSong } from '@/utils/songs';
import { truncateText } from '@/utils/text';

import { deriveImportId } from './parsers/entryCollector';
import { splitEntry } from './splitEntry';
import type { ImportedEntry } from './types';

/** About 110 metres: entries written at one named place share a pin. */
const COORDINATE_DIGITS = 3;

export interface EntryRecords {
  memories: (Memory & Pick<SyncFields, 'changeId'>)[];
  place: Place | null;
  song: Song | null;
}

/** Converts `entry`, whose readable photos are stored as `photos`, to one memory or several parts. */
export function buildEntryRecords(entry: ImportedEntry, photos: Photo[]): EntryRecords {
  const place = entry.place && buildPlace(entry.place);
  const song = entry.song && buildManualSong({ ...entry.song, link: '' });
  const parts = splitEntry(entry.note, photos);
  const memories = parts.map((part, index): Memory => {
    const firstPart: Memory = {
      ...part,
      id: entry.id,
      date: entry.date,
      title: entry.title,
      categoryId: null,
      kind: 'personal',
      sourceEventId: null,
      songId: song?.id ?? null,
      placeId: place?.id ?? null,
      isMuted: false,
      continuationOfId: null,
      createdAt: entry.createdAt,
    };
    if (index === 0) return firstPart;
    const position = ` (${index + 1}/${parts.length})`;
    return {
      ...firstPart,
      id: deriveImportId(`part:${entry.id}:${index}`),
      title: (truncateText(entry.title, MAX_TITLE_LENGTH - position.length) + position).trim(),
      songId: null,
      placeId: null,
      continuationOfId: entry.id,
      // Day lists the memories of a date by createdAt.
      createdAt: entry.createdAt + index,
    };
  });
  return {
    memories: memories.map((memory) => ({ ...memory, changeId: deriveChangeId(memory, entry) })),
    place,
    song,
  };
}

/**
 * Phones that import the same entry write the same version, so sync finds no conflict between their imports or with
 * an edit of either. It omits what differs between phones: each encodes the photos under ids of its own, and
 * `createdAt` can depend on the time zone.
 */
function deriveChangeId(memory: Memory, entry: ImportedEntry): string {
  const { id, date, title, note, songId, placeId, photos } = memory;
  const sourceSizes = entry.photos.map(({ size }) => size);
  const content = [id, date, title, note, songId, placeId, photos.length, sourceSizes];
  return deriveImportId(`version:${JSON.stringify(content)}`);
}

function buildPlace(place: NonNullable<ImportedEntry['place']>): Place {
  const key = `place:${place.name}:${place.lat.toFixed(COORDINATE_DIGITS)}:${place.lng.toFixed(COORDINATE_DIGITS)}`;
  return { ...place, id: deriveImportId(key), favourite: false, source: 'custom' };
}
