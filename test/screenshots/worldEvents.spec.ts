import type { Page } from '@playwright/test';

import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('onboarding', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty', onboarding: 'show' });
  for (const step of ['circle', 'memories', 'privacy', 'categories']) {
    await captureScreenshots(page, `onboarding-${step}`);
    await clickButton(page, 'Continue');
    await page.waitForTimeout(1_000);
  }
  await captureScreenshots(page, 'onboarding-region');

  await clickButton(page, 'Country');
  await captureScreenshots(page, 'country-picker');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreenshots(page, 'country-picker-no-match');
});

test('world events on Day, and an added event', async ({ page }) => {
  await openPreview(page, '/day/07-20', { journal: 'empty' });
  await expect(page.getByText('The Viking 1 spacecraft lands on Mars.')).toBeVisible();
  await captureScreenshots(page, 'events-day');

  await page.getByRole('button', { name: 'Add to my calendar' }).nth(1).click();
  await expect(page.getByText('World event', { exact: true })).toBeVisible();
  await captureScreenshots(page, 'events-added');

  await clickButton(page, 'Added');
  await captureScreenshots(page, 'events-memory-detail');

  await openPreview(page, '/', { journal: 'empty', today: '2027-07-20' });
  await expect(page.getByText('58 years ago')).toBeVisible();
  await captureScreenshots(page, 'events-added-wheel');
});

test('world events offline, and with every category off', async ({ page }) => {
  await openPreview(page, '/day/03-10', { journal: 'empty', offline: 'true' });
  await expect(page.getByText('World events need a connection')).toBeVisible();
  await captureScreenshots(page, 'events-offline');

  await openPreview(page, '/settings', { journal: 'empty' });
  await clickButton(page, 'Categories');
  for (const name of ['Science', 'Art', 'Music', 'Sports', 'History'])
    await page.getByRole('switch', { name, exact: true }).click();
  await captureScreenshots(page, 'categories-empty');

  await openPreview(page, '/day/03-10', { journal: 'empty' });
  await expect(page.getByText('Every category is off')).toBeVisible();
  await captureScreenshots(page, 'events-all-off');
});

test('world event settings and categories', async ({ page }) => {
  await openPreview(page, '/settings');
  await clickButton(page, 'World events');
  await captureScreenshots(page, 'events-settings');

  await clickButton(page, 'Choose categories');
  await captureScreenshots(page, 'categories');

  await clickButton(page, 'Delete Travel');
  await expect(page.getByText(/\d+ memories become uncategorised/)).toBeVisible();
  await captureScreenshots(page, 'categories-delete');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'New category');
  await page.getByLabel('Name', { exact: true }).fill('travel');
  await clickButton(page, 'Create category');
  await captureScreenshots(page, 'categories-form');

  await setSwitches(page, { storage: 'full' });
  await page.getByLabel('Name', { exact: true }).fill('Garden');
  await clickButton(page, 'Create category');
  await expect(page.getByText(/out of space/)).toBeVisible();
  await captureScreenshots(page, 'categories-form-failed');
});

test('categories that cannot be read', async ({ page }) => {
  await openPreview(page, '/settings', { journal: 'empty', storage: 'failing' });
  await clickButton(page, 'Categories');
  await expect(page.getByText('Your categories didn’t load')).toBeVisible();
  await captureScreenshots(page, 'categories-error');
});

test.describe('in German', () => {
  test.use({ locale: 'de-FR' });

  test('the longest sentence', async ({ page }) => {
    await openPreview(page, '/day/07-19', { journal: 'empty' });
    await expect(page.getByText(/Schornsteinfeger/)).toBeVisible();
    await captureScreenshots(page, 'events-german');
  });
});
