import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '@/services/types';
import { SETTINGS_KEY } from '@/store/slices/settings/settingsPersistence';
import { PHOTO_DIRECTORY } from '@/utils/photos';

import { seedJournal } from './journals/seedJournal';
import { addStorageFaults } from './standIns/addStorageFaults';
import { createClockStandIn } from './standIns/createClockStandIn';
import { createEntitlementsStandIn } from './standIns/createEntitlementsStandIn';
import { createMusicCatalogStandIn } from './standIns/createMusicCatalogStandIn';
import { createSyncTransportStandIn } from './standIns/createSyncTransportStandIn';
import { createWorldEventsStandIn } from './standIns/createWorldEventsStandIn';
import { getSwitch, setSwitches } from './switches';

/** The services that differ between a development build on a phone and the browser preview. */
export type PlatformServices = Omit<
  Services,
  'entitlements' | 'musicCatalog' | 'worldEvents' | 'syncTransport'
>;

async function deleteJournalData(journalName: string): Promise<void> {
  // deleteDatabaseAsync rejects for a file that does not exist.
  await (await openDatabaseAsync(`${journalName}.db`)).closeAsync();
  await deleteDatabaseAsync(`${journalName}.db`);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${journalName}/`)));
}

async function skipOnboarding({ keyValueStore }: Services): Promise<void> {
  const settings = JSON.parse((await keyValueStore.getItem(SETTINGS_KEY)) ?? '{}');
  await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify({ ...settings, hasCompletedOnboarding: true }));
}

/** Opens the journal of the `journal` switch, seeds it on first use, and hands in the stand-ins. */
export async function loadDevelopmentServices(
  createPlatformServices: (journalName: string) => Promise<PlatformServices>,
): Promise<Services> {
  if (getSwitch('storage') === 'unopenable') throw new Error('file is not a database');

  const journal = getSwitch('journal');
  const journalName = journal === 'large' ? `journal-large-${getSwitch('largeSize')}` : `journal-${journal}`;
  if (getSwitch('isResetPending')) await deleteJournalData(journalName);

  const services: Services = {
    ...(await createPlatformServices(journalName)),
    clock: createClockStandIn(),
    entitlements: createEntitlementsStandIn(),
    musicCatalog: createMusicCatalogStandIn(),
    worldEvents: createWorldEventsStandIn(),
    syncTransport: createSyncTransportStandIn(),
  };

  if (getSwitch('isResetPending')) {
    await services.documents.deleteDirectory(PHOTO_DIRECTORY);
    await setSwitches({ isResetPending: false });
  }
  if (getSwitch('onboarding') === 'skip') await skipOnboarding(services);
  await seedJournal(services, journal);
  return { ...services, database: addStorageFaults(services.database) };
}
