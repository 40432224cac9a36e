import fc from 'fast-check';

import { DAY_MS } from '@/constants/time';
import { generateMemories } from '@/dev/journals/generateMemories';
import { createInMemoryCalendar } from '@/dev/standIns/createInMemoryCalendar';
import { AUDIT_EVENT_COUNT } from '@/services/database/calendarQueries';
import { deleteMemory, restoreMemory, saveMemory, setMemoryMuted } from '@/services/database/memoryCommands';
import { memoryTable } from '@/services/database/tables';
import { buildMemory, buildMemoryInput } from '@/test/factories';
import { createFakeDeviceCalendar } from '@/test/fakes/createFakeDeviceCalendar';
import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { flushBackgroundWork, resumeApplication } from '@/test/support/backgroundWork';
import { startStore } from '@/test/support/startStore';

import { journalChanged } from '../actions';
import { writeJournal } from '../journalWrites';
import { removeDeviceCalendar } from '../slices/calendarSync/removeDeviceCalendar';

const FERRY = buildMemory({ id: 'ferry', date: '2022-06-14', title: 'Ferry', note: 'Private' });
const FERRY_EVENT = { memoryId: 'ferry', date: '2022-06-14', title: 'Ferry', repeatsYearly: false };
const MOON = buildMemory({
  id: 'moon',
  kind: 'event',
  date: '1969-07-20',
  title: 'Moon',
  createdAt: Date.parse('2025-05-01'),
});

async function startCalendar(options = {}) {
  const { store, services } = await startStore({
    isPremium: true,
    settings: { calendarSync: true },
    memories: [FERRY],
    ...options,
  });
  await flushBackgroundWork();

  async function runCommand(command, ...commandArguments) {
    await store.dispatch(
      writeJournal((transaction, context) => command(transaction, context, ...commandArguments)),
    );
    await flushBackgroundWork();
  }
  const saveFerry = (fields) => runCommand(saveMemory, buildMemoryInput({ ...FERRY, ...fields }));
  return { store, services, calendar: services.deviceCalendar, runCommand, saveFerry };
}

async function resumeNextDay(services) {
  services.clock.advanceTime(DAY_MS);
  await resumeApplication(services);
}

function buildJournal(count) {
  return generateMemories({ count, today: '2027-06-14', dayCount: 3650, noteLength: 10 }).map((memory) => ({
    ...memory,
    isMuted: false,
  }));
}

