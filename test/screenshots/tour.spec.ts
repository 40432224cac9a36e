import { captureScrolledScreenshots } from '@/test/support/captureScreenshots';
import { test } from '@/test/support/sync/signInSteps';
import { createTour } from '@/test/support/tour/createTour';
import { runTour } from '@/test/support/tour/runTour';

const TOUR_TIMEOUT_MS = 900_000;

const TOURS = [
  { name: 'german', language: 'de', locale: 'de-DE', fontScale: '1' },
  { name: 'spanish', language: 'es', locale: 'es-ES', fontScale: '1' },
  { name: 'french', language: 'fr', locale: 'fr-FR', fontScale: '1' },
  { name: 'large-text', language: 'en', locale: 'en-US', fontScale: '2' },
  { name: 'large-german', language: 'de', locale: 'de-DE', fontScale: '2' },
] as const;

test.describe.configure({ mode: 'parallel' });

for (const { name, language, locale, fontScale } of TOURS) {
  test.describe(`the ${name} tour`, () => {
    test.use({ locale, viewport: { width: 360, height: 640 }, deviceScaleFactor: 1 });

    test('every screen on a small phone, with the longest title', async ({ page, server }) => {
      test.setTimeout(TOUR_TIMEOUT_MS);
      const tour = createTour(page, language, (stopName) =>
        captureScrolledScreenshots(page, `${name}-${stopName}`),
      );

      await runTour(tour, server, { fontScale });
    });
  });
}
