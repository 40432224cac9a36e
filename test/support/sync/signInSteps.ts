import type { Page } from '@playwright/test';

import { clickButton } from '../editorSteps';
import { test as previewTest } from '../preview';
import { startApiServer, type ApiServer } from './startApiServer';

/** Adds `server`, a real API that lives as long as the test. */
export const test = previewTest.extend<{ server: ApiServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  async server({}, runTest) {
    const server = await startApiServer();
    await runTest(server);
    await server.stop();
  },
});

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name }).fill(text);
}

/** Goes from Settings to the Cloud sync screen of a signed-in Premium user. */
export async function signIn(page: Page, server: ApiServer, email: string) {
  await clickButton(page, 'Cloud sync');
  await clickButton(page, 'Set up sync');
  await fillField(page, 'Server address', server.serverUrl);
  await clickButton(page, 'Continue');
  await fillField(page, 'Email address', email);
  await clickButton(page, 'Send code');
  await fillField(page, 'Six-digit code', await server.getCode(email));
  await page.getByRole('button', { name: 'Sync now' }).waitFor();
}
