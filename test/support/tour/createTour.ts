import type { Page } from '@playwright/test';

import { resources } from '@/locales';

export type Tour = ReturnType<typeof createTour>;

type Role = Parameters<Page['getByRole']>[0];

/**
 * Returns steps that find controls by locale key (`namespace.path`), so that one script runs in any `language`.
 * `onStop` receives the name of each screen or sheet once it shows.
 */
export function createTour(
  page: Page,
  language: keyof typeof resources,
  onStop: (stopName: string) => Promise<void>,
) {
  /** Matches the whole message of `key`, with any value in its placeholders. */
  function getMessagePattern(key: string) {
    const message = key.split('.').reduce((messages, segment) => messages[segment], resources[language]);
    const literals = message.split(/{{.*?}}/).map((literal) => literal.replace(/[.?+()]/g, '\\$&'));
    return new RegExp(`^${literals.join('.+').replace(/\s/g, '\\s')}$`);
  }

  const getControl = (role: Role, key: string) =>
    page.getByRole(role, { name: getMessagePattern(key) }).last();

  return {
    page,
    getMessagePattern,
    getControl,
    clickButton: (key: string) => getControl('button', key).click(),
    clickSwitch: (key: string) => getControl('switch', key).click(),
    fillField: (key: string, text: string) => getControl('textbox', key).fill(text),
    openTab: (tabName: string) => getControl('tab', `common.tabs.${tabName}`).click(),
    goBack: () => getControl('button', 'ui.back').click(),

    /** Clicks the button of `key` in the open sheet, and waits until the sheet has closed. */
    async closeSheet(key = 'ui.close') {
      const sheet = page.getByRole('dialog').last();
      const sheetElement = await sheet.elementHandle();
      await sheet
        .getByRole('button', { name: getMessagePattern(key) })
        .last()
        .click();
      await sheetElement.waitForElementState('hidden');
    },

    /** Waits for the message of `key`, as a text or as a label, then calls `onStop`. */
    async recordStop(stopName: string, key: string) {
      const pattern = getMessagePattern(key);
      await page.getByText(pattern).or(page.getByLabel(pattern)).filter({ visible: true }).first().waitFor();
      await onStop(stopName);
    },
  };
}
