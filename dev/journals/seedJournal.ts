import { Asset } from 'expo-asset';

import type { Services } from '@/services/types';
import type { Photo } from '@/types/journal';
import { getLocalDate } from '@/utils/dates';

import { getSwitch, type Switches } from '../switches';
import { buildSampleMemories } from './buildSampleMemories';
import { generateJournal } from './generateJournal';
import { SAMPLE_PHOTO_ASSETS, type SamplePhotoName } from './samplePhotos';
import { SAMPLE_CATEGORIES, SAMPLE_PLACES, SAMPLE_SONGS } from './sampleRecords';
import { writeJournalRecords } from './writeJournalRecords';

const SEEDED_KEY = 'isSeeded';
const TEN_YEARS_IN_DAYS = 3_653;

async function importSamplePhotos({ photos, random }: Services): Promise<Record<SamplePhotoName, Photo>> {
  const entries = Object.entries(SAMPLE_PHOTO_ASSETS).map(async ([name, assetId]) => {
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return [name, await photos.importPhoto(asset.localUri ?? asset.uri, random.createId())];
  });
  return Object.fromEntries(await Promise.all(entries));
}

/** Fills the `sample` or the `large` journal the first time that it opens. */
export async function seedJournal(services: Services, journal: Switches['journal']): Promise<void> {
  const { clock, database, keyValueStore } = services;
  if (journal === 'empty' || (await keyValueStore.getItem(SEEDED_KEY))) return;

  const today = getLocalDate(clock.now(), clock.getTimeZone());
  const photos = await importSamplePhotos(services);
  const records =
    journal === 'sample'
      ? {
          categories: Object.values(SAMPLE_CATEGORIES),
          songs: Object.values(SAMPLE_SONGS),
          places: Object.values(SAMPLE_PLACES),
          memories: buildSampleMemories(today, photos),
        }
      : generateJournal({
          count: Number(getSwitch('largeSize')),
          dayCount: TEN_YEARS_IN_DAYS,
          today,
          photos: Object.values(photos),
        });
  await writeJournalRecords(database, records);
  await keyValueStore.setItem(SEEDED_KEY, 'true');
}
