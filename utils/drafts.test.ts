import { buildPhoto, buildPlace, buildSong } from '@/test/factories';

import { createBlankDraft, findDraftError, findSuggestedDate, mergeDrafts } from './drafts';

const TODAY = '2027-06-14';
const buildDraft = (fields = {}) => ({ ...createBlankDraft('id', TODAY), ...fields });
const buildPhotos = (photoCount) => Array.from({ length: photoCount }, () => buildPhoto());

describe('findDraftError', () => {
  test.each([
    [null, { title: 'a'.repeat(120), note: '🎂'.repeat(10_000), photos: buildPhotos(10) }],
    ['titleTooLong', { title: 'a'.repeat(121) }],
    ['noteTooLong', { note: 'a'.repeat(10_001) }],
    ['tooManyPhotos', { photos: buildPhotos(11) }],
    ['futureDate', { date: '2027-06-15' }],
  ])('returns %s', (expectedError, fields) => {
    expect(findDraftError(buildDraft(fields), null, TODAY)).toBe(expectedError);
  });
});

describe('findSuggestedDate', () => {
  test.each([
    ['an earlier date', '2019-08-03', '2019-08-03'],
    ['the draft’s date', TODAY, undefined],
    ['a future date', '2031-01-01', undefined],
    ['no date', undefined, undefined],
  ])('handles a photo with %s', (_name, captureDate, expectedDate) => {
    expect(findSuggestedDate(buildDraft({ photos: [buildPhoto({ captureDate })] }), TODAY)).toBe(
      expectedDate,
    );
  });
});

describe('mergeDrafts', () => {
  test('fills the fields that the target lacks', () => {
    const fields = {
      title: 'Hydra',
      note: 'Peaches',
      categoryId: 'travel',
      song: buildSong(),
      place: buildPlace(),
    };

    expect(mergeDrafts(buildDraft(), buildDraft(fields))).toMatchObject(fields);
  });

  test('writes a second song and place into the note', () => {
    const target = buildDraft({ song: buildSong({ title: 'First' }), place: buildPlace({ name: 'Athens' }) });

    const merged = mergeDrafts(target, buildDraft({ song: buildSong(), place: buildPlace() }));

    expect(merged.note).toBe('Slow Harbour · The Lanterns\nHydra, Greece');
  });

  test('keeps photos beyond the limit, for the user to choose from', () => {
    const merged = mergeDrafts(
      buildDraft({ photos: buildPhotos(8) }),
      buildDraft({ photos: buildPhotos(5) }),
    );

    expect(merged.photos).toHaveLength(13);
  });
});
