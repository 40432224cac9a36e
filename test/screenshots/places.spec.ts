import type { Page } from '@playwright/test';

import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Shows `map` in both colour schemes once, so that no capture falls inside an unpacking. */
async function unpackBothSchemes(page: Page, map = page.getByTestId('map-screen')) {
  const tile = map.locator('img[src^="blob:"]').last();
  const lightSource = await tile.getAttribute('src');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(tile).not.toHaveAttribute('src', lightSource, { timeout: 60_000 });
  await page.emulateMedia({ colorScheme: 'light' });
}

test('the Map, a place and the list of places', async ({ page }) => {
  await openPreview(page, '/map');
  await unpackBothSchemes(page);
  await captureScreenshots(page, 'map');

  await getButton(page, /^Hydra,/).click();
  await captureScreenshots(page, 'map-place');

  await getButton(page, 'List places').click();
  await captureScreenshots(page, 'map-list');

  await openPreview(page, '/map');
  await getButton(page, /and 2 more places/).click();
  await captureScreenshots(page, 'map-zoomed');
});

test('the mini map', async ({ page }) => {
  await openPreview(page, '/memory/sample-ferry');
  await unpackBothSchemes(page, page.getByRole('img', { name: 'Map of Hydra, Greece' }));
  await page.getByRole('img', { name: 'Map of Hydra, Greece' }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'map-mini');
});

test('the empty Map', async ({ page }) => {
  await openPreview(page, '/map', { journal: 'empty' });
  await expect(page.getByText('No pins yet')).toBeVisible();
  await captureScreenshots(page, 'map-empty');
});

test('the Map while its tiles load, and when they fail', async ({ page }) => {
  const tileRequest = new Promise((resolve) => page.route(/tiles\.zip/, resolve));
  await openPreview(page, '/map');
  await expect(page.getByText('Unfolding the map…')).toBeVisible();
  await captureScreenshots(page, 'map-loading');

  await tileRequest;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openPreview(page, '/map', { storage: 'full' });
  await expect(page.getByText('The map didn’t unfold')).toBeVisible();
  await captureScreenshots(page, 'map-tiles-error');
});

test('the Map when the journal cannot be read', async ({ page }) => {
  await openPreview(page, '/settings');
  await setSwitches(page, { storage: 'failing' });
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('Your places didn’t load')).toBeVisible();
  await captureScreenshots(page, 'map-error');
});

test('the place picker', async ({ page }) => {
  await openPreview(page, '/map', { location: 'denied' });
  await unpackBothSchemes(page);
  await getButton(page, 'Add a memory').click();
  await getButton(page, 'Add a place').click();
  await captureScreenshots(page, 'place-picker');

  await getButton(page, 'Use current location').click();
  await captureScreenshots(page, 'place-picker-denied');

  await setSwitches(page, { location: 'timeout' });
  await getButton(page, 'Use current location').click();
  await expect(page.getByText(/couldn’t find you in time/)).toBeVisible();
  await captureScreenshots(page, 'place-picker-timeout');

  await page.getByRole('searchbox').fill('Lower Slaughter');
  await captureScreenshots(page, 'place-picker-no-match');

  await page.getByRole('searchbox').fill('bri');
  await captureScreenshots(page, 'place-picker-results');

  await getButton(page, 'Brighton').first().click();
  await page.getByRole('switch', { name: 'Favourite place' }).click();
  await captureScreenshots(page, 'place-field');

  await getButton(page, 'Brighton').click();
  await captureScreenshots(page, 'place-picker-chosen');

  await getButton(page, 'Give it your own name').click();
  await page.getByLabel('Name', { exact: true }).fill('Grandma’s house');
  await captureScreenshots(page, 'place-rename');

  await page.getByLabel('Name', { exact: true }).fill('');
  await getButton(page, 'Use this place').click();
  await captureScreenshots(page, 'place-name-missing');
});
