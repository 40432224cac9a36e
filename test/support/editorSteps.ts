import type { Page } from '@playwright/test';

import { expect } from './preview';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function getEditorInput(page: Page, name: 'Title' | 'Note') {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openEditor(page: Page) {
  await clickButton(page, 'Add a memory');
  await expect(getEditorInput(page, 'Title')).toBeVisible();
}

export async function chooseYear(page: Page, year: number) {
  await clickButton(page, /^Date: /);
  await page.getByRole('radio', { name: /^\d{4}$/ }).click();
  await clickButton(page, String(year));
  await clickButton(page, 'Done');
}

/** `files` are paths, or Playwright file payloads. */
export async function pickPhotos(page: Page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add photos');
  await clickButton(page, 'Choose from library');
  await (await fileChooser).setFiles(files);
}

export function getSamplePhotoPaths(...names: string[]) {
  return names.map((name) => `dev/journals/photos/${name}.jpg`);
}
