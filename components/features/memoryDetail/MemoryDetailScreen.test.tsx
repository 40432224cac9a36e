import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { memoryTable } from '@/services/database/tables';
import { buildMemory, buildPhoto } from '@/test/factories';
import { flushBackgroundWork } from '@/test/support/backgroundWork';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

/** Opens the memory from its Day. */
async function openMemory(fields = {}) {
  const memory = buildMemory({ title: 'The last ferry', ...fields });
  const { services } = await renderApplication({ memories: [memory], path: 'day/06-14' });
  await fireEvent.press(await screen.findByTestId(`memory-card-${memory.id}`));
  await screen.findByRole('button', { name: 'Edit' });
  return { services, getStoredMemory: () => memoryTable.getById(services.database, memory.id) };
}

async function deleteMemory() {
  await pressButton('Delete');
  await pressButton('Delete memory');
}

describe('the note', () => {
  test('is shown in full', async () => {
    const note = 'a'.repeat(10_000);

    await openMemory({ note });

    expect(screen.getByText(note)).toBeVisible();
  });

  test('opens a tapped link', async () => {
    const { services } = await openMemory({ note: 'Tickets: https://example.com/ferry.' });

    await fireEvent.press(screen.getByRole('link'));

    expect(services.links.openUrl).toHaveBeenCalledWith('https://example.com/ferry');
  });

  test('reports a link that no app opens', async () => {
    const { services } = await openMemory({ note: 'https://example.com' });
    services.links.openUrl.mockRejectedValue(new Error('No handler'));

    await fireEvent.press(screen.getByRole('link'));

    expect(await screen.findByText('No app on this phone can open that link.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('keeps the memory when the user cancels', async () => {
    const { getStoredMemory } = await openMemory();
    await pressButton('Delete');

    await pressButton('Keep it');

    expect(await getStoredMemory()).toMatchObject({ deletedAt: null });
  });

  test('returns to a Day without the memory', async () => {
    await openMemory();

    await deleteMemory();

    expect(await screen.findByText('Nothing here yet')).toBeVisible();
  });

  test('is reversed by Undo', async () => {
    await openMemory();
    await deleteMemory();
    await screen.findByText('Nothing here yet');

    await pressButton('Undo');

    expect(await screen.findByText('The last ferry')).toBeVisible();
  });

  test('is not reversed past the free limit', async () => {
    const { services, getStoredMemory } = await openMemory();
    await deleteMemory();
    await screen.findByText('Nothing here yet');
    await act(() => memoryTable.upsert(services.database, [buildMemory({ title: 'Replacement' })]));

    await pressButton('Undo');

    expect(await screen.findByText(/already has its free memory/)).toBeOnTheScreen();
    expect(await getStoredMemory()).toMatchObject({ retainedUntil: expect.any(Number) });
  });

  describe('of an extra memory without Premium', () => {
    async function openExtraMemory() {
      await renderApplication({
        memories: [buildMemory(), buildMemory({ id: 'extra' })],
        path: 'memory/extra',
      });
      await pressButton('Delete');
      await flushBackgroundWork();
    }

    test('warns that restoring it needs Premium', async () => {
      await openExtraMemory();

      expect(screen.getByText(/restoring this one needs Premium/)).toBeOnTheScreen();
    });

    test('offers no Undo, which would be refused', async () => {
      await openExtraMemory();

      await pressButton('Delete memory');

      await screen.findByText('Memory deleted');
      expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    });
  });

  test('reports a failed write and stays on the memory', async () => {
    const { services } = await openMemory();
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('disk I/O error'));

    await deleteMemory();

    expect(await screen.findByText('The memory wasn’t deleted. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'The last ferry' })).toBeVisible();
  });
});

describe('muting', () => {
  test('collapses the memory on Day', async () => {
    await openMemory();

    await pressButton('Don’t bring this back');
    await pressButton('Back');

    expect(await screen.findByText('Muted memory')).toBeVisible();
  });

  test('is reversed by Undo', async () => {
    const { getStoredMemory } = await openMemory();
    await pressButton('Don’t bring this back');

    await pressButton('Undo');

    await waitFor(async () => expect(await getStoredMemory()).toMatchObject({ isMuted: false }));
  });
});

describe('photos', () => {
  const photos = [buildPhoto(), buildPhoto(), buildPhoto()];
  const getViewer = () => within(screen.getByTestId('photo-viewer'));

  test('the viewer opens on the tapped photo', async () => {
    await openMemory({ photos });

    await pressButton(/^Photo 2 of 3/);

    expect(getViewer().getByText('Photo 2 of 3')).toBeVisible();
  });

  test('the viewer stops at the last photo', async () => {
    await openMemory({ photos });
    await pressButton(/^Photo 2 of 3/);

    await pressButton('Next photo');

    expect(getViewer().getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test('changing photo resets the zoom', async () => {
    await openMemory({ photos });
    await pressButton(/^Photo 1 of 3/);
    await pressButton('Zoom in');

    await pressButton('Next photo');

    expect(getViewer().getByRole('button', { name: 'Zoom in' })).toBeVisible();
  });
});

test('explains a link to a memory that does not exist', async () => {
  await renderApplication({ path: 'memory/unknown' });

  expect(await screen.findByText('This memory isn’t here')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
