import { expect, setPageVisibility, setSwitches } from '../preview';
import type { ApiServer } from '../sync/startApiServer';
import type { Tour } from './createTour';

const EMAIL = 'mira@example.com';
const DAYLIO_CSV = 'full_date,mood,note\n2021-03-01,good,Walk\n2023-10-30,good,Swim\n2023-10-30,good,Picnic';

export async function visitSettings(tour: Tour) {
  const { clickButton, clickSwitch, closeSheet, goBack, openTab, recordStop } = tour;
  await openTab('settings');
  await recordStop('settings', 'premium.status.freeTitle');

  for (const [stopName, rowKey, contentKey] of [
    ['world-event-settings', 'worldEvents.title', 'worldEvents.settings.footer'],
    ['muted-memories', 'reminders.muted.title', 'reminders.muted.unmute'],
    ['sync-introduction', 'sync.title', 'sync.intro.requirement'],
    ['recently-deleted', 'recentlyDeleted.title', 'recentlyDeleted.daysLeft_other'],
    ['about', 'settings.about.title', 'settings.about.promiseTitle'],
  ]) {
    await clickButton(rowKey);
    await recordStop(stopName, contentKey);
    await goBack();
  }

  await clickButton('categories.title');
  await recordStop('categories', 'categories.builtIn.footer');
  await clickButton('categories.new');
  await recordStop('category-form', 'categories.form.create');
  await closeSheet();
  await goBack();

  await clickSwitch('reminders.title');
  for (const [stopName, rowKey, contentKey] of [
    ['reminder-time', 'reminders.time.title', 'reminders.time.explanation'],
    ['appearance', 'settings.appearance.title', 'settings.appearance.dark'],
    ['erase', 'recentlyDeleted.erase.row', 'recentlyDeleted.erase.signedOutMessage'],
  ]) {
    await clickButton(rowKey);
    await recordStop(stopName, contentKey);
    await closeSheet();
  }
}

export async function importJournal({ page, clickButton, openTab, recordStop }: Tour) {
  await clickButton('transfer.import.row');
  await recordStop('import', 'transfer.import.sourcesTitle');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton('transfer.import.chooseFile');
  await (
    await fileChooser
  ).setFiles({ name: 'daylio.csv', mimeType: 'text/csv', buffer: Buffer.from(DAYLIO_CSV) });
  await recordStop('import-preview', 'transfer.import.previewSubtitle');
  await clickButton('transfer.import.start_other');
  await recordStop('import-summary', 'transfer.import.finished');
  await clickButton('transfer.import.openWheel');
  await openTab('settings');
}

export async function buyPremium({ clickButton, goBack, recordStop }: Tour) {
  await clickButton('premium.status.freeTitle');
  await recordStop('paywall', 'premium.purchase');
  await clickButton('premium.purchase');
  await recordStop('paywall-success', 'premium.member.welcome');
  await clickButton('premium.close');

  await clickButton('widgets.title');
  await recordStop('widgets', 'widgets.steps.title');
  await goBack();

  await clickButton('transfer.export.title');
  await recordStop('export', 'transfer.export.neverExported');
  await clickButton('transfer.export.start');
  await recordStop('export-finished', 'transfer.export.finished');
  await goBack();
}

export async function setUpSync(tour: Tour, server: ApiServer) {
  const { clickButton, clickSwitch, fillField, goBack, recordStop } = tour;
  await clickButton('sync.title');
  await clickButton('sync.intro.setUp');
  await fillField('sync.signIn.server.label', server.serverUrl);
  await recordStop('sync-server', 'sync.signIn.server.message');
  await clickButton('sync.signIn.server.submit');
  await fillField('sync.signIn.email.label', EMAIL);
  await recordStop('sync-email', 'sync.signIn.email.message');
  await clickButton('sync.signIn.email.submit');
  await recordStop('sync-code', 'sync.signIn.code.title');
  await fillField('sync.signIn.code.label', await server.getCode(EMAIL));
  await recordStop('sync-status', 'sync.status.upToDate.detail');
  await goBack();
  await clickSwitch('calendar.title');
  await recordStop('settings-premium', 'calendar.status.active');
}

export async function lockJournal({ page, clickButton, clickSwitch, getControl, recordStop }: Tour) {
  await clickSwitch('appLock.title');
  await clickButton('appLock.timeout.title');
  await recordStop('app-lock-timeout', 'appLock.timeout.subtitle');
  await getControl('radio', 'appLock.timeout.immediately').click();
  await setSwitches(page, { authentication: 'cancel' });
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(getControl('button', 'appLock.locked.unlock')).toBeEnabled();
  await recordStop('app-lock', 'appLock.locked.title');
  await setSwitches(page, { authentication: 'succeed' });
  await clickButton('appLock.locked.unlock');
}

export async function lapsePremium({ page, clickButton, closeSheet, recordStop }: Tour) {
  await setSwitches(page, { premium: 'lapsed' });
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await recordStop('lapse-notice', 'premium.lapse.title');
  await closeSheet('premium.lapse.dismiss');
  await recordStop('settings-lapsed', 'premium.status.lapsedTitle');
  await clickButton('premium.status.lapsedTitle');
  await recordStop('paywall-lapsed', 'premium.reasons.lapsed.title');
}
