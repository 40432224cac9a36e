import { categoryTable, memoryTable, placeTable, songTable } from '@/services/database/tables';
import { SETTINGS_KEY } from '@/store/slices/settings/settingsPersistence';
import { createTestServices, type TestServices } from '@/test/fakes/createTestServices';
import type { Settings } from '@/types/settings';

export interface ServiceOptions {
  /** Defaults to 2027-06-14, at noon UTC. */
  today?: string;
  isPremium?: boolean;
  settings?: Partial<Settings>;
  memories?: object[];
  categories?: object[];
  songs?: object[];
  places?: object[];
  /** Replaces some fakes. Passing an earlier result's `services` whole simulates a relaunch. */
  services?: Partial<TestServices>;
}

/** Returns fake services that hold the given journal and settings, with onboarding complete by default. */
export async function prepareServices(options: ServiceOptions = {}): Promise<TestServices> {
  const services = { ...(await createTestServices(options)), ...options.services };
  const storedSettings = JSON.parse((await services.keyValueStore.getItem(SETTINGS_KEY)) ?? '{}');
  const settings = { hasCompletedOnboarding: true, ...storedSettings, ...options.settings };
  await services.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
  await memoryTable.upsert(services.database, options.memories ?? []);
  await categoryTable.upsert(services.database, options.categories ?? []);
  await songTable.upsert(services.database, options.songs ?? []);
  await placeTable.upsert(services.database, options.places ?? []);
  return services;
}
