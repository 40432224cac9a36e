import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { saveMemory } from '@/services/database/memoryCommands';
import { getDateCounts } from '@/services/database/memoryQueries';
import { memoryTable } from '@/services/database/tables';
import { writeJournal } from '@/store/journalWrites';
import { buildMemory, buildMemoryInput } from '@/test/factories';
import { createFakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { flushBackgroundWork } from '@/test/support/backgroundWork';
import { fillEditor, openEditor, pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';
import { startStore } from '@/test/support/startStore';
import { prepareSyncServices } from '@/test/support/sync/prepareSyncServices';
import { runExport } from '@/test/support/transfer';

const NOW = Date.parse('2027-06-14T12:00:00Z');
const MEMORY = buildMemory({ date: '2027-06-14' });

const STATES = [
  { name: 'free', account: 'none', hasAccess: false },
  { name: 'weekly', account: 'weekly', hasAccess: true },
  { name: 'yearly', account: 'yearly', hasAccess: true },
  { name: 'lifetime', account: 'lifetime', hasAccess: true },
  { name: 'cancelled and still paid', account: 'yearly', fields: { willRenew: false }, hasAccess: true },
  {
    name: 'cancelled and expired',
    account: 'yearly',
    fields: { willRenew: false, expiresAt: NOW },
    hasAccess: false,
  },
  {
    name: 'within the renewal grace',
    account: 'yearly',
    fields: { expiresAt: NOW - 6 * DAY_MS },
    hasAccess: true,
  },
  {
    name: 'past the renewal grace',
    account: 'yearly',
    fields: { expiresAt: NOW - 7 * DAY_MS },
    hasAccess: false,
  },
  { name: 'refunded', account: 'lifetime', fields: { premium: false }, hasAccess: false },
  { name: 'lapsed', account: 'lapsed', hasAccess: false },
];

/** Each probe resolves to whether its feature works. */
const FEATURE_PROBES = {
  async unlimitedMemories({ store }) {
    const input = buildMemoryInput({ date: MEMORY.date });
    const outcome = await store.dispatch(
      writeJournal((transaction, context) => saveMemory(transaction, context, input)),
    );
    return outcome === 'saved';
  },
  calendarSync: async ({ services }) => services.deviceCalendar.getEvents().length > 0,
  async cloudSync({ services }) {
    await waitFor(() => expect(services.syncTransport.requestLog).toContain('POST /sync'));
    await flushBackgroundWork();
    return !(await memoryTable.getById(services.database, MEMORY.id)).isDirty;
  },
  widgets: async ({ services }) => services.widgets.getEntries()[0].tile.kind === 'memory',
  export: (application) =>
    runExport(application).then(
      () => true,
      (error) => (/requires Premium/.test(error.message) ? false : Promise.reject(error)),
    ),
};

describe.each(STATES)('$name', ({ account, fields, hasAccess }) => {
  test.each(Object.keys(FEATURE_PROBES))(`%s is ${hasAccess ? 'available' : 'paused'}`, async (feature) => {
    const settings = { calendarSync: true, cloudSync: feature === 'cloudSync' };
    const services = await prepareSyncServices(createFakeSyncServer(), {
      memories: [{ ...MEMORY, isDirty: true }],
      settings,
    });
    services.entitlements.setAccount(account, fields);
    const application = await startStore({ services });
    await flushBackgroundWork();

    expect(await FEATURE_PROBES[feature](application)).toBe(hasAccess);
  });
});

describe('a second memory on a free date', () => {
  async function saveSecondMemory() {
    const { services } = await renderApplication({ memories: [MEMORY] });
    await openEditor();
    await fillEditor({ title: 'Second' });
    await pressButton('Save');
    await screen.findByText('Some days hold more');
    return services;
  }

  test('is still in the Editor after the Paywall is closed', async () => {
    await saveSecondMemory();

    await pressButton('Close');

    expect(await screen.findByDisplayValue('Second')).toBeVisible();
  });

  test('is saved by the purchase', async () => {
    const services = await saveSecondMemory();

    await pressButton('Continue with Yearly');

    await waitFor(async () =>
      expect(await getDateCounts(services.database)).toMatchObject([{ personalCount: 2 }]),
    );
  });
});
