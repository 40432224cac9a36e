import { captureScreenshots } from '@/test/support/captureScreenshots';
import { clickButton, getEditorInput, openEditor } from '@/test/support/editorSteps';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

test('the Paywall, from a failed purchase to success', async ({ page }) => {
  await openPreview(page, '/paywall', { purchase: 'fail' });
  const purchaseButton = page.getByRole('button', { name: 'Continue with Yearly' });
  await expect(purchaseButton).toBeVisible();
  await captureScreenshots(page, 'paywall');

  await purchaseButton.click();
  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await captureScreenshots(page, 'paywall-purchase-failed');

  await setSwitches(page, { purchase: 'succeed' });
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreenshots(page, 'paywall-nothing-to-restore');

  await setSwitches(page, { purchase: 'slow' });
  await purchaseButton.click();
  await captureScreenshots(page, 'paywall-purchasing');

  await expect(page.getByRole('heading', { name: 'Welcome to Premium' })).toBeVisible();
  await captureScreenshots(page, 'paywall-success');
});

for (const offers of ['slow', 'failed', 'unavailable'] as const) {
  test(`the Paywall with ${offers} offers`, async ({ page }) => {
    await openPreview(page, '/paywall', { offers });
    await expect(page.getByText('Volvelle Premium')).toBeVisible();
    await captureScreenshots(page, `paywall-offers-${offers}`);
  });
}

test('a lifetime member', async ({ page }) => {
  await openPreview(page, '/settings', { premium: 'lifetime' });
  await captureScreenshots(page, 'settings-lifetime');

  await page.getByRole('button', { name: 'Premium · Lifetime' }).click();
  await expect(page.getByText('The whole wheel is yours')).toBeVisible();
  await captureScreenshots(page, 'paywall-member');
});

test('a lapse', async ({ page }) => {
  await openPreview(page, '/settings', { premium: 'lapsed' });
  await expect(page.getByText('Your Premium has ended')).toBeVisible();
  await captureScreenshots(page, 'lapse-notice');

  await page.getByRole('button', { name: 'Continue for free' }).click();
  await captureScreenshots(page, 'settings-lapsed');

  await page.getByRole('button', { name: 'Premium is paused' }).click();
  await expect(page.getByText('Pick up where you left off')).toBeVisible();
  await captureScreenshots(page, 'paywall-lapsed');
});

test('the Paywall for a second memory on one date', async ({ page }) => {
  await openPreview(page, '/', { journal: 'empty' });
  for (const title of ['First', 'Second']) {
    await expect(getEditorInput(page, 'Title')).toBeHidden();
    await openEditor(page);
    await getEditorInput(page, 'Title').fill(title);
    await clickButton(page, 'Save');
  }
  await expect(page.getByText('Some days hold more')).toBeVisible();
  await captureScreenshots(page, 'paywall-free-limit');
});

test('the Paywall opened while a toast shows', async ({ page }) => {
  await openPreview(page, '/settings');
  await clickButton(page, 'Add a memory');
  await getEditorInput(page, 'Title').fill('A draft');
  await clickButton(page, 'Close');
  await expect(page.getByText('Draft kept.')).toBeVisible();

  await clickButton(page, 'Get Premium');
  await expect(page.getByText('Room for every year')).toBeVisible();
  await captureScreenshots(page, 'paywall-after-toast');
});
