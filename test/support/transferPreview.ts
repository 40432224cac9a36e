import type { Page } from '@playwright/test';

import type { Switches } from '@/dev/switches';

import { toBytes } from './importFixtures';
import { openPreview } from './preview';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function openFromSettings(page: Page, rowName: string, switches: Partial<Switches>) {
  await openPreview(page, '/settings', switches);
  await pressButton(page, rowName);
}

export async function chooseImportFile(page: Page, content: unknown) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  const file = { name: 'Journal.zip', mimeType: 'application/zip', buffer: Buffer.from(toBytes(content)) };
  await (await fileChooser).setFiles(file);
}
