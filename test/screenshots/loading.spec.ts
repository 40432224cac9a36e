import type { Page } from '@playwright/test';

import { captureScreenshots } from '@/test/support/captureScreenshots';
import { clickButton } from '@/test/support/editorSteps';
import { expect, openPreview, setPageVisibility, setSwitches, test } from '@/test/support/preview';

async function captureLoadingState(page: Page, name: string) {
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreenshots(page, name);
}

test('the screens behind Settings while they load', async ({ page }) => {
  await openPreview(page, '/settings', { premium: 'yearly', storage: 'pending' });
  for (const [rowName, name] of [
    ['Categories', 'categories-loading'],
    ['Muted memories', 'muted-memories-loading'],
    ['Recently Deleted', 'recently-deleted-loading'],
    ['Export', 'export-loading'],
  ]) {
    await clickButton(page, rowName);
    await captureLoadingState(page, name);
    await clickButton(page, 'Back');
  }
});

test('Memory detail while it loads', async ({ page }) => {
  await openPreview(page, '/memory/sample-ferry', { storage: 'pending' });
  await captureLoadingState(page, 'memory-loading');
});

test('the Editor while it loads', async ({ page }) => {
  await openPreview(page, '/', { storage: 'pending' });
  await clickButton(page, 'Add a memory');
  await captureLoadingState(page, 'editor-loading');
});

test('today’s sequence while it loads', async ({ page }) => {
  await openPreview(page);
  const card = page.getByTestId('preview-card');
  await expect(card).toContainText('10 years ago');
  // The sequence shares the card's cached query. Another year has another cache key.
  await setPageVisibility(page, 'hidden');
  await setSwitches(page, { today: '2028-06-14', storage: 'pending' });
  await setPageVisibility(page, 'visible');
  await card.getByText('11 years ago').click();
  await captureLoadingState(page, 'today-loading');
});
