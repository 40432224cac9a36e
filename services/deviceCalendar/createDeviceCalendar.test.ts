import { createCalendar, getCalendars, getSourcesSync } from 'expo-calendar';
import { Platform } from 'react-native';

import { systemClock } from '../clock/systemClock';
import { createDeviceCalendar } from './createDeviceCalendar';
import { toJournalCalendar } from './toJournalCalendar';

jest.mock('expo-calendar', () => ({
  Availability: { FREE: 'free' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  Frequency: { YEARLY: 'yearly' },
  SourceType: { LOCAL: 'local' },
  createCalendar: jest.fn(async () => ({ id: 'created' })),
  getCalendars: jest.fn(),
  getSourcesSync: jest.fn(),
}));

const EVENT = { memoryId: 'a b', date: '2024-03-10', title: 'Ferry', repeatsYearly: false };
const MARCH_10 = { startDate: '2024-03-10', endDate: '2024-03-10' };
const LOCAL_SOURCE = { id: 'local-source', type: 'local', name: 'Default' };
const CLOUD_SOURCE = { id: 'cloud-source', type: 'caldav', name: 'iCloud' };

function createNativeCalendar(events = []) {
  return {
    createEvent: async (details) => events.push({ id: 'event', ...details }),
    listEvents: async () => events,
  };
}

describe.each([
  ['Australia/Sydney', '2024-03-09T13:00:00Z'],
  ['America/Los_Angeles', '2024-03-10T08:00:00Z'],
])('in %s', (timeZone, localMidnight) => {
  beforeEach(() => jest.spyOn(systemClock, 'getTimeZone').mockReturnValue(timeZone));

  test('a memory of 10 March is an all-day event on 10 March', async () => {
    const events = [];

    await toJournalCalendar(createNativeCalendar(events)).createEvent(EVENT);

    const expectedTimes = Platform.select({
      ios: { startDate: new Date(localMidnight), endDate: new Date(localMidnight) },
      android: {
        startDate: new Date('2024-03-10T00:00:00Z'),
        endDate: new Date('2024-03-11T00:00:00Z'),
        timeZone: 'UTC',
      },
    });
    expect(events).toMatchObject([
      { title: 'Ferry', notes: 'volvelle://memory/a%20b', allDay: true, ...expectedTimes },
    ]);
  });

  test.each([false, true])('an event with repeatsYearly %s reads back as written', async (repeatsYearly) => {
    const calendar = toJournalCalendar(createNativeCalendar());

    await calendar.createEvent({ ...EVENT, repeatsYearly });

    expect(await calendar.listEvents(MARCH_10)).toMatchObject([{ ...EVENT, repeatsYearly }]);
  });
});

test('an event that the user added to the calendar is not listed', async () => {
  const events = [{ title: 'Dentist', notes: null, startDate: '2024-03-10T12:00:00Z' }];

  expect(await toJournalCalendar(createNativeCalendar(events)).listEvents(MARCH_10)).toEqual([]);
});

test('deleting a yearly event deletes its later occurrences', async () => {
  const series = { delete: jest.fn() };
  const getOccurrenceSync = jest.fn(() => series);
  const events = [
    {
      notes: 'volvelle://memory/a',
      startDate: '2024-03-10T12:00:00Z',
      recurrenceRule: {},
      getOccurrenceSync,
    },
  ];
  const [event] = await toJournalCalendar(createNativeCalendar(events)).listEvents(MARCH_10);

  await event.delete();

  expect(getOccurrenceSync).toHaveBeenCalledWith({ futureEvents: true });
  expect(series.delete).toHaveBeenCalled();
});

test('a new calendar is local where the phone allows it', async () => {
  getCalendars.mockResolvedValue(
    [CLOUD_SOURCE, LOCAL_SOURCE].map((source) => ({ source, allowsModifications: true })),
  );

  await createDeviceCalendar().createCalendar();

  const expectedAccount = Platform.select({
    ios: { sourceId: 'local-source' },
    android: { source: { isLocalAccount: true } },
  });
  expect(createCalendar.mock.lastCall[0]).toMatchObject({ title: 'Volvelle', ...expectedAccount });
});

test('only iOS needs a cloud account when every calendar is in one', async () => {
  getCalendars.mockResolvedValue([{ source: CLOUD_SOURCE, allowsModifications: true }]);
  getSourcesSync.mockReturnValue([LOCAL_SOURCE, CLOUD_SOURCE]);

  expect(await createDeviceCalendar().getCloudAccountName()).toBe(Platform.OS === 'ios' ? 'iCloud' : null);
});

test('another calendar is never taken for the app’s own', async () => {
  // On Android the stored id can match after a restore; on iOS only the title can.
  const id = Platform.select({ ios: 'other', android: '7' });
  getCalendars.mockResolvedValue([{ id, title: 'Volvelle', source: CLOUD_SOURCE }]);

  expect(await createDeviceCalendar().findCalendar('7')).toBeNull();
});

test('the app’s own calendar is found', async () => {
  getCalendars.mockResolvedValue([{ id: '7', source: { name: 'Volvelle', isLocalAccount: true } }]);

  expect(await createDeviceCalendar().findCalendar('7')).toMatchObject({ id: '7' });
});
