import { captureScreenshots } from '@/test/support/captureScreenshots';
import { clickButton, getEditorInput, openEditor } from '@/test/support/editorSteps';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

test('Recently Deleted and Erase', async ({ page }) => {
  for (const [memoryId, today] of [
    ['sample-stabilisers', '2027-05-17'],
    ['sample-ferry', '2027-06-14'],
  ]) {
    await openPreview(page, `/memory/${memoryId}`, { today });
    await clickButton(page, 'Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete memory' }).click();
    await page.getByRole('button', { name: 'Undo' }).waitFor();
  }
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Recently Deleted' }).waitFor();
  await setSwitches(page, { storage: 'failing' });
  await clickButton(page, 'Recently Deleted');
  await expect(page.getByText('The list didn’t open')).toBeVisible();
  await captureScreenshots(page, 'recently-deleted-error');

  await setSwitches(page, { storage: 'available' });
  await clickButton(page, 'Try again');
  await expect(page.getByText('30 days left')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await captureScreenshots(page, 'recently-deleted');

  await clickButton(page, 'Delete all');
  await captureScreenshots(page, 'recently-deleted-confirmation');
  await clickButton(page, 'Delete for good');
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await captureScreenshots(page, 'recently-deleted-empty');

  await clickButton(page, 'Back');
  await clickButton(page, 'Erase everything on this phone');
  await expect(page.getByText(/will be erased/)).toBeVisible();
  await captureScreenshots(page, 'erase-confirmation');
  await clickButton(page, 'Erase everything');
  await expect(page.getByText('Your journal was erased from this phone')).toBeVisible();
  await captureScreenshots(page, 'erase-done');
});

test('a restore that exceeds the free limit', async ({ page }) => {
  async function saveMemory(title: string) {
    await openEditor(page);
    await getEditorInput(page, 'Title').fill(title);
    await clickButton(page, 'Save');
    await expect(getEditorInput(page, 'Title')).toBeHidden();
  }
  await openPreview(page, '/', { journal: 'empty' });
  await saveMemory('Swifts over the allotments');
  await openPreview(page, '/day/06-14', { journal: 'empty' });
  await page.getByText('Swifts over the allotments').last().click();
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete memory');
  await page.getByRole('button', { name: 'Undo' }).waitFor();

  await openPreview(page, '/settings', { journal: 'empty' });
  await saveMemory('First strawberries');
  await clickButton(page, 'Recently Deleted');
  await clickButton(page, /^Restore Swifts/);
  await expect(page.getByText('That date already has its free memory')).toBeVisible();
  await captureScreenshots(page, 'recently-deleted-free-limit');
});
