import { createDateFormatter } from './dateFormatter';

test.each([
  ['en', 'US', 'June 1, 2022', 'June 1'],
  ['en', 'GB', '1 June 2022', '1 June'],
  ['es', 'ES', '1 de junio de 2022', '1 de junio'],
  ['fr', 'FR', '1 juin 2022', '1er juin'],
  ['de', 'DE', '1. Juni 2022', '1. Juni'],
])('formats dates for %s-%s', (language, regionCode, expectedDate, expectedMonthDay) => {
  const formatter = createDateFormatter(language, regionCode);

  expect([formatter.formatDate('2022-06-01'), formatter.formatMonthDay('06-01')]).toEqual([
    expectedDate,
    expectedMonthDay,
  ]);
});

test('the compact date abbreviates the Spanish month', () => {
  expect(createDateFormatter('es', 'ES').formatCompactDate('2022-09-14')).toBe('14 sep. 2022');
});

test('writes the day of a German stamp as an ordinal', () => {
  expect(createDateFormatter('de', 'DE').formatStamp('2022-06-14')).toBe('Di 14. Juni 2022');
});

test('formats the leap day', () => {
  expect(createDateFormatter('en', 'US').formatMonthDay('02-29')).toBe('February 29');
});
