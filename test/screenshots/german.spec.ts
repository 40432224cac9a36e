import { captureScreenshots } from '@/test/support/captureScreenshots';
import { test } from '@/test/support/sync/signInSteps';
import { createTour } from '@/test/support/tour/createTour';
import { runTour } from '@/test/support/tour/runTour';

const TOUR_TIMEOUT_MS = 900_000;

test.use({ locale: 'de-DE' });

test('every screen in German, with the longest title', async ({ page, server }) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  const tour = createTour(page, 'de', (stopName) => captureScreenshots(page, `german-${stopName}`));

  await runTour(tour, server);
});
