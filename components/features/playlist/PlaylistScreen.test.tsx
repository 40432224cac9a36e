import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MusicAuthorizationError } from '@/services/musicCatalog/types';
import { PAGE_SIZE } from '@/store/api/pagination';
import { buildMemory, buildSong } from '@/test/factories';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const typedSong = buildSong({ title: 'Song typed in', url: 'spotify:track:1', favourite: true });
const songs = [
  buildSong({ id: 'late', title: 'Song late', favourite: true }),
  buildSong({ id: 'early', title: 'Song early', favourite: true }),
  buildSong({ id: 'plain', title: 'Song without a heart' }),
  buildSong({ id: 'deleted', title: 'Song of a deleted memory', favourite: true }),
  typedSong,
];
const memories = [
  buildMemory({ date: '2024-01-01', songId: 'late' }),
  buildMemory({ date: '2019-01-01', songId: 'early', title: 'First dance', note: 'The whole note' }),
  buildMemory({ date: '2020-01-01', songId: 'plain' }),
  buildMemory({ date: '2021-01-01', songId: 'deleted', deletedAt: 1 }),
  buildMemory({ date: '2025-01-01', songId: typedSong.id }),
];

function renderPlaylist(services = {}) {
  return renderApplication({ path: 'playlist', songs, memories, services });
}

test('lists the favourite songs of live memories in date order', async () => {
  await renderPlaylist();

  const titles = await screen.findAllByText(/^Song /);

  expect(titles.map((title) => title.children[0])).toEqual(['Song early', 'Song late', 'Song typed in']);
});

test('shows the empty state without favourites', async () => {
  await renderApplication({ path: 'playlist' });

  expect(await screen.findByText('No songs yet')).toBeVisible();
});

test("leads to a song's memory", async () => {
  await renderPlaylist();

  await pressButton('Song early');
  await fireEvent.press(await screen.findByText('First dance'));

  expect(await screen.findByText('The whole note')).toBeVisible();
});

test("shows a song's later memories on request", async () => {
  const firstPage = Array.from({ length: PAGE_SIZE }, () =>
    buildMemory({ date: '2019-01-01', songId: 'early' }),
  );
  const lastMemory = buildMemory({ date: '2026-01-01', songId: 'early', title: 'Last dance' });
  await renderApplication({ path: 'playlist', songs, memories: [...firstPage, lastMemory] });
  await pressButton('Song early');

  await pressButton('Show more memories');

  expect(await screen.findByText('Last dance')).toBeVisible();
});

test('removes a song from the playlist', async () => {
  await renderPlaylist();

  await pressButton('Song early');
  await pressButton('Remove from playlist');

  expect(await screen.findByText('2 favourite songs, 2024 to 2025')).toBeVisible();
});

test("creates a free user's playlist from the catalogue songs, and names those left out", async () => {
  const { services } = await renderPlaylist();

  await pressButton('Create playlist in music app');

  expect(await screen.findByText(/is in your music app\. 1 song/)).toBeVisible();
  expect(services.musicCatalog.createPlaylist).toHaveBeenCalledWith('The years so far', ['early', 'late']);
});

test.each([
  [new MusicAuthorizationError(), /isn’t allowed to use your music app/],
  [new Error('timeout'), /wasn’t created/],
])('explains a creation that rejects with %s', async (error, expectedMessage) => {
  const { services } = await renderPlaylist();
  services.musicCatalog.createPlaylist.mockRejectedValue(error);

  await pressButton('Create playlist in music app');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('offers only the file when there is no catalogue', async () => {
  const { services } = await renderPlaylist({ musicCatalog: null });

  await pressButton('Share as a file');

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
  expect(screen.queryByText('Create playlist in music app')).toBeNull();
});

test("opens a typed song's link", async () => {
  const { services } = await renderPlaylist();

  await pressButton('Open Song typed in in your music app');

  expect(services.links.openUrl).toHaveBeenCalledWith('spotify:track:1');
});

test('plays one preview at a time', async () => {
  const { services } = await renderPlaylist();

  await pressButton('Play a preview of Song early');
  await pressButton('Play a preview of Song late');

  await waitFor(() =>
    expect(services.audioPlayer.getPlayingUris()).toEqual(['https://music.example/late.m4a']),
  );
});

test.each([
  ['the screen', () => fireEvent.press(screen.getByRole('tab', { name: 'Settings' }))],
  ['the app', (services) => act(() => services.lifecycle.emit('background'))],
])('stops the preview on leaving %s', async (_description, leave) => {
  const { services } = await renderPlaylist();
  await pressButton('Play a preview of Song early');
  await waitFor(() => expect(services.audioPlayer.getPlayingUris()).toHaveLength(1));

  await leave(services);

  await waitFor(() => expect(services.audioPlayer.getPlayingUris()).toEqual([]));
});
