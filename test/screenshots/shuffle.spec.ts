import type { Page } from '@playwright/test';

import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

const getTopCard = (page: Page) => page.getByTestId('shuffle-card').first();

async function dealUntil(page: Page, hasPhoto: boolean) {
  await expect(async () => {
    await page.getByRole('button', { name: 'Shuffle again' }).click();
    await expect(page.getByTestId('shuffle-card')).toHaveCount(1);
    await page.waitForTimeout(600);
    expect(
      await getTopCard(page)
        .getByTestId(/^photo-/)
        .count(),
    ).toBe(hasPhoto ? 1 : 0);
  }).toPass({ intervals: [0] });
}

test('Shuffle', async ({ page }) => {
  await openPreview(page, '/shuffle');
  await dealUntil(page, true);
  await captureScreenshots(page, 'shuffle-photo');

  await dealUntil(page, false);
  await captureScreenshots(page, 'shuffle-text');

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(120, 400, { steps: 8 });
  await page.screenshot({ path: 'screenshots/shuffle-drag.png' });
  await page.mouse.up();
});

test('Shuffle without past memories', async ({ page }) => {
  await openPreview(page, '/shuffle', { journal: 'empty' });
  await expect(page.getByText('No past memories yet')).toBeVisible();
  await captureScreenshots(page, 'shuffle-empty');
});

test('Shuffle while loading and when unreadable', async ({ page }) => {
  await openPreview(page, '/settings');
  await setSwitches(page, { storage: 'pending' });
  await page.getByRole('tab', { name: 'Shuffle' }).click();
  await captureScreenshots(page, 'shuffle-loading');

  await setSwitches(page, { storage: 'available' });
  await getTopCard(page).waitFor();
  await setSwitches(page, { storage: 'failing' });
  await page.getByRole('button', { name: 'Shuffle again' }).click();
  await expect(page.getByText('No card could be drawn')).toBeVisible();
  await captureScreenshots(page, 'shuffle-error');
});
