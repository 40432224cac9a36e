import { screen } from '@testing-library/react-native';

import { buildMemory, buildPhoto, buildSong } from '@/test/factories';
import { renderApplication } from '@/test/support/renderApplication';

async function renderCard(fields, options = {}) {
  const memory = buildMemory(fields);
  await renderApplication({ memories: [memory], path: 'day/06-14', ...options });
  return screen.findByTestId(`memory-card-${memory.id}`);
}

test('shows the note once when there is no title', async () => {
  expect(await renderCard({ title: '', note: 'Peaches on deck' })).toHaveTextContent('Peaches on deck');
});

test('names a memory that has only a song after the song', async () => {
  const song = buildSong();

  await renderCard({ title: '', songId: song.id }, { songs: [song] });

  expect(screen.getByText('Slow Harbour')).toBeVisible();
});

test('counts the photos of a memory without text', async () => {
  await renderCard({ title: '', photos: [buildPhoto(), buildPhoto(), buildPhoto()] });

  expect(screen.getByText('3 photos')).toBeVisible();
});

test('shows a placeholder for a photo whose file is missing', async () => {
  await renderCard({ photos: [buildPhoto()] });

  expect(screen.getByRole('img', { name: 'This photo isn’t on this phone' })).toBeVisible();
});

test('marks an added world event', async () => {
  await renderCard({ kind: 'event', sourceEventId: '06-14:2022:a' });

  expect(screen.getByText('World event')).toBeVisible();
});
