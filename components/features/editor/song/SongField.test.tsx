import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { songTable } from '@/services/database/tables';
import { buildSong } from '@/test/factories';
import { renderApplication } from '@/test/support/renderApplication';

async function pressButton(name) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function openPicker(options = {}) {
  const result = await renderApplication({ path: 'settings', ...options });
  await pressButton('Add a memory');
  await pressButton('Add a song');
  return result;
}

async function typeSearch(term) {
  await fireEvent.changeText(await screen.findByLabelText('Search songs or artists'), term);
}

test('saves a catalogue song as a favourite', async () => {
  const { services } = await openPicker();

  await typeSearch('thin');
  await pressButton('Thin Air');
  await pressButton('Add song to favourites');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await songTable.getById(services.database, 'catalog-2')).toMatchObject({ favourite: true }),
  );
});

test('keeps the favourite mark of a song that is picked again', async () => {
  await openPicker({ songs: [buildSong({ id: 'catalog-1', favourite: true })] });

  await typeSearch('slow');
  await pressButton('Slow Harbour');

  expect(await screen.findByRole('button', { name: 'Remove song from favourites' })).toBeVisible();
});

test('ignores a late reply to an earlier search', async () => {
  const { services } = await openPicker();
  let resolveFirstSearch;
  services.musicCatalog.search.mockReturnValueOnce(new Promise((resolve) => (resolveFirstSearch = resolve)));
  await typeSearch('slow');
  await waitFor(() => expect(services.musicCatalog.search).toHaveBeenCalled());
  await typeSearch('thin');
  await screen.findByText('Thin Air');

  await act(async () => resolveFirstSearch([buildSong({ id: 'stale', title: 'Stale' })]));

  expect(screen.queryByText('Stale')).toBeNull();
});

test('retries a failed search', async () => {
  const { services } = await openPicker();
  services.musicCatalog.search.mockRejectedValueOnce(new Error('timeout'));
  await typeSearch('thin');

  await pressButton('Try again');

  expect(await screen.findByText('Thin Air')).toBeVisible();
});

test('takes a typed song when there is no catalogue', async () => {
  await openPicker({ services: { musicCatalog: null } });

  await fireEvent.changeText(await screen.findByLabelText('Song title'), 'Our song');
  await pressButton('Use this song');

  expect(await screen.findByRole('button', { name: 'Our song' })).toBeVisible();
});

test('refuses a link that is neither a web nor a music link', async () => {
  await openPicker({ services: { musicCatalog: null } });

  await fireEvent.changeText(await screen.findByLabelText('Link (optional)'), 'javascript:alert(1)');
  await pressButton('Use this song');

  expect(await screen.findByText(/Use a web link/)).toBeVisible();
});

test('keeps the typed song while the app lock covers the app', async () => {
  const { services } = await openPicker({ settings: { appLockEnabled: true, appLockTimeoutSeconds: 60 } });
  await pressButton('Type it in yourself');
  await fireEvent.changeText(await screen.findByLabelText('Song title'), 'Slow Harbour');

  await act(() => services.lifecycle.emit('background'));
  await act(() => services.lifecycle.emit('active'));

  expect(await screen.findByDisplayValue('Slow Harbour')).toBeOnTheScreen();
});

describe('a typed song', () => {
  async function typeSong() {
    await openPicker({ services: { musicCatalog: null } });
    await fireEvent.changeText(await screen.findByLabelText('Song title'), 'Our song');
  }

  test('is still there after the sheet was closed', async () => {
    await typeSong();

    await pressButton('Close');
    await pressButton('Add a song');

    expect(screen.getByLabelText('Song title')).toHaveDisplayValue('Our song');
  });

  test('is gone after it was used and removed', async () => {
    await typeSong();
    await pressButton('Use this song');
    await pressButton('Our song');

    await pressButton('Remove song');
    await pressButton('Add a song');

    expect(screen.getByLabelText('Song title')).toHaveDisplayValue('');
  });
});
