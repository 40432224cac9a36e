import { readFileSync } from 'node:fs';

import { generateMemories } from '@/dev/journals/generateMemories';
import { buildMemory, buildPhoto } from '@/test/factories';
import { captureScreenshots } from '@/test/support/captureScreenshots';
import { buildDayOneJournal, buildZip } from '@/test/support/importFixtures';
import { expect, setPageVisibility, setSwitches, test } from '@/test/support/preview';
import { chooseImportFile, openFromSettings, pressButton } from '@/test/support/transferPreview';

const IMPORT_ROW = 'Bring in another journal';

function buildDayOneZip(photoCount: number) {
  const entries = generateMemories({ count: 640, today: '2027-06-14', dayCount: 4_000, noteLength: 200 }).map(
    ({ date, title, note }, index) => ({
      creationDate: `${date}T09:00:00Z`,
      text: `# ${title}\n${note}`,
      photos: index < photoCount ? [{ md5: 'lake' }] : [],
      videos: index % 90 === 0 ? [{}] : [],
    }),
  );
  return buildZip({
    'Journal.json': buildDayOneJournal(...entries, { creationDate: 'unknown' }),
    'photos/lake.jpeg': readFileSync('dev/journals/photos/lake.jpg'),
  });
}

async function captureWhenVisible(page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).first()).toBeVisible({ timeout: 90_000 });
  await captureScreenshots(page, name);
}

test('import, from the first screen to the summary', async ({ page }) => {
  await openFromSettings(page, IMPORT_ROW, { journal: 'empty' });
  await captureWhenVisible(page, 'First, get your file', 'import');

  await chooseImportFile(page, 'Dear diary');
  await captureWhenVisible(page, 'That file can’t come in', 'import-refused');

  const zip = buildDayOneZip(12);
  await chooseImportFile(page, zip);
  await captureWhenVisible(page, 'Nothing has changed yet.', 'import-preview');

  await pressButton(page, /^Bring in \d+ entries$/);
  await captureWhenVisible(page, 'Your past is on the wheel', 'import-summary');

  await chooseImportFile(page, zip);
  await captureWhenVisible(page, 'No new entries', 'import-nothing-new');

  await pressButton(page, '8 videos');
  await captureScreenshots(page, 'import-skipped-list');
});

test('import while it runs and after it stops', async ({ page }) => {
  await openFromSettings(page, IMPORT_ROW, { journal: 'empty', premium: 'yearly' });
  await setSwitches(page, { storage: 'slow' });
  await chooseImportFile(page, buildDayOneZip(640));
  await captureWhenVisible(page, 'Reading your journal…', 'import-reading');
  await setSwitches(page, { storage: 'available' });

  await pressButton(page, /^Bring in \d+ entries$/);
  await captureWhenVisible(page, /^[1-9]\d+ of 640/, 'import-progress');

  await pressButton(page, 'Cancel');
  await captureWhenVisible(page, 'Stopped before the end', 'import-cancelled');

  await pressButton(page, 'Continue');
  await setSwitches(page, { storage: 'full' });
  await pressButton(page, /^Bring in \d+ entries$/);
  await captureWhenVisible(page, /out of space/, 'import-storage-full');
});

test('export with Premium', async ({ page }) => {
  await openFromSettings(page, 'Export', { premium: 'yearly' });
  await captureWhenVisible(page, 'Not exported yet', 'export');

  await setSwitches(page, { storage: 'full' });
  await pressButton(page, 'Export everything');
  await captureWhenVisible(page, /ran out of space/, 'export-storage-full');

  await setSwitches(page, { storage: 'slow' });
  await pressButton(page, 'Export everything');
  await pressButton(page, 'Cancel');
  await captureWhenVisible(page, 'Export cancelled', 'export-cancelled');

  await pressButton(page, 'Export everything');
  await captureWhenVisible(page, 'Packing your journal', 'export-progress');

  await setSwitches(page, { storage: 'available' });
  await captureWhenVisible(page, 'Your export is ready', 'export-finished');
});

test('export after Premium lapses', async ({ page }) => {
  await openFromSettings(page, 'Export', { premium: 'yearly' });
  await setSwitches(page, { premium: 'lapsed' });
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await pressButton(page, 'Continue for free');
  await captureWhenVisible(page, 'Export with Premium', 'export-locked');
});

test('export when the journal cannot be read', async ({ page }) => {
  await openFromSettings(page, 'Export', { premium: 'yearly', storage: 'failing' });
  await captureWhenVisible(page, 'Your journal didn’t open', 'export-error');
});

test('export of an empty journal', async ({ page }) => {
  await openFromSettings(page, 'Export', { journal: 'empty', premium: 'yearly' });
  await captureWhenVisible(page, 'Nothing to pack yet', 'export-empty');
});

test('import beyond the free limit', async ({ page }) => {
  await openFromSettings(page, IMPORT_ROW, { journal: 'empty' });
  const rows = ['2022-10-30', '2022-10-30', '2022-10-30', '2023-03-01', '2024-05-02', '2031-01-01'];
  await chooseImportFile(
    page,
    ['full_date,mood,note', ...rows.map((date) => `${date},good,Walk`)].join('\n'),
  );
  await captureWhenVisible(page, '2 more need Premium', 'import-free-limit');
});

test('restore of one part, then export with a missing photo', async ({ page }) => {
  await openFromSettings(page, IMPORT_ROW, { journal: 'empty', premium: 'yearly' });
  const zip = buildZip({
    'manifest.json': { format: 'volvelle', formatVersion: 1, partNumber: 2 },
    'memories.json': [buildMemory({ photos: [buildPhoto()] })],
    ...Object.fromEntries(['categories', 'songs', 'places', 'conflicts'].map((key) => [`${key}.json`, []])),
  });
  await chooseImportFile(page, zip);
  await captureWhenVisible(page, /This is part 2/, 'import-restore');
  await pressButton(page, 'Restore');
  await expect(page.getByText('Your past is on the wheel')).toBeVisible();

  await openFromSettings(page, 'Export', { journal: 'empty', premium: 'yearly' });
  await pressButton(page, 'Export everything');
  await captureWhenVisible(page, 'Not in the export', 'export-missing-photos');
});
