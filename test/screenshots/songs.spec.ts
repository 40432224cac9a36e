import { captureScreenshots } from '@/test/support/captureScreenshots';
import { expect, openPreview, setSwitches, test } from '@/test/support/preview';

async function openSongPicker(page, switches = {}) {
  await openPreview(page, '/playlist', { journal: 'empty', ...switches });
  await page.getByRole('button', { name: 'Add a memory' }).first().click();
  await page.getByRole('button', { name: 'Add a song' }).click();
}

test('Playlist', async ({ page }) => {
  await openPreview(page, '/playlist');
  await expect(page.getByText('Slow Harbour')).toBeVisible();
  await captureScreenshots(page, 'playlist');

  for (const [music, expectedText] of [
    ['denied', /isn’t allowed/],
    ['failed', /wasn’t created/],
    ['available', /is in your music app/],
  ]) {
    await setSwitches(page, { music });
    await page.getByRole('button', { name: 'Create playlist in music app' }).click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, `playlist-create-${music}`);
  }

  await page.getByRole('button', { name: 'Homeward', exact: true }).click();
  await expect(page.getByText('We said yes')).toBeVisible();
  await captureScreenshots(page, 'playlist-song-memories');
});

test('Playlist without a catalogue', async ({ page }) => {
  await openPreview(page, '/playlist', { music: 'none' });
  await expect(page.getByText('Slow Harbour')).toBeVisible();
  await captureScreenshots(page, 'playlist-no-catalogue');
});

test('Playlist without songs', async ({ page }) => {
  await openPreview(page, '/playlist', { journal: 'empty' });
  await expect(page.getByText('No songs yet')).toBeVisible();
  await captureScreenshots(page, 'playlist-empty');
});

test('the song search', async ({ page }) => {
  await openSongPicker(page);
  await captureScreenshots(page, 'song-picker');

  for (const [music, term, expectedText, name] of [
    ['available', 'r', 'Slow Harbour', 'results'],
    ['available', 'polka', /No song matches/, 'no-results'],
    ['failed', 'thin', /didn’t answer/, 'failed'],
    ['denied', 'slow', /isn’t allowed/, 'denied'],
  ]) {
    await setSwitches(page, { music });
    await page.getByRole('searchbox').fill(term);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreenshots(page, `song-picker-${name}`);
  }
});

test('the song form', async ({ page }) => {
  await openSongPicker(page, { music: 'none' });
  await page.getByLabel('Song title').fill('Our song');
  await page.getByLabel('Link (optional)').fill('somewhere online');
  await page.getByRole('button', { name: 'Use this song' }).click();
  await expect(page.getByText(/Use a web link/)).toBeVisible();
  await captureScreenshots(page, 'song-form');
});

test('a toast above the song picker', async ({ page }) => {
  await openSongPicker(page);
  await page.getByRole('searchbox').fill('slow');
  await page.getByText('Slow Harbour').waitFor();

  await setSwitches(page, { music: 'failed' });
  await page.getByRole('button', { name: 'Play a preview of Slow Harbour' }).click();
  await expect(page.getByRole('dialog').getByText('The preview didn’t play')).toBeVisible();
  await captureScreenshots(page, 'toast-above-sheet');
});
