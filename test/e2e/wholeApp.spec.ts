import { expect } from '@/test/support/preview';
import { test } from '@/test/support/sync/signInSteps';
import { auditScreen } from '@/test/support/tour/auditScreen';
import { createTour } from '@/test/support/tour/createTour';
import { runTour } from '@/test/support/tour/runTour';

test.use({ viewport: { width: 360, height: 640 } });

test('every screen is accessible, logs no warning and calls no other host', async ({
  page,
  server,
  consoleProblems,
}) => {
  test.slow();
  const tour = createTour(page, 'en', async (stopName) => {
    expect.soft(await auditScreen(page), stopName).toEqual([]);
  });
  const uploadStatuses = [];
  page.on('response', (response) => {
    if (response.request().method() === 'PUT') uploadStatuses.push(response.status());
  });

  await runTour(tour, server);

  expect(uploadStatuses).toEqual([200, 200]);
  expect(consoleProblems).toEqual([]);
});
