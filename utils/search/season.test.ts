import { getMatchSeason } from './season';

const getSeason = (dates) => getMatchSeason(dates.map((date) => ({ date, count: 1 })));

test.each([
  ['singleDay', 5, 5, ['2020-06-14', '2021-06-14']],
  ['singleMonth', 5, 5, ['2020-06-01', '2021-06-14']],
  ['mostlyMonth', 5, 5, ['2020-06-01', '2021-06-14', '2021-11-02']],
  ['mostlySeason', 11, 1, ['2020-12-20', '2021-01-05', '2021-02-09', '2021-07-01']],
  ['mostlySeason', 6, 7, ['2020-07-20', '2021-08-05']],
])('reports %s from month index %i to %i', (kind, firstMonthIndex, lastMonthIndex, dates) => {
  expect(getSeason(dates)).toMatchObject({ kind, firstMonthIndex, lastMonthIndex, matchCount: dates.length });
});

test('reports no season for matches in every quarter', () => {
  expect(getSeason(['2020-01-01', '2020-04-01', '2020-07-01', '2020-10-01']).kind).toBe('spread');
});

test('points at the busiest day of the busiest month', () => {
  expect(getSeason(['2020-03-01', '2020-06-02', '2020-06-14', '2021-06-14']).peakMonthDay).toBe('06-14');
});
