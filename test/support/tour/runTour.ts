import type { Switches } from '@/dev/switches';

import { openPreview } from '../preview';
import type { ApiServer } from '../sync/startApiServer';
import type { Tour } from './createTour';
import {
  visitAnniversaries,
  visitDay,
  visitEmptyTabs,
  visitFilledTabs,
  visitOnboarding,
  visitSearch,
  writeMemories,
} from './journalStops';
import {
  buyPremium,
  importJournal,
  lapsePremium,
  lockJournal,
  setUpSync,
  visitSettings,
} from './settingsStops';

/** Visits every screen and the main sheets, as a new free user who buys Premium and then lapses. */
export async function runTour(tour: Tour, server: ApiServer, switches: Partial<Switches> = {}) {
  await openPreview(tour.page, '/', { journal: 'empty', onboarding: 'show', ...switches });
  await visitOnboarding(tour);
  await visitEmptyTabs(tour);
  await writeMemories(tour);
  await visitAnniversaries(tour);
  await visitFilledTabs(tour);
  await visitSearch(tour);
  await visitDay(tour);
  await visitSettings(tour);
  await importJournal(tour);
  await buyPremium(tour);
  await setUpSync(tour, server);
  await lockJournal(tour);
  await lapsePremium(tour);
}
