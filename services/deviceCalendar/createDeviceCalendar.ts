import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
  type Source,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { materialColors } from '@/constants/colors';

import { toJournalCalendar } from './toJournalCalendar';
import type { DeviceCalendar } from './types';

const CALENDAR_NAME = 'Volvelle';

/** iOS hides its local source while a cloud account has calendars. Of those accounts, iCloud accepts new ones. */
async function chooseIosSource(): Promise<Source> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  const writableSources = calendars
    .filter((calendar) => calendar.allowsModifications)
    .map(({ source }) => source);
  const sources = writableSources.length > 0 ? writableSources : getSourcesSync();
  return (
    sources.find((source) => source.type === SourceType.LOCAL) ??
    sources.find((source) => source.name === 'iCloud') ??
    getDefaultCalendarSync().source
  );
}

async function buildAccountDetails(): Promise<Parameters<typeof createCalendar>[0]> {
  if (Platform.OS === 'ios') return { entityType: EntityTypes.EVENT, sourceId: (await chooseIosSource()).id };
  return {
    name: CALENDAR_NAME,
    ownerAccount: CALENDAR_NAME,
    accessLevel: CalendarAccessLevel.OWNER,
    source: { name: CALENDAR_NAME, type: SourceType.LOCAL, isLocalAccount: true },
  };
}

/** Android's ids are row numbers: after a restore onto another phone, `calendarId` can name someone else's calendar. */
function isOwnCalendar({ id, source }: ExpoCalendar, calendarId: string | null): boolean {
  if (Platform.OS === 'ios') return id === calendarId;
  return source?.isLocalAccount === true && source.name === CALENDAR_NAME;
}

export function createDeviceCalendar(): DeviceCalendar {
  return {
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,
    async getCloudAccountName() {
      if (Platform.OS !== 'ios') return null;
      const source = await chooseIosSource();
      return source.type === SourceType.LOCAL ? null : source.name;
    },
    async findCalendar(calendarId) {
      const calendars = await getCalendars(EntityTypes.EVENT);
      const ownCalendar = calendars.find((calendar) => isOwnCalendar(calendar, calendarId));
      return ownCalendar ? toJournalCalendar(ownCalendar) : null;
    },
    async createCalendar() {
      const details = { title: CALENDAR_NAME, color: materialColors.brass, ...(await buildAccountDetails()) };
      return toJournalCalendar(await createCalendar(details));
    },
  };
}
