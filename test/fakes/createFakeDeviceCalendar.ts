import { createInMemoryCalendar, type InMemoryCalendar } from '@/dev/standIns/createInMemoryCalendar';

export function createFakeDeviceCalendar() {
  const calendars: InMemoryCalendar[] = [];
  const getCalendars = () => calendars.filter((calendar) => !calendar.isDeleted);
  /** Called once for each event that is created, updated or deleted. */
  const onWrite = jest.fn(async () => {});
  const hasPermission = jest.fn(async () => true);

  return {
    onWrite,
    getCalendars,
    getEvents: () => getCalendars().flatMap((calendar) => calendar.getEvents()),
    hasPermission,
    requestPermission: jest.fn(() => hasPermission()),
    getCloudAccountName: jest.fn(async () => null),
    async findCalendar(calendarId: string | null) {
      if (!(await hasPermission())) throw new Error('The calendar permission is missing');
      return getCalendars().find((calendar) => calendar.id === calendarId) ?? null;
    },
    createCalendar: jest.fn(async () => {
      calendars.push(createInMemoryCalendar(`calendar-${calendars.length + 1}`, onWrite));
      return calendars.at(-1);
    }),
  };
}
