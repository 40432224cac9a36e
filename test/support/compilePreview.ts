import { chromium, type FullConfig } from '@playwright/test';

const COMPILATION_TIMEOUT_MS = 600_000;

/** Opens the preview once. Metro compiles it on the first request, which would count against the first test's timeout. */
export default async function compilePreview({ projects }: FullConfig) {
  const { baseURL, launchOptions, viewport } = projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL, viewport });
  page.setDefaultTimeout(COMPILATION_TIMEOUT_MS);
  await page.goto('/?journal=empty');
  await page.getByRole('button').first().waitFor();
  await browser.close();
}
