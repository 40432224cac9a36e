import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';

import type { Language } from '@/constants/languages';
import type { LocalDate, MonthDay, Timestamp } from '@/types/dates';

import { buildDate, parseDate } from './dates';

// Importing a locale also makes it moment's global one.
moment.locale('en');

const REFERENCE_LEAP_YEAR = 2024;
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];
const MONTH_DAY_FORMATS = {
  en: 'MMMM D',
  'en-gb': 'D MMMM',
  es: 'D [de] MMMM',
  fr: 'Do MMMM',
  de: 'D. MMMM',
};

/** The examples are US English. */
export interface DateFormatter {
  /** June 14, 2022 */
  formatDate(date: LocalDate): string;
  /** As `formatDate`, except in Spanish, whose long form does not fit a chip: `14 jun. 2022`. */
  formatCompactDate(date: LocalDate): string;
  /** June 14 */
  formatMonthDay(monthDay: MonthDay): string;
  /** Tue 14 Jun 2022 */
  formatStamp(date: LocalDate): string;
  /** Jun 2022 */
  formatMonthYear(date: LocalDate): string;
  /** Tuesday */
  formatWeekday(date: LocalDate): string;
  /** 9:00 AM, from `HH:mm` */
  formatTime(time: string): string;
  /** June 14, 2022, in the device's time zone */
  formatTimestamp(timestamp: Timestamp): string;
  /** 2 minutes ago */
  formatRelativeTime(timestamp: Timestamp, now: Timestamp): string;
  monthNames: string[];
  shortMonthNames: string[];
  /** Su, Mo, ...; index 0 is Sunday. */
  shortWeekdayNames: string[];
  /** 0 for Sunday, 1 for Monday. */
  firstWeekdayIndex: number;
}

export function createDateFormatter(language: Language, regionCode: string): DateFormatter {
  const locale = language === 'en' && !MONTH_FIRST_REGIONS.includes(regionCode) ? 'en-gb' : language;
  const localeData = moment.localeData(locale);
  const format = (date: LocalDate, pattern: string): string => parseDate(date).locale(locale).format(pattern);
  const monthNames = localeData.months();

  return {
    formatDate: (date) => format(date, 'LL'),
    formatCompactDate: (date) => format(date, locale === 'es' ? 'D MMM YYYY' : 'LL'),
    formatMonthDay: (monthDay) => format(buildDate(REFERENCE_LEAP_YEAR, monthDay), MONTH_DAY_FORMATS[locale]),
    formatStamp: (date) => format(date, locale === 'de' ? 'dd D. MMM YYYY' : 'ddd D MMM YYYY'),
    formatMonthYear: (date) => format(date, 'MMM YYYY'),
    formatWeekday: (date) => format(date, 'dddd'),
    formatTime: (time) => moment.utc(time, 'HH:mm').locale(locale).format('LT'),
    formatTimestamp: (timestamp) => moment(timestamp).locale(locale).format('LL'),
    formatRelativeTime: (timestamp, now) => moment(timestamp).locale(locale).from(now),
    monthNames,
    shortMonthNames: monthNames.map((_, month) => moment.utc({ month }).locale(locale).format('MMM')),
    shortWeekdayNames: localeData.weekdaysMin(),
    firstWeekdayIndex: localeData.firstDayOfWeek(),
  };
}
