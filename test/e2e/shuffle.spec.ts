import type { Page } from '@playwright/test';

import { expect, openPreview, test } from '@/test/support/preview';

const getCard = (page: Page) => page.getByTestId('shuffle-card');

/** Waits until card number `seenCount` is alone on the deck, and returns its text. */
async function readCard(page: Page, seenCount: number) {
  await expect(page.getByText(new RegExp(`^${seenCount} of [\\d,]+ seen$`))).toBeVisible();
  await expect(getCard(page)).toHaveCount(1);
  await getCard(page).hover();
  return getCard(page).innerText();
}

async function dragCard(page: Page, distance: number) {
  await page.mouse.move(195, 400);
  await page.mouse.down();
  await page.mouse.move(195 + distance, 400, { steps: 10 });
  await page.mouse.up();
}

test('Shuffle deals different memories by button and by swipe in both directions', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('tab', { name: 'Shuffle' }).click();
  const cardTexts = [await readCard(page, 1)];

  await page.getByRole('button', { name: 'Shuffle again' }).click();
  cardTexts.push(await readCard(page, 2));
  await dragCard(page, -170);
  cardTexts.push(await readCard(page, 3));
  await dragCard(page, 170);
  cardTexts.push(await readCard(page, 4));

  expect(new Set(cardTexts).size).toBe(4);
});

test('Shuffle keeps the card after a short drag, and still opens it on a tap', async ({ page }) => {
  await openPreview(page, '/shuffle');
  const cardText = await readCard(page, 1);

  await dragCard(page, -20);
  expect(await readCard(page, 1)).toBe(cardText);

  await getCard(page).click();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
});

test('Shuffle replaces a memory that was opened and muted', async ({ page }) => {
  await openPreview(page, '/shuffle');
  const mutedCardText = await readCard(page, 1);

  await getCard(page).click();
  await page.getByText('Don’t bring this back').click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(() => readCard(page, 1)).not.toBe(mutedCardText);
});
