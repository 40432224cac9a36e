import { addMinutes, getLocalTime, getStartOfDay, getZonedTimestamp } from './localTime';

test.each([
  ['09:00', 5, '09:05'],
  ['23:30', 60, '00:30'],
  ['00:00', -5, '23:55'],
])('addMinutes(%s, %i) is %s', (time, minuteCount, expected) => {
  expect(addMinutes(time, minuteCount)).toBe(expected);
});

test('getLocalTime writes the hour after midnight as 00', () => {
  expect(getLocalTime(Date.parse('2027-06-13T15:07:00Z'), 'Asia/Tokyo')).toBe('00:07');
});

test.each([
  ['a zone ahead of UTC', '2027-01-01', '09:00', 'Pacific/Auckland', '2026-12-31T20:00:00Z'],
  ['a fractional offset', '2027-06-14', '09:00', 'Asia/Kathmandu', '2027-06-14T03:15:00Z'],
  ['the morning after a clock change', '2027-03-14', '09:00', 'America/New_York', '2027-03-14T13:00:00Z'],
  ['a skipped time', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00Z'],
  ['a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00Z'],
])('getZonedTimestamp resolves %s', (_, date, time, timeZone, expected) => {
  expect(getZonedTimestamp(date, time, timeZone)).toBe(Date.parse(expected));
});

test.each([
  ['2024-03-10', 'UTC', '2024-03-10T00:00:00Z'],
  ['2024-03-10', 'America/Los_Angeles', '2024-03-10T08:00:00Z'],
  ['2024-03-11', 'America/Los_Angeles', '2024-03-11T07:00:00Z'],
  ['2024-03-10', 'Asia/Kathmandu', '2024-03-09T18:15:00Z'],
  ['2024-03-10', 'Pacific/Kiritimati', '2024-03-09T10:00:00Z'],
  // The clocks went from 23:59 to 01:00.
  ['2024-09-08', 'America/Santiago', '2024-09-08T04:00:00Z'],
])('getStartOfDay(%s, %s) is %s', (date, timeZone, expectedTime) => {
  expect(getStartOfDay(date, timeZone)).toBe(Date.parse(expectedTime));
});
