import { expect, test as baseTest, type Page } from '@playwright/test';

import type { Switches } from '@/dev/switches';

export { expect };

const LOCAL_HOSTS = ['localhost', '127.0.0.1', ''];
const STARTUP_TIMEOUT_MS = 170_000;

/** Fails a test on an uncaught error or a request to another host. `consoleProblems` lists warnings and errors. */
export const test = baseTest.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ context }, runTest) => {
      const consoleProblems: string[] = [];
      const failures: string[] = [];
      context.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) consoleProblems.push(message.text());
      });
      context.on('weberror', (webError) => failures.push(webError.error().stack));
      context.on('request', (request) => {
        if (!LOCAL_HOSTS.includes(new URL(request.url()).hostname))
          failures.push(`Request to ${request.url()}`);
      });
      await runTest(consoleProblems);
      expect(failures).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens `path` on 14 June 2027 with the sample journal and no onboarding, unless `switches` says otherwise. */
export async function openPreview(page: Page, path = '/', switches: Partial<Switches> = {}) {
  const query = new URLSearchParams({ today: '2027-06-14', onboarding: 'skip', ...switches });
  await page.goto(`${path}?${query}`, { timeout: STARTUP_TIMEOUT_MS });
  await page.getByRole('button').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Changes switches without a reload. */
export function setSwitches(page: Page, switches: Partial<Switches>) {
  return page.evaluate((changes) => window.setSwitches(changes), switches);
}

/** Sends the app to the background, or brings it back. */
export function setPageVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
