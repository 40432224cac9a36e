import { Asset } from 'expo-asset';

import { categoryTable, memoryTable, placeTable, songTable } from '@/services/database/tables';
import type { Services } from '@/services/types';
import type { Photo } from '@/types/journal';
import { getLocalDate } from '@/utils/dates';

import { getSwitch, type Switches } from '../switches';
import { buildSyncFields } from './buildMemory';
import { buildSampleMemories } from './buildSampleMemories';
import { generateMemories } from './generateMemories';
import { SAMPLE_PHOTO_ASSETS, type SamplePhotoName } from './samplePhotos';
import { SAMPLE_CATEGORIES, SAMPLE_PLACES, SAMPLE_SONGS } from './sampleRecords';

const SEEDED_KEY = 'isSeeded';
const TEN_YEARS_IN_DAYS = 3_653;

async function importSamplePhotos({ photos, random }: Services): Promise<Record<SamplePhotoName, Photo>> {
  const entries = Object.entries(SAMPLE_PHOTO_ASSETS).map(async ([name, assetId]) => {
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return [name, await photos.importPhoto(asset.localUri ?? asset.uri, random.createId())];
  });
  return Object.fromEntries(await Promise.all(entries));
}

function addSyncFields<Entity extends { id: string }>(entities: Record<string, Entity>) {
  return Object.values(entities).map((entity) => ({ ...entity, ...buildSyncFields(entity.id) }));
}

/** Fills the `sample` or the `large` journal the first time that it opens. */
export async function seedJournal(services: Services, journal: Switches['journal']): Promise<void> {
  const { clock, database, keyValueStore } = services;
  if (journal === 'empty' || (await keyValueStore.getItem(SEEDED_KEY))) return;

  const today = getLocalDate(clock.now(), clock.getTimeZone());
  const photos = await importSamplePhotos(services);
  const memories =
    journal === 'sample'
      ? buildSampleMemories(today, photos)
      : generateMemories({
          count: Number(getSwitch('largeSize')),
          dayCount: TEN_YEARS_IN_DAYS,
          today,
          noteLength: 200,
          photos: Object.values(photos),
        });

  await database.runTransaction(async (transaction) => {
    await categoryTable.upsert(transaction, addSyncFields(SAMPLE_CATEGORIES));
    await songTable.upsert(transaction, addSyncFields(SAMPLE_SONGS));
    await placeTable.upsert(transaction, addSyncFields(SAMPLE_PLACES));
    await memoryTable.upsert(transaction, memories);
  });
  await keyValueStore.setItem(SEEDED_KEY, 'true');
}
