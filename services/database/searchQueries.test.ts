import { buildMemory, buildPhoto, buildPlace, buildSong, buildWriteContext } from '@/test/factories';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';
import { parseSearchTerms } from '@/utils/search/matching';

import { deleteMemory, restoreMemory } from './memoryCommands';
import { purgeMemories } from './memoryPurge';
import { INDEX_CHUNK_SIZE, updateSearchIndex } from './searchIndex';
import { getMatchCounts, SEARCH_PAGE_SIZE, searchMemories } from './searchQueries';
import { memoryTable, placeTable, songTable } from './tables';

const NO_FILTERS = { categoryId: null, year: null, hasPhoto: false, hasSong: false, hasPlace: false };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const addMemories = (...memories) => memoryTable.upsert(database, memories.map(buildMemory));
const buildCriteria = (query, filters = {}) => ({
  ...NO_FILTERS,
  ...filters,
  terms: parseSearchTerms(query),
});

async function findIds(query, filters = {}) {
  const { results } = await searchMemories(database, buildCriteria(query, filters));
  return results.map((result) => result.memory.id).sort();
}

describe('matching', () => {
  const NOTES = {
    beijing: '今天去了北京',
    composed: 'Crème brûlée'.normalize('NFC'),
    decomposed: 'Crème brûlée'.normalize('NFD'),
    moscow: 'Москва',
    cake: 'cake 🎂 after',
    number: '1000 steps',
    symbols: '5% a_b it’s "so" [x] 2*3 why? c:\\d',
  };

  beforeEach(() => addMemories(...Object.entries(NOTES).map(([id, note]) => ({ id, title: '', note }))));

  test.each([
    ['北京', ['beijing']],
    ['creme', ['composed', 'decomposed']],
    ['BRÛLÉE', ['composed', 'decomposed']],
    ['москва', ['moscow']],
    ['🎂', ['cake']],
    ['after', ['cake']],
    ['100%', []],
    ['after cake', ['cake']],
    ['cake москва', []],
    ["' OR 1=1 --", []],
  ])('"%s" finds exactly %j', async (query, expectedIds) => {
    expect(await findIds(query)).toEqual(expectedIds);
  });

  test.each(['%', '_', "it's", '"so"', '[x]', '[', ']', '*', '?', '\\'])(
    'treats %s as plain text',
    async (query) => {
      expect(await findIds(query)).toEqual(['symbols']);
    },
  );

  test('leaves the stored text unchanged', async () => {
    await findIds('creme');

    const memories = await memoryTable.select(database, '');

    expect(Object.fromEntries(memories.map(({ id, note }) => [id, note]))).toEqual(NOTES);
  });
});

describe('fields and filters', () => {
  beforeEach(async () => {
    await songTable.upsert(database, [buildSong({ id: 'song' })]);
    await placeTable.upsert(database, [buildPlace({ id: 'place' })]);
    await addMemories(
      { id: 'titled', title: 'Ferry', date: '2020-12-31' },
      { id: 'withSong', songId: 'song' },
      { id: 'withPlace', placeId: 'place', categoryId: 'travel' },
      { id: 'withPhoto', photos: [buildPhoto()], songId: 'missing', placeId: 'missing' },
    );
  });

  test.each([
    ['ferry', {}, ['titled']],
    ['harbour', {}, ['withSong']],
    ['lanterns', {}, ['withSong']],
    ['hydra', {}, ['withPlace']],
    ['greece', {}, ['withPlace']],
    ['', { year: 2020 }, ['titled']],
    ['', { categoryId: 'travel' }, ['withPlace']],
    ['', { hasPhoto: true }, ['withPhoto']],
    ['', { hasSong: true }, ['withSong']],
    ['', { hasPlace: true }, ['withPlace']],
    ['ferry', { hasPhoto: true }, []],
  ])('"%s" with %j finds %j', async (query, filters, expectedIds) => {
    expect(await findIds(query, filters)).toEqual(expectedIds);
  });
});