describe('events', () => {
  test('a memory becomes one event with its title', async () => {
    const { calendar } = await startCalendar();

    expect(calendar.getEvents()).toEqual([FERRY_EVENT]);
  });

  test('an untitled memory does not reveal its note', async () => {
    const { calendar } = await startCalendar({ memories: [{ ...FERRY, title: '' }] });

    expect(calendar.getEvents()).toEqual([{ ...FERRY_EVENT, title: 'A memory' }]);
  });

  test('muting a memory removes its event', async () => {
    const { calendar, runCommand } = await startCalendar();

    await runCommand(setMemoryMuted, 'ferry', true);

    expect(calendar.getEvents()).toEqual([]);
  });

  test('a world event repeats yearly from the year in which it was added', async () => {
    const { calendar } = await startCalendar({ memories: [MOON] });

    expect(calendar.getEvents()).toEqual([
      { memoryId: 'moon', date: '2025-07-20', title: 'Moon', repeatsYearly: true },
    ]);
  });

  test('a memory from another phone becomes an event', async () => {
    const { store, services, calendar } = await startCalendar({ memories: [] });

    await memoryTable.upsert(services.database, [FERRY]);
    store.dispatch(journalChanged({ origin: 'remote' }));
    await flushBackgroundWork();

    expect(calendar.getEvents()).toEqual([FERRY_EVENT]);
  });

  test('after any sequence of changes, a full comparison finds nothing to write', async () => {
    const { services, calendar, runCommand } = await startCalendar({ memories: [MOON] });
    const changeArbitrary = fc.record({
      id: fc.constantFrom('a', 'b', 'moon'),
      type: fc.constantFrom('save', 'save', 'delete', 'restore', 'mute', 'unmute'),
      date: fc.constantFrom('2024-02-29', '2025-07-20', '2026-07-20'),
      title: fc.constantFrom('', 'One', 'Two'),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(changeArbitrary), async (changes) => {
        for (const { type, id, date, title } of changes) {
          if (type === 'save')
            await runCommand(saveMemory, buildMemoryInput({ id, date, title, note: 'Note' }));
          else if (type.endsWith('mute')) await runCommand(setMemoryMuted, id, type === 'mute');
          else await runCommand(type === 'delete' ? deleteMemory : restoreMemory, id);
        }
        calendar.onWrite.mockClear();
        await resumeNextDay(services);
        expect(calendar.onWrite).not.toHaveBeenCalled();
      }),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });
});

describe('writes', () => {
  test.each([
    ['title', { title: 'Boat' }],
    ['date', { date: '2019-01-01' }],
  ])('with 10,000 memories, a new %s makes one write', async (_field, change) => {
    const { calendar, saveFerry } = await startCalendar({ memories: [...buildJournal(9_999), FERRY] });
    expect(calendar.getEvents()).toHaveLength(10_000);
    calendar.onWrite.mockClear();

    await saveFerry(change);

    expect(calendar.onWrite).toHaveBeenCalledTimes(1);
    expect(calendar.getEvents()).toContainEqual({ ...FERRY_EVENT, ...change });
  });

  test('a new note makes none', async () => {
    const { calendar, saveFerry } = await startCalendar();
    calendar.onWrite.mockClear();

    await saveFerry({ note: 'Changed' });

    expect(calendar.onWrite).not.toHaveBeenCalled();
  });

  test('a relaunch makes none', async () => {
    const { services, calendar } = await startCalendar({ memories: [FERRY, MOON] });
    calendar.onWrite.mockClear();

    await startCalendar({ services, memories: [] });

    expect(calendar.onWrite).not.toHaveBeenCalled();
  });
});

describe('recovery', () => {
  test('a relaunch completes an interrupted first run without duplicates', async () => {
    const deviceCalendar = createFakeDeviceCalendar();
    deviceCalendar.onWrite.mockResolvedValueOnce().mockReturnValueOnce(new Promise(() => {}));
    const { services } = await startCalendar({ memories: buildJournal(20), services: { deviceCalendar } });
    expect(deviceCalendar.getEvents()).toHaveLength(1);

    await startCalendar({ services, memories: [] });

    expect(deviceCalendar.getEvents()).toHaveLength(20);
  });

  test('a failed write is reported, and retried on resume', async () => {
    const { store, services, calendar, saveFerry } = await startCalendar();
    calendar.onWrite.mockRejectedValueOnce(new Error('busy'));
    await saveFerry({ title: 'Boat' });
    expect(store.getState().calendarSync.problem).toBe('failed');

    await resumeApplication(services);

    expect(calendar.getEvents()).toEqual([{ ...FERRY_EVENT, title: 'Boat' }]);
  });

  test('an event deleted by hand returns the next day', async () => {
    const { services, calendar } = await startCalendar();
    const [event] = await calendar
      .getCalendars()[0]
      .listEvents({ startDate: FERRY.date, endDate: FERRY.date });
    await event.delete();

    await resumeNextDay(services);

    expect(calendar.getEvents()).toEqual([FERRY_EVENT]);
  });

  test('a calendar deleted by hand returns on resume', async () => {
    const { services, calendar } = await startCalendar();
    await calendar.getCalendars()[0].delete();

    await resumeApplication(services);

    expect(calendar.getEvents()).toEqual([FERRY_EVENT]);
  });

  test('it does not return in a cloud account that the user has not accepted', async () => {
    const { store, services, calendar } = await startCalendar();
    await calendar.getCalendars()[0].delete();
    calendar.getCloudAccountName.mockResolvedValue('iCloud');

    await resumeApplication(services);

    expect(calendar.getCalendars()).toEqual([]);
    expect(store.getState().settings.calendarSync).toBe(false);
  });

  test('a hidden calendar, which lists no events, gets no duplicates', async () => {
    const { services, calendar } = await startCalendar();
    calendar.getCalendars()[0].isVisible = false;

    await resumeNextDay(services);

    expect(calendar.getEvents()).toEqual([FERRY_EVENT]);
  });
});

describe('with more events than one audit compares', () => {
  const MEMORY_COUNT = 2 * AUDIT_EVENT_COUNT;
  const startLargeCalendar = () => startCalendar({ memories: buildJournal(MEMORY_COUNT) });

  test('a relaunch lists only some of the years', async () => {
    const { services, calendar } = await startLargeCalendar();
    const listEvents = jest.spyOn(calendar.getCalendars()[0], 'listEvents');

    await startCalendar({ services, memories: [] });

    const listedEvents = await Promise.all(listEvents.mock.results.map((result) => result.value));
    expect(listedEvents.flat().length).toBeLessThan(0.7 * MEMORY_COUNT);
  });

  test('successive audits restore the events deleted by hand in every year', async () => {
    const { services, calendar } = await startLargeCalendar();
    for (const date of ['2020-03-01', '2021-03-01']) {
      const [event] = await calendar.getCalendars()[0].listEvents({ startDate: date, endDate: date });
      await event.delete();
    }

    await resumeNextDay(services);
    await resumeNextDay(services);

    expect(calendar.getEvents()).toHaveLength(MEMORY_COUNT);
  });

  test('a new calendar with the id of a deleted one gets every event', async () => {
    const { services, calendar } = await startLargeCalendar();
    const [deletedCalendar] = calendar.getCalendars();
    await deletedCalendar.delete();
    const newCalendar = createInMemoryCalendar(deletedCalendar.id, calendar.onWrite);
    calendar.createCalendar.mockResolvedValueOnce(newCalendar);

    await resumeApplication(services);

    expect(newCalendar.getEvents()).toHaveLength(MEMORY_COUNT);
  });

  test('buying again adds the events of every year', async () => {
    const { store, services, calendar } = await startCalendar({ memories: [] });
    services.entitlements.setAccount('lapsed');
    await resumeApplication(services);
    await memoryTable.upsert(services.database, buildJournal(MEMORY_COUNT));
    store.dispatch(journalChanged({ origin: 'remote' }));
    await flushBackgroundWork();

    services.entitlements.setAccount('yearly');
    await resumeApplication(services);

    expect(calendar.getEvents()).toHaveLength(MEMORY_COUNT);
  });
});

describe('after a lapse', () => {
  async function startLapsedCalendar(options = {}) {
    const setup = await startCalendar(options);
    setup.services.entitlements.setAccount('lapsed');
    await resumeApplication(setup.services);
    return setup;
  }

  test.each([FERRY, MOON])('muting the $kind memory removes its event', async (memory) => {
    const { calendar, runCommand } = await startLapsedCalendar({ memories: [memory] });

    await runCommand(setMemoryMuted, memory.id, true);

    expect(calendar.getEvents()).toEqual([]);
  });

  test('deleting a memory removes its event', async () => {
    const { calendar, runCommand } = await startLapsedCalendar();

    await runCommand(deleteMemory, 'ferry');

    expect(calendar.getEvents()).toEqual([]);
  });

  test('a replaced title leaves the calendar', async () => {
    const { calendar, saveFerry } = await startLapsedCalendar();

    await saveFerry({ title: 'Boat' });

    expect(calendar.getEvents()).toEqual([{ ...FERRY_EVENT, title: 'Boat' }]);
  });

  test('a new memory gets no event', async () => {
    const { calendar, saveFerry } = await startLapsedCalendar({ memories: [] });

    await saveFerry();

    expect(calendar.getEvents()).toEqual([]);
  });

  test('buying again adds the missing events', async () => {
    const { services, calendar, saveFerry } = await startLapsedCalendar({ memories: [] });
    await saveFerry();

    services.entitlements.setAccount('yearly');
    await resumeApplication(services);

    expect(calendar.getEvents()).toEqual([FERRY_EVENT]);
  });

  test('a calendar deleted by hand does not return', async () => {
    const { services, calendar } = await startLapsedCalendar();
    await calendar.getCalendars()[0].delete();

    await resumeApplication(services);

    expect(calendar.getCalendars()).toEqual([]);
  });
});

test('removing the calendar during the first run stops the run', async () => {
  const deviceCalendar = createFakeDeviceCalendar();
  let finishWrite;
  deviceCalendar.onWrite.mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
  const { store } = await startCalendar({ memories: buildJournal(20), services: { deviceCalendar } });

  await store.dispatch(removeDeviceCalendar());
  finishWrite();
  await flushBackgroundWork();

  expect(deviceCalendar.getCalendars()).toEqual([]);
  expect(store.getState().calendarSync).toMatchObject({ progress: null, problem: null });
});

test('removal reports a calendar that it has no permission to delete', async () => {
  const { store, calendar } = await startCalendar();
  calendar.hasPermission.mockResolvedValue(false);

  expect(await store.dispatch(removeDeviceCalendar())).toBe(false);
});
