import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { expect, openPreview, test } from '@/test/support/preview';
import { chooseImportFile, openFromSettings, pressButton } from '@/test/support/transferPreview';

test('an export of the sample journal restores into an empty one', async ({ page }) => {
  await openFromSettings(page, 'Export', { premium: 'yearly' });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export everything');
  const zip = await readFile(await (await download).path());
  const { counts } = JSON.parse(Buffer.from(unzipSync(zip)['manifest.json']).toString());

  await openFromSettings(page, 'Bring in another journal', { journal: 'empty', premium: 'none' });
  await chooseImportFile(page, zip);
  await pressButton(page, 'Restore');

  await expect(page.getByText(`${counts.memories} entries · `)).toBeVisible();
  await openPreview(page, '/memory/sample-ferry');
  await expect(page.getByRole('heading', { name: 'The last ferry to Hydra' })).toBeVisible();
});