describe('index maintenance', () => {
  const memory = { id: 'memory', note: 'snow', songId: 'song', placeId: 'place' };
  const getEntries = () => database.getAllAsync('SELECT * FROM searchEntries', []);

  beforeEach(async () => {
    await placeTable.upsert(database, [buildPlace({ id: 'place' })]);
    await addMemories(memory);
    await findIds('snow');
  });

  test('follows repeated edits', async () => {
    await addMemories({ ...memory, note: 'hail' });
    await addMemories({ ...memory, note: 'rain' });

    expect([await findIds('snow'), await findIds('hail'), await findIds('rain')]).toEqual([
      [],
      [],
      ['memory'],
    ]);
  });

  test('keeps one entry after a date change', async () => {
    await addMemories({ ...memory, date: '2019-01-02' });

    expect(await getMatchCounts(database, buildCriteria('snow'))).toEqual([{ date: '2019-01-02', count: 1 }]);
  });

  test('includes a song that arrives after its memory', async () => {
    await songTable.upsert(database, [buildSong({ id: 'song' })]);

    expect(await findIds('harbour')).toEqual(['memory']);
  });

  test('follows a renamed place', async () => {
    await placeTable.upsert(database, [buildPlace({ id: 'place', name: 'Naxos' })]);

    expect([await findIds('hydra'), await findIds('naxos')]).toEqual([[], ['memory']]);
  });

  test.each(['UPDATE places SET deletedAt = 1', 'DELETE FROM places'])(
    'drops the place after %s',
    async (sql) => {
      await database.execAsync(sql);

      expect([await findIds('hydra'), await findIds('snow')]).toEqual([[], ['memory']]);
    },
  );

  test('omits a deleted memory until it is restored', async () => {
    await deleteMemory(database, buildWriteContext(), 'memory');
    expect(await findIds('snow')).toEqual([]);

    await restoreMemory(database, buildWriteContext(), 'memory');
    expect(await findIds('snow')).toEqual(['memory']);
  });

  test('keeps no text of a purged memory, even before the next indexing', async () => {
    await deleteMemory(database, buildWriteContext(), 'memory');
    await purgeMemories(database, buildWriteContext(), ['memory']);

    expect(await getEntries()).toEqual([]);
  });

  test('keeps no text of a removed row', async () => {
    await database.execAsync('DELETE FROM memories');

    expect(await getEntries()).toEqual([]);
  });
});

describe('with more stale entries than one chunk', () => {
  const buildOldMemories = (fields = {}) =>
    Array.from({ length: 4 * INDEX_CHUNK_SIZE - 1 }, () => ({ date: '2001-01-01', note: 'old', ...fields }));

  test('finds the newest memory at once', async () => {
    await addMemories(...buildOldMemories(), { id: 'newest', date: '2026-01-01', note: 'snow' });

    expect(await findIds('snow')).toEqual(['newest']);
  });

  test('reports the searched fraction of the journal', async () => {
    await addMemories(...buildOldMemories(), {});

    expect((await searchMemories(database, buildCriteria('snow'))).progress).toBe(0.25);
  });

  test('is complete after indexing, even if every stale memory is deleted', async () => {
    await addMemories(...Array.from({ length: 6 }, () => buildOldMemories({ deletedAt: 1 })).flat());

    await updateSearchIndex(database);

    expect((await searchMemories(database, buildCriteria('old'))).progress).toBeNull();
  });

  test('counts every match', async () => {
    const memories = buildOldMemories();
    await addMemories(...memories);

    expect(await getMatchCounts(database, buildCriteria('old'))).toEqual([
      { date: '2001-01-01', count: memories.length },
    ]);
  });
});

test('pages through every match once, newest first, across indexing chunks', async () => {
  const matchCount = SEARCH_PAGE_SIZE * 10;
  await addMemories(...Array.from({ length: matchCount }, (_, index) => ({ date: `202${index % 7}-06-14` })));

  const memories = [];
  let cursor = null;
  do {
    const page = await searchMemories(database, buildCriteria('memory'), cursor);
    memories.push(...page.results.map((result) => result.memory));
    cursor = page.nextCursor;
  } while (cursor);

  const dates = memories.map((memory) => memory.date);
  expect(new Set(memories.map((memory) => memory.id)).size).toBe(matchCount);
  expect(dates).toHaveLength(matchCount);
  expect(dates).toEqual([...dates].sort().reverse());
});
