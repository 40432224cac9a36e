import type { Page } from '@playwright/test';

import { captureScreenshots } from '@/test/support/captureScreenshots';
import { dragDial } from '@/test/support/dial';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

function expectCard(page: Page, text: string | RegExp) {
  return expect(page.getByTestId('preview-card')).toContainText(text);
}

async function showNextYear(page: Page, year: number, heading = String(year)) {
  await page.getByRole('button', { name: `On to ${year}` }).click();
  await expect(page.getByRole('heading', { name: heading })).toBeInViewport({ ratio: 1 });
}

test('the Wheel with the sample journal', async ({ page }) => {
  await openPreview(page);
  await expectCard(page, '10 years ago');
  await captureScreenshots(page, 'wheel');

  await page.getByRole('button', { name: /^June 16,/ }).click();
  await expectCard(page, '5 years ago');
  await captureScreenshots(page, 'wheel-other-day');

  await dragDial(page, -108);
  await expectCard(page, 'Leap day');
  await captureScreenshots(page, 'wheel-leap-day');
});

test('the Wheel with an empty journal', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });
  await expect(page.getByRole('button', { name: 'Bring in another journal' })).toBeVisible();
  await captureScreenshots(page, 'wheel-empty');
});

test('the Wheel with a memory on every day for ten years', async ({ page }) => {
  await openPreview(page, '/', { journal: 'large' });
  await expectCard(page, 'ago');
  await captureScreenshots(page, 'wheel-large');
});

test('the Wheel on a day without anniversaries', async ({ page }) => {
  // The first launch dates the sample journal around 14 June.
  await openPreview(page);
  await openPreview(page, '/', { today: '2027-06-11' });
  await expectCard(page, 'In 3 days');
  await captureScreenshots(page, 'wheel-next-return');

  await openPreview(page, '/', { today: '2027-05-28' });
  await expectCard(page, 'Today');
  await captureScreenshots(page, 'wheel-written-today');
});

test('the Wheel while the journal loads', async ({ page }) => {
  await openPreview(page, '/', { storage: 'pending' });
  await page.getByTestId('preview-card').locator('[aria-busy="true"]').waitFor();
  await captureScreenshots(page, 'wheel-loading');
});

test('the Wheel when the journal cannot be read', async ({ page }) => {
  await openPreview(page);
  await expectCard(page, 'ago');
  await setSwitches(page, { storage: 'failing' });
  await page.getByRole('button', { name: /^June 16,/ }).click();
  await expectCard(page, 'Try again');
  await captureScreenshots(page, 'wheel-error');
});

test('today’s sequence', async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('preview-card').getByText('10 years ago').click();
  await captureScreenshots(page, 'today-photo');

  await showNextYear(page, 2022);
  await captureScreenshots(page, 'today-photos');
  await showNextYear(page, 2024);
  await captureScreenshots(page, 'today-song');
  await showNextYear(page, 2026);
  await captureScreenshots(page, 'today-letter');
  await showNextYear(page, 2027, 'And this year?');
  await captureScreenshots(page, 'today-invitation');
});

test('the end of the sequence when today is written', async ({ page }) => {
  await openPreview(page, '/', { journal: 'large' });
  await openPreview(page, '/', { today: '2019-06-10' });
  await page.getByTestId('preview-card').getByText('1 year ago').click();
  await showNextYear(page, 2019, 'This year is kept');
  await captureScreenshots(page, 'today-written');
});

test('the sequence when the journal cannot be read', async ({ page }) => {
  await openPreview(page);
  await page.getByTestId('preview-card').getByText('10 years ago').click();
  await expect(page.getByRole('heading', { name: '2017' })).toBeVisible();
  await setSwitches(page, { storage: 'failing' });
  await page.getByRole('button', { name: 'Don’t bring this back' }).click();
  await expect(page.getByTestId('today-screen').getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshots(page, 'today-error');
});
