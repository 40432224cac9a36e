import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { INDEX_CHUNK_SIZE } from '@/services/database/searchIndex';
import { SEARCH_PAGE_SIZE } from '@/services/database/searchQueries';
import { buildMemory, buildPhoto, buildPlace } from '@/test/factories';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const MEMORIES = [
  buildMemory({ title: 'Sledging', note: 'Deep Snow at last.', date: '2021-01-09', photos: [buildPhoto()] }),
  buildMemory({ title: 'School closed', note: 'More snow.', date: '2024-01-20' }),
  buildMemory({ title: 'Ferry', date: '2022-06-14', placeId: 'hydra' }),
];

const openSearch = (memories = MEMORIES) =>
  renderApplication({ path: 'search', memories, places: [buildPlace({ id: 'hydra' })] });
const typeQuery = (query) => fireEvent.changeText(screen.getByLabelText('Search your journal'), query);

async function findMatches() {
  return (await screen.findAllByTestId('search-match')).map((match) => match.props.children);
}

test('highlights the matches, newest first', async () => {
  await openSearch();

  await typeQuery('SNOW');

  expect(await findMatches()).toEqual(['snow', 'Snow']);
});

test('names the season of the matches', async () => {
  await openSearch();

  await typeQuery('snow');

  expect(await screen.findByText('Always in January')).toBeVisible();
  expect(screen.getByText('2 memories')).toBeVisible();
});

test('shows the place that matched', async () => {
  await openSearch();

  await typeQuery('hyd');

  expect(await findMatches()).toEqual(['Hyd']);
});

test('a result opens its memory', async () => {
  await openSearch();
  await typeQuery('snow');

  await pressButton(/Sledging/);

  expect(await screen.findByRole('heading', { name: 'Sledging' })).toBeVisible();
});

test('a filter alone lists its memories', async () => {
  await openSearch();

  await fireEvent.press(screen.getByRole('button', { name: 'Year' }));
  await fireEvent.press(await screen.findByRole('radio', { name: '2024' }));

  expect(await screen.findByText('School closed')).toBeVisible();
  expect(screen.queryByText('Sledging')).toBeNull();
});

test('offers to clear filters that hide every match', async () => {
  await openSearch();
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Photo' }));
  await typeQuery('more');

  await pressButton('Clear filters');

  expect(await screen.findByText('School closed')).toBeVisible();
});

test('clearing the query returns to the start', async () => {
  await openSearch();
  await typeQuery('volcano');
  await screen.findByText('No memories match');

  await typeQuery('');

  expect(await screen.findByText('Every word has a season')).toBeVisible();
});

test('loads the next page at the end of the list', async () => {
  await openSearch(Array.from({ length: SEARCH_PAGE_SIZE + 1 }, () => buildMemory()));
  await typeQuery('memory');
  await screen.findByText(`${SEARCH_PAGE_SIZE + 1} memories`);

  await fireEvent(screen.getByTestId('search-results'), 'endReached');

  await waitFor(() =>
    expect(screen.getByTestId('search-results').props.data).toHaveLength(SEARCH_PAGE_SIZE + 1),
  );
});

describe('in a journal that is still being indexed', () => {
  const PARTIAL_TITLE = 'Still searching older memories';

  beforeEach(async () => {
    const newerMemories = Array.from({ length: INDEX_CHUNK_SIZE }, () => buildMemory({ date: '2026-03-01' }));
    await openSearch([...MEMORIES, ...newerMemories]);
    await typeQuery('snow');
    await screen.findByText(PARTIAL_TITLE);
  });

  test('does not claim that nothing matches', () => {
    expect(screen.queryByText('No memories match')).toBeNull();
  });

  test('completes the results by itself', async () => {
    expect(await findMatches()).toEqual(['snow', 'Snow']);
    expect(screen.queryByText(PARTIAL_TITLE)).toBeNull();
  });
});

test('a failed search can be retried', async () => {
  const { services } = await openSearch();
  const read = jest.spyOn(services.database, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));
  await typeQuery('snow');
  await screen.findByText('The search didn’t finish');

  read.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Sledging')).toBeVisible();
});
