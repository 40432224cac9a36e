import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setPageVisibility, setSwitches, test } from '@/test/support/preview';

test('Reminders', async ({ page }) => {
  await openPreview(page, '/settings');
  const reminderSwitch = page.getByRole('switch', { name: 'Anniversary reminders' });
  await reminderSwitch.click();
  await expect(page.getByText(/^Next o/)).toBeVisible();
  await captureScreenshots(page, 'reminders-on');

  await page.getByRole('button', { name: 'Reminder time' }).click();
  await captureScreenshots(page, 'reminders-time');
  await page.getByRole('button', { name: 'Done' }).click();

  await setPageVisibility(page, 'hidden');
  await setSwitches(page, { notifications: 'denied' });
  await setPageVisibility(page, 'visible');
  await expect(page.getByText(/^Paused/)).toBeVisible();
  await captureScreenshots(page, 'reminders-revoked');

  await reminderSwitch.click();
  await captureScreenshots(page, 'reminders-denied');
});

test('Muted memories', async ({ page }) => {
  for (const memoryId of ['sample-ferry', 'sample-stabilisers']) {
    await openPreview(page, `/memory/${memoryId}`);
    await page.getByText('Don’t bring this back').click();
    await page.getByRole('button', { name: 'Undo' }).waitFor();
  }
  await openPreview(page, '/settings');
  await page.getByRole('button', { name: 'Muted memories' }).click();
  await expect(page.getByRole('button', { name: 'Unmute The last ferry to Hydra' })).toBeVisible();
  await captureScreenshots(page, 'muted-memories');
});

test('Muted memories when unreadable and when empty', async ({ page }) => {
  await openPreview(page, '/settings', { journal: 'empty' });
  await setSwitches(page, { storage: 'failing' });
  await page.getByRole('button', { name: 'Muted memories' }).click();
  await expect(page.getByText('The list didn’t open')).toBeVisible();
  await captureScreenshots(page, 'muted-memories-error');

  await setSwitches(page, { storage: 'available' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Nothing is muted')).toBeVisible();
  await captureScreenshots(page, 'muted-memories-empty');
});
