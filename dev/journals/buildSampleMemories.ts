import type { LocalDate } from '@/types/dates';
import type { Photo, StoredMemory } from '@/types/journal';
import { getObservedMonthDay } from '@/utils/anniversaries';
import { buildDate, getMonthDay, getYear } from '@/utils/dates';

import { buildStoredMemory } from './buildMemory';
import sampleEntries from './sampleEntries.json';
import type { SamplePhotoName } from './samplePhotos';
import { SAMPLE_CATEGORIES, SAMPLE_PLACES, SAMPLE_SONGS } from './sampleRecords';

interface SampleEntry {
  /** Gives the memory the id `sample-<key>`, which links and browser tests can open. */
  key?: string;
  /** A fixed date. Without it the date is `monthDay` (by default today's), `yearsAgo` years back. */
  date?: LocalDate;
  yearsAgo: number;
  monthDay?: string;
  title: string;
  note: string;
  category?: keyof typeof SAMPLE_CATEGORIES;
  song?: keyof typeof SAMPLE_SONGS;
  place?: keyof typeof SAMPLE_PLACES;
  photos?: SamplePhotoName[];
}

function getEntryDate(entry: SampleEntry, today: LocalDate): LocalDate {
  const year = getYear(today) - entry.yearsAgo;
  return entry.date ?? buildDate(year, getObservedMonthDay(entry.monthDay ?? getMonthDay(today), year));
}

/** Returns the sample entries dated before `today`, at most one per date, as a free user would have. */
export function buildSampleMemories(
  today: LocalDate,
  photos: Record<SamplePhotoName, Photo>,
): StoredMemory[] {
  const memoriesByDate = new Map<LocalDate, StoredMemory>();
  (sampleEntries as SampleEntry[]).forEach((entry, index) => {
    const date = getEntryDate(entry, today);
    if (date >= today || memoriesByDate.has(date)) return;
    memoriesByDate.set(
      date,
      buildStoredMemory({
        id: `sample-${entry.key ?? index}`,
        date,
        title: entry.title,
        note: entry.note,
        categoryId: entry.category ? SAMPLE_CATEGORIES[entry.category].id : null,
        songId: entry.song ? SAMPLE_SONGS[entry.song].id : null,
        placeId: entry.place ? SAMPLE_PLACES[entry.place].id : null,
        photos: (entry.photos ?? []).map((name) => photos[name]),
      }),
    );
  });
  return [...memoriesByDate.values()];
}
