import type { Page } from '@playwright/test';

import { expect, openPreview, test } from '@/test/support/preview';

async function drag(page: Page, [startX, startY]: number[], [endX, endY]: number[]) {
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 8 });
  await page.mouse.up();
}

async function openPhotoViewer(page: Page) {
  await openPreview(page, '/memory/sample-ferry');
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  const viewer = page.getByTestId('photo-viewer');
  await viewer.hover();
  return viewer;
}

test('a swipe that starts on a card changes the day and opens no memory', async ({ page }) => {
  await openPreview(page, '/day/06-14');
  const card = await page.getByText('Mira rode without stabilisers').boundingBox();

  await drag(page, [330, card.y + 10], [80, card.y + 10]);

  await expect(page.getByRole('heading', { name: 'June 15', exact: true })).toBeVisible();
  await expect(page).toHaveURL(/day\/06-15/);
});

test('a double tap zooms the photo', async ({ page }) => {
  const viewer = await openPhotoViewer(page);

  await viewer.dblclick();

  await expect
    .poll(async () => (await viewer.locator('img').first().boundingBox()).width)
    .toBeCloseTo(390 * 2.5, 0);
});

test('a sideways drag shows the next photo', async ({ page }) => {
  const viewer = await openPhotoViewer(page);

  await drag(page, [330, 420], [60, 420]);

  await expect(viewer.getByText('Photo 2 of 2')).toBeVisible();
});

test('a downward drag closes the photo viewer', async ({ page }) => {
  const viewer = await openPhotoViewer(page);

  await drag(page, [200, 400], [200, 700]);

  await expect(viewer).toBeHidden();
});
