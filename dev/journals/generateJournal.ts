import { DELETED_RETENTION_DAYS, MAX_NOTE_LENGTH } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import type { LocalDate } from '@/types/dates';
import type { Photo, StoredMemory } from '@/types/journal';
import { parseDate } from '@/utils/dates';

import { createSeededRandom } from './createSeededRandom';
import { createTextGenerator, pickZipfIndex } from './createTextGenerator';
import { generateMemories } from './generateMemories';
import { SAMPLE_CATEGORIES, SAMPLE_PLACES, SAMPLE_SONGS } from './sampleRecords';
import type { JournalRecords } from './writeJournalRecords';

/** A note is a readable opening and then generated text, with 500 characters in all on average. */
const OPENING_LENGTH = 60;
const MEAN_GENERATED_LENGTH = 415;
const MEMORIES_PER_SONG = 20;
const MEMORIES_PER_PLACE = 20;
/** The share of the memories that have each property. */
const SHARES = { category: 0.5, place: 0.4, song: 0.2, muted: 0.01, deleted: 0.01 };
const SCATTER_DEGREES = 20;

interface JournalOptions {
  /** The number of live memories. Recently Deleted holds 1% more. */
  count: number;
  today: LocalDate;
  dayCount: number;
  photos?: Photo[];
}

/** Generates a deterministic journal in which the songs, the places and every list grow with `count`. */
export function generateJournal({ count, today, dayCount, photos }: JournalOptions): JournalRecords {
  const getFraction = createSeededRandom(count);
  const generateText = createTextGenerator(getFraction);
  const pickId = (entities: { id: string }[], share: number): string | null =>
    getFraction() < share ? entities[pickZipfIndex(entities.length, getFraction)]!.id : null;
  const scatterDegrees = (degrees: number): number => degrees + (getFraction() - 0.5) * SCATTER_DEGREES;

  /** Repeats `samples` under new ids. Every second copy is a favourite. */
  function repeatSamples<Entity extends { id: string }>(samples: Record<string, Entity>, length: number) {
    const entities = Object.values(samples);
    return Array.from({ length }, (_, index) => {
      const entity = entities[index % entities.length]!;
      return { ...entity, id: `${entity.id}-${index}`, favourite: index % 2 === 0 };
    });
  }

  const categories = Object.values(SAMPLE_CATEGORIES);
  const songs = repeatSamples(SAMPLE_SONGS, count / MEMORIES_PER_SONG).map((song) => ({
    ...song,
    title: `${song.title} ${generateText(1)}`,
  }));
  const places = repeatSamples(SAMPLE_PLACES, count / MEMORIES_PER_PLACE).map((place) => ({
    ...place,
    lat: scatterDegrees(place.lat),
    lng: scatterDegrees(place.lng),
  }));

  function generateDetailedMemories(memoryCount: number, seed: number): StoredMemory[] {
    const options = { count: memoryCount, today, dayCount, noteLength: OPENING_LENGTH, photos, seed };
    return generateMemories(options).map((memory, index) => {
      // Exponential: most notes are short, and a few are long.
      const generatedLength = -MEAN_GENERATED_LENGTH * Math.log(1 - getFraction());
      return {
        ...memory,
        note: `${memory.note} ${generateText(generatedLength)}`.slice(0, MAX_NOTE_LENGTH),
        categoryId: pickId(categories, SHARES.category),
        songId: pickId(songs, SHARES.song),
        placeId: pickId(places, SHARES.place),
        isMuted: (index + 1) % (1 / SHARES.muted) === 0,
      };
    });
  }

  const deletedAt = parseDate(today).valueOf();
  const deletedMemories = generateDetailedMemories(Math.ceil(count * SHARES.deleted), 2).map((memory) => ({
    ...memory,
    deletedAt,
    retainedUntil: deletedAt + DELETED_RETENTION_DAYS * DAY_MS,
  }));
  return { categories, songs, places, memories: [...generateDetailedMemories(count, 1), ...deletedMemories] };
}
