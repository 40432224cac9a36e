import { BUILT_IN_CATEGORY_KEYS } from '@/constants/builtInCategories';
import { LANGUAGES } from '@/constants/languages';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { buildDate, isLocalDate, MONTH_DAYS } from '@/utils/dates';

import { getBundledEvents } from './getBundledEvents';

function getAllEvents(language) {
  return MONTH_DAYS.flatMap((monthDay) => getBundledEvents(monthDay, language));
}

test('the keyword rules give every day all five categories', () => {
  const incompleteDays = MONTH_DAYS.filter((monthDay) => {
    const categories = new Set(getBundledEvents(monthDay, 'en').map(({ category }) => category));
    return categories.size < BUILT_IN_CATEGORY_KEYS.length;
  });

  expect(incompleteDays).toEqual([]);
});

test('every day has at least six events', () => {
  expect(MONTH_DAYS.filter((monthDay) => getBundledEvents(monthDay, 'en').length < 6)).toEqual([]);
});

test('no two events have the same id', () => {
  const ids = getAllEvents('en').map(({ id }) => id);

  expect(new Set(ids).size).toBe(ids.length);
});

test('every event has a date that exists', () => {
  expect(getAllEvents('en').filter(({ year, monthDay }) => !isLocalDate(buildDate(year, monthDay)))).toEqual(
    [],
  );
});

test.each(LANGUAGES)('every sentence in %s fits the title of a memory', (language) => {
  expect(getAllEvents(language).filter(({ text }) => !text || text.length > MAX_TITLE_LENGTH)).toEqual([]);
});

test('reading a day loads no other month', () => {
  const loadAugust = jest.fn();
  jest.isolateModules(() => {
    jest.doMock('@/assets/world-events/08.json', loadAugust);
    jest.requireActual('./getBundledEvents').getBundledEvents('07-20', 'en');
    jest.dontMock('@/assets/world-events/08.json');
  });

  expect(loadAugust).not.toHaveBeenCalled();
});
