import { getStartOfDay } from './startOfDay';

test.each([
  ['2024-03-10', 'UTC', '2024-03-10T00:00:00Z'],
  ['2024-03-10', 'America/Los_Angeles', '2024-03-10T08:00:00Z'],
  ['2024-03-11', 'America/Los_Angeles', '2024-03-11T07:00:00Z'],
  ['2024-03-10', 'Asia/Kathmandu', '2024-03-09T18:15:00Z'],
  ['2024-03-10', 'Pacific/Kiritimati', '2024-03-09T10:00:00Z'],
  // The clocks went from 23:59 to 01:00.
  ['2024-09-08', 'America/Santiago', '2024-09-08T04:00:00Z'],
])('%s in %s starts at %s', (date, timeZone, expectedTime) => {
  expect(getStartOfDay(date, timeZone)).toBe(Date.parse(expectedTime));
});
