import type { Page } from '@playwright/test';

import { clickButton, getEditorInput, getSamplePhotoPaths, pickPhotos } from '@/test/support/editorSteps';
import { expect, openPreview } from '@/test/support/preview';
import { TEST_EMAIL } from '@/test/support/sync/createSyncClient';
import { signIn, test } from '@/test/support/sync/signInSteps';

const SWITCHES = { journal: 'empty', premium: 'lifetime' } as const;

/** Resolves to the time at which `page` first shows the card `title`, or a loaded photo in it. */
async function waitForCard(page: Page, title: string, hasPhoto: boolean) {
  const time = await page.waitForFunction(
    ([text, needsPhoto]) => {
      const cards = [...document.querySelectorAll('[role="button"]')].filter((card) =>
        card.textContent.includes(text),
      );
      const getPhoto = (card) => card.querySelector('[data-testid^="photo-"] img');
      return cards.some((card) => !needsPhoto || getPhoto(card)?.naturalWidth > 0) && Date.now();
    },
    [title, hasPhoto],
  );
  return time.jsonValue();
}

async function expectMemoryToArrive(writer: Page, reader: Page, title: string, photoName: string) {
  await clickButton(writer, 'Add a memory on June 14');
  await getEditorInput(writer, 'Title').fill(title);
  await pickPhotos(writer, getSamplePhotoPaths(photoName));
  await expect(writer.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await writer.evaluate(() => addEventListener('pointerup', () => (window.savedAt = Date.now()), true));

  const [textTime, photoTime] = await Promise.all([
    waitForCard(reader, title, false),
    waitForCard(reader, title, true),
    clickButton(writer, 'Save'),
  ]);

  await expect(reader.getByRole('button', { name: new RegExp(title) })).toBeVisible();
  const savedAt = await writer.evaluate(() => window.savedAt);
  console.log(
    `"${title}" arrived ${textTime - savedAt} ms after Save, its photo after ${photoTime - savedAt} ms`,
  );
}

test("two phones on one account show each other's memory and photo", async ({ page, browser, server }) => {
  const otherPage = await (await browser.newContext()).newPage();
  for (const phone of [page, otherPage]) {
    await openPreview(phone, '/settings', SWITCHES);
    await signIn(phone, server, TEST_EMAIL);
    await openPreview(phone, '/day/06-14', SWITCHES);
  }

  await expectMemoryToArrive(page, otherPage, 'The last ferry to Hydra', 'sea');
  await expectMemoryToArrive(otherPage, page, 'Above the cloud line', 'alps');

  await otherPage.context().close();
});
