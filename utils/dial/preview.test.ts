import fc from 'fast-check';

import { buildMemory, buildPhoto } from '@/test/factories';
import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { isAnniversary } from '@/utils/anniversaries';
import { addDays } from '@/utils/dates';

import { findNextReturnDate, getReturningMemories, rankPreviewMemories } from './preview';

const TODAY = '2027-06-14';

describe('rankPreviewMemories', () => {
  test.each([
    ['a milestone to a photo', { date: '2022-06-14' }, { date: '2020-06-14', photos: [buildPhoto()] }],
    ['a photo among milestones', { date: '2026-06-14', photos: [buildPhoto()] }, { date: '2017-06-14' }],
    ['a personal memory to a world event', { date: '2024-06-14' }, { date: '2017-06-14', kind: 'event' }],
    ['the start of an entry to its continuation', {}, { continuationOfId: 'first-part' }],
    ['the older of two equals', { date: '2020-06-14' }, { date: '2024-06-14' }],
  ])('prefers %s', (_, preferredFields, otherFields) => {
    const [preferred, other] = [buildMemory(preferredFields), buildMemory(otherFields)];

    expect(rankPreviewMemories([other, preferred], TODAY)).toEqual([preferred, other]);
  });

  test('leaves out a muted memory', () => {
    expect(rankPreviewMemories([buildMemory({ isMuted: true })], TODAY)).toEqual([]);
  });
});

describe('getReturningMemories', () => {
  test('orders the years from the oldest', () => {
    const memories = ['2026-06-14', '2017-06-14', '2022-06-14'].map((date) => buildMemory({ date }));

    expect(getReturningMemories(memories, TODAY).map(({ date }) => date)).toEqual([
      '2017-06-14',
      '2022-06-14',
      '2026-06-14',
    ]);
  });

  test.each([{ isMuted: true }, { kind: 'event' }, { date: TODAY }])(
    'leaves out a memory with %j',
    (fields) => {
      expect(getReturningMemories([buildMemory(fields)], TODAY)).toEqual([]);
    },
  );
});

describe('findNextReturnDate', () => {
  test('returns the first day with an anniversary', () => {
    const anyToday = fc.integer({ min: 0, max: 1500 }).map((dayCount) => addDays('2024-01-01', dayCount));
    const anyAges = fc.uniqueArray(fc.integer({ min: 0, max: 3000 }), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(anyToday, anyAges, (today, ages) => {
        const dates = ages.map((dayCount) => addDays(today, -dayCount)).sort();
        let expected = today;
        while (!dates.some((date) => isAnniversary(date, expected))) expected = addDays(expected, 1);

        expect(
          findNextReturnDate(
            dates.map((date) => ({ date, resurfacingCount: 1 })),
            today,
          ),
        ).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns null when every memory is muted', () => {
    expect(findNextReturnDate([{ date: '2022-06-17', resurfacingCount: 0 }], TODAY)).toBeNull();
  });
});
