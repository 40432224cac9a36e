import type { Page } from '@playwright/test';

import type { Switches } from '@/dev/switches';
import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setPageVisibility, setSwitches, test } from '@/test/support/preview';

async function openWidgets(page: Page, switches: Partial<Switches> = {}) {
  await openPreview(page, '/settings', { premium: 'yearly', ...switches });
  await page.getByRole('button', { name: 'Widgets' }).click();
  await expect(page.getByText('To add one')).toBeVisible();
}

test('widget help, with Premium and without', async ({ page }) => {
  await openWidgets(page);
  await expect(page.getByText('The keys to Albert Road')).toBeVisible();
  await captureScreenshots(page, 'widgets');

  await setSwitches(page, { premium: 'none' });
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(page.getByText('Unlock with Premium')).toBeVisible();
  await captureScreenshots(page, 'widgets-locked');

  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByText('A memory at a glance')).toBeVisible();
  await captureScreenshots(page, 'paywall-widgets');
});

test('widget help with an empty journal', async ({ page }) => {
  await openWidgets(page, { journal: 'empty' });
  await expect(page.getByText('A blank page')).toBeVisible();
  await captureScreenshots(page, 'widgets-empty');
});

test('widget help when the journal cannot be read', async ({ page }) => {
  await openWidgets(page, { storage: 'failing' });
  await expect(page.getByText('The previews couldn’t be read')).toBeVisible();
  await captureScreenshots(page, 'widgets-error');
});

test('widget help with App lock on', async ({ page }) => {
  await openPreview(page, '/settings', { premium: 'yearly' });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('button', { name: 'Widgets' }).click();
  await expect(page.getByText('Kept private')).toBeVisible();
  await captureScreenshots(page, 'widgets-app-lock');
});
