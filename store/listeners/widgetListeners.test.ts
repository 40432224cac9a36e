import { DAY_MS } from '@/constants/time';
import { setMemoryMuted } from '@/services/database/memoryCommands';
import { buildMemory, buildPhoto } from '@/test/factories';
import { createFakeClock } from '@/test/fakes/createFakeClock';
import { flushBackgroundWork, resumeApplication } from '@/test/support/backgroundWork';
import { startStore } from '@/test/support/startStore';
import { getCurrentTile } from '@/utils/widgetEntries';

import { writeJournal } from '../journalWrites';
import { settingsChanged } from '../slices/settings/settingsSlice';
import { jobFinished, jobProgressed } from '../slices/sync/syncSlice';

const FERRY = buildMemory({
  id: 'ferry',
  date: '2022-06-14',
  title: 'Ferry',
  note: 'We ran.',
  photos: [buildPhoto()],
});

async function startWidgets(options = {}) {
  const { store, services } = await startStore({ isPremium: true, memories: [FERRY], ...options });
  await flushBackgroundWork();
  const getTileAt = (time = services.clock.now()) => getCurrentTile(services.widgets.getEntries(), time);
  return {
    store,
    services,
    getTileAt,
    getTiles: () => services.widgets.getEntries().map((entry) => entry.tile),
  };
}

test('shows today’s anniversary with its photo, badge and link', async () => {
  const { getTileAt } = await startWidgets({
    memories: [buildMemory({ date: '2020-06-14' }), FERRY, buildMemory({ date: '2020-01-01' })],
  });

  expect(getTileAt()).toEqual({
    kind: 'memory',
    title: 'Ferry',
    detail: 'We ran.',
    badge: '5 years ago',
    link: 'volvelle://memory/ferry',
    photo: FERRY.photos[0],
  });
});

test('on days without an anniversary, shows every memory before it repeats one', async () => {
  const memories = ['A', 'B', 'C'].map((title, index) =>
    buildMemory({ title, date: `2020-01-0${index + 1}` }),
  );
  const { getTiles } = await startWidgets({ memories });

  expect(
    getTiles()
      .slice(0, 3)
      .map((tile) => tile.title)
      .sort(),
  ).toEqual(['A', 'B', 'C']);
});

test('has a memory for today and 14 more days, then asks to be opened', async () => {
  const { getTiles } = await startWidgets();

  expect(getTiles().map((tile) => tile.kind)).toEqual([...Array(15).fill('memory'), 'outdated']);
});

test('changes at local midnight without the app being opened', async () => {
  const { getTileAt } = await startWidgets({
    memories: [FERRY, buildMemory({ date: '2020-06-15', title: 'Next day' })],
    services: { clock: createFakeClock('2027-06-14T20:00:00Z', 'America/Los_Angeles') },
  });
  const midnight = Date.parse('2027-06-15T07:00:00Z');

  expect([getTileAt(midnight - 1).title, getTileAt(midnight).title]).toEqual(['Ferry', 'Next day']);
});

test('starts from the new day after a resume past midnight', async () => {
  const { services } = await startWidgets();
  services.clock.setTime('2027-06-15T07:00:00Z');

  await resumeApplication(services);

  expect(services.widgets.getEntries()[0].startsAt).toBe(Date.parse('2027-06-15T00:00:00Z'));
});

test.each([
  ['2025-02-28', 'Leap', '1 year ago · Leap day'],
  ['2028-02-28', 'Common', '5 years ago'],
  ['2028-02-29', 'Leap', '4 years ago'],
])('on %s shows the memory %s as "%s"', async (today, title, badge) => {
  const memories = [
    buildMemory({ date: '2024-02-29', title: 'Leap', photos: [buildPhoto()] }),
    buildMemory({ date: '2023-02-28', title: 'Common' }),
  ];
  const { getTileAt } = await startWidgets({ today, memories });

  expect(getTileAt()).toMatchObject({ title, badge });
});

test('names an untitled memory by its first line, without repeating it', async () => {
  const { getTileAt } = await startWidgets({ memories: [buildMemory({ title: '', note: 'First\nSecond' })] });

  expect(getTileAt()).toMatchObject({ title: 'First', detail: 'Second' });
});

test.each([
  ['empty', []],
  ['muted', [buildMemory({ isMuted: true })]],
  ['world-event', [buildMemory({ kind: 'event' })]],
  ['deleted', [buildMemory({ deletedAt: 1 })]],
])('shows the empty tile for a journal that is %s', async (_name, memories) => {
  const { getTiles } = await startWidgets({ memories });

  expect(getTiles()).toMatchObject([{ kind: 'empty' }]);
});

test('drops a memory when it is muted', async () => {
  const { store, getTiles } = await startWidgets();

  await store.dispatch(
    writeJournal((transaction, context) => setMemoryMuted(transaction, context, 'ferry', true)),
  );
  await flushBackgroundWork();

  expect(getTiles()).toMatchObject([{ kind: 'empty' }]);
});

test('publishes again when sync has downloaded a photo', async () => {
  const { store, services } = await startWidgets();
  const previousEntries = services.widgets.getEntries();

  store.dispatch(jobProgressed({ jobName: 'downloads', photoId: FERRY.photos[0].id }));
  store.dispatch(jobFinished({ jobName: 'downloads', failure: null }));
  await flushBackgroundWork();

  expect(services.widgets.getEntries()).not.toBe(previousEntries);
});

test('holds only the private tile while the app lock is on', async () => {
  const { store, getTiles } = await startWidgets();

  store.dispatch(settingsChanged({ appLockEnabled: true }));
  await flushBackgroundWork();

  expect(getTiles()).toMatchObject([{ kind: 'private', photo: null }]);
});

test('holds only the lock tile after a lapse', async () => {
  const { services, getTiles } = await startWidgets();
  services.entitlements.setAccount('lapsed');

  await resumeApplication(services);

  expect(getTiles()).toMatchObject([{ kind: 'locked', photo: null, link: 'volvelle://paywall' }]);
});

test.each([
  [false, 7],
  [true, 14],
])(
  'with willRenew %s, a weekly plan locks after %d days without the app being opened',
  async (willRenew, dayCount) => {
    const { services, getTileAt } = await startWidgets();
    services.entitlements.setAccount('weekly', { willRenew });
    await resumeApplication(services);
    const lockTime = services.clock.now() + dayCount * DAY_MS;

    const kinds = [lockTime - 1, lockTime, lockTime + 2 * DAY_MS].map((time) => getTileAt(time).kind);

    expect(kinds).toEqual(['memory', 'locked', 'locked']);
  },
);
