import { waitFor } from '@testing-library/react-native';

import { deleteMemory, saveMemory, setMemoryMuted } from '@/services/database/memoryCommands';
import { buildMemory, buildMemoryInput } from '@/test/factories';
import { resumeApplication } from '@/test/support/backgroundWork';
import { startStore } from '@/test/support/startStore';
import { buildDate, MONTH_DAYS } from '@/utils/dates';

import { journalChanged } from '../actions';
import { writeJournal } from '../journalWrites';
import { settingsChanged } from '../slices/settings/settingsSlice';

const MEMORY = buildMemory({ date: '2022-06-15', title: 'Private title', note: 'Private note' });

/** The clock starts at 2027-06-14T12:00Z. */
async function startReminders({ memories = [MEMORY], reminderTime = '09:00' } = {}) {
  const { store, services } = await startStore({
    memories,
    settings: { remindersEnabled: true, reminderTime },
  });
  await waitFor(() => expect(store.getState().reminders.status).toBe('scheduled'));
  return { store, ...services };
}

const write = (store, command, ...values) =>
  store.dispatch(writeJournal((transaction, context) => command(transaction, context, ...values)));

const getDates = (notifications) => notifications.getScheduled().map(({ date }) => date);

test('schedules only the anniversaries, at the chosen time', async () => {
  const { notifications } = await startReminders();

  expect(notifications.getScheduled()).toMatchObject([
    { date: '2027-06-15', time: '09:00', title: 'A memory from 5 years ago today' },
    { date: '2028-06-15', time: '09:00', title: 'A memory from 6 years ago today' },
    { date: '2029-06-15', time: '09:00', title: 'A memory from 7 years ago today' },
  ]);
});

test('puts no journal text in a notification', async () => {
  const { notifications } = await startReminders();

  expect(JSON.stringify(notifications.getScheduled())).not.toContain('Private');
});

test('schedules nothing for a world event', async () => {
  const { notifications } = await startReminders({ memories: [buildMemory({ kind: 'event' })] });

  expect(getDates(notifications)).toEqual([]);
});

test.each([
  ['12:05', '2027-06-14'],
  ['12:00', '2028-06-14'],
])(
  'at noon, the first %s reminder of a memory from this day is on %s',
  async (reminderTime, expectedDate) => {
    const { notifications } = await startReminders({
      memories: [buildMemory({ date: '2022-06-14' })],
      reminderTime,
    });

    expect(getDates(notifications)[0]).toBe(expectedDate);
  },
);

test('adds the anniversary of a new memory', async () => {
  const { store, notifications } = await startReminders();

  await write(store, saveMemory, buildMemoryInput({ date: '2020-07-01' }));

  await waitFor(() => expect(getDates(notifications)).toContain('2027-07-01'));
});

test.each([
  ['deleted', deleteMemory],
  ['muted', setMemoryMuted],
])('cancels the reminders of a memory that is %s', async (_, command) => {
  const { store, notifications } = await startReminders();

  await write(store, command, MEMORY.id, true);

  await waitFor(() => expect(getDates(notifications)).toEqual([]));
});

test('cancels everything when reminders are turned off', async () => {
  const { store, notifications } = await startReminders();

  store.dispatch(settingsChanged({ remindersEnabled: false }));

  await waitFor(() => expect(getDates(notifications)).toEqual([]));
});

test('ends with the last of several quick time changes', async () => {
  const { store, notifications } = await startReminders();

  for (const reminderTime of ['10:00', '11:00', '21:30']) {
    store.dispatch(settingsChanged({ reminderTime }));
    await Promise.resolve();
  }

  await waitFor(() =>
    expect(notifications.getScheduled().map(({ time }) => time)).toEqual(['21:30', '21:30', '21:30']),
  );
});

test('leaves an up-to-date schedule untouched', async () => {
  const { store, notifications } = await startReminders();
  const previousState = store.getState().reminders;

  store.dispatch(journalChanged({ origin: 'remote' }));
  await waitFor(() => expect(store.getState().reminders).not.toBe(previousState));

  expect(notifications.schedule).toHaveBeenCalledTimes(3);
  expect(notifications.cancel).not.toHaveBeenCalled();
});

test('moves the 64-day window after backgrounding at 23:50 and resuming at 07:00', async () => {
  const memories = MONTH_DAYS.map((monthDay) => buildMemory({ date: buildDate(2020, monthDay) }));
  const { clock, lifecycle, notifications } = await startReminders({ memories, reminderTime: '20:00' });
  clock.setTime('2027-06-14T23:50:00Z');
  lifecycle.emit('background');

  clock.setTime('2027-06-15T07:00:00Z');
  lifecycle.emit('active');

  await waitFor(() => expect(getDates(notifications).at(-1)).toBe('2027-08-17'));
  expect(getDates(notifications)[0]).toBe('2027-06-15');
  expect(getDates(notifications)).toHaveLength(64);
});

test('reschedules in the new zone after a time-zone change', async () => {
  const { clock, lifecycle, notifications } = await startReminders();

  clock.setTimeZone('Pacific/Auckland');
  await resumeApplication({ lifecycle });

  await waitFor(() =>
    expect(notifications.getScheduled()).toMatchObject(
      Array(3).fill({ time: '09:00', timeZone: 'Pacific/Auckland' }),
    ),
  );
});

test('reports a permission revoked while the app was in the background', async () => {
  const { store, lifecycle, notifications } = await startReminders();

  notifications.setPermission(false);
  await resumeApplication({ lifecycle });

  await waitFor(() => expect(store.getState().reminders.status).toBe('blocked'));
  expect(getDates(notifications)).toEqual([]);
});

test('reports a scheduling failure and recovers on the next resume', async () => {
  const { store, lifecycle, notifications } = await startReminders();
  notifications.schedule.mockRejectedValueOnce(new Error('Failed to schedule the notification'));
  store.dispatch(settingsChanged({ reminderTime: '10:00' }));
  await waitFor(() => expect(store.getState().reminders.status).toBe('failed'));

  await resumeApplication({ lifecycle });

  await waitFor(() => expect(getDates(notifications)).toHaveLength(3));
});
