import { buildMonthGrid, listSelectableYears, replaceMonth, replaceYear } from './calendarGrid';

test.each([
  [0, 4],
  [1, 3],
])('with first weekday %i, Thursday 2024-02-01 is at index %i', (firstWeekdayIndex, expectedIndex) => {
  expect(buildMonthGrid('2024-02-10', firstWeekdayIndex).indexOf('2024-02-01')).toBe(expectedIndex);
});

test.each([
  ['2024-02-10', '2024-02-29'],
  ['2023-02-10', '2023-02-28'],
])('the grid of %s ends on %s', (date, expectedDate) => {
  expect(buildMonthGrid(date, 0).at(-1)).toBe(expectedDate);
});

test('replaceYear moves a leap day to 02-28 in a common year', () => {
  expect(replaceYear('2024-02-29', 2023)).toBe('2023-02-28');
});

test('replaceMonth moves the 31st to the last day of a shorter month', () => {
  expect(replaceMonth('2024-01-31', 1)).toBe('2024-02-29');
});

test('the years reach back to a date before 1900', () => {
  expect(listSelectableYears('1847-07-20', '2027-06-14').at(-1)).toBe(1847);
});
