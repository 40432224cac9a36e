import { act, fireEvent, screen } from '@testing-library/react-native';

import { BUILT_IN_CATEGORY_IDS } from '@/constants/builtInCategories';
import { memoryTable } from '@/services/database/tables';
import { buildCategory, buildMemory } from '@/test/factories';
import { createFakeClock } from '@/test/fakes/createFakeClock';
import {
  fillEditor,
  openEditor,
  pressButton,
  readDrafts,
  readMemories,
  relaunchApplication,
  renderEditorOf,
  saveMemory,
  waitForEditorToClose,
} from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

describe('saving', () => {
  test('stores the date, title and note', async () => {
    const { services } = await renderApplication();

    await saveMemory({ date: '2007-08-03', title: ' Hydra ', note: 'Peaches\nand donkeys' });

    expect(await readMemories(services)).toMatchObject([
      { date: '2007-08-03', title: 'Hydra', note: 'Peaches\nand donkeys' },
    ]);
  });

  test('deletes the draft', async () => {
    const { services } = await renderApplication();

    await saveMemory({ title: 'Hydra' });

    expect(await readDrafts(services)).toEqual([]);
  });

  test('without an edit keeps a version that synced while the Editor was open', async () => {
    const memory = buildMemory({ note: 'Opened' });
    const { services } = await renderEditorOf(memory);
    await memoryTable.upsert(services.database, [{ ...memory, note: 'Remote', changeId: 'remote' }]);

    await pressButton('Save');
    await waitForEditorToClose();

    expect(await readMemories(services)).toMatchObject([{ note: 'Remote', changeId: 'remote' }]);
  });

  test('is disabled while the memory is blank', async () => {
    await renderApplication();
    await openEditor();

    await fillEditor({ title: '  ', note: '\n' });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('creates one memory and closes one screen on a double tap', async () => {
    const { services } = await renderApplication({ isPremium: true, path: 'day/06-14' });
    await openEditor();
    await fillEditor({ title: 'Hydra' });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      saveButton.props.onClick({ nativeEvent: {} });
      saveButton.props.onClick({ nativeEvent: {} });
    });
    await waitForEditorToClose();

    expect(await readMemories(services)).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
  });

  test('keeps the draft and says why when the disk is full', async () => {
    const { services } = await renderApplication();
    await openEditor();
    await fillEditor({ title: 'Hydra' });
    jest
      .spyOn(services.database, 'runTransaction')
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Save');

    expect(await screen.findByText(/Your phone is out of space/)).toBeVisible();
    expect(await readDrafts(services)).toMatchObject([{ title: 'Hydra' }]);
  });

  test('succeeds when retried after a failure', async () => {
    const { services } = await renderApplication();
    await openEditor();
    await fillEditor({ title: 'Hydra' });
    jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Save');
    await screen.findByText(/couldn’t be written to/);

    await pressButton('Save');
    await waitForEditorToClose();

    expect(await readMemories(services)).toHaveLength(1);
  });

  test('accepts a title of 120 emoji', async () => {
    const { services } = await renderApplication();

    await saveMemory({ title: '🎂'.repeat(120) });

    expect(await readMemories(services)).toMatchObject([{ title: '🎂'.repeat(120) }]);
  });

  test('refuses a note over the limit without truncating it', async () => {
    const { services } = await renderApplication();
    await openEditor();
    await fillEditor({ note: 'a'.repeat(10_002) });

    await pressButton('Save');

    expect(screen.getByText('The note can have 10,000 characters. Shorten it, then save.')).toBeVisible();
    expect(screen.getByText('2 characters too many')).toBeVisible();
    expect(await readMemories(services)).toEqual([]);
  });
});

describe('date', () => {
  test('defaults to the local date when UTC is already the next day', async () => {
    await renderApplication({
      services: { clock: createFakeClock('2024-03-11T01:30:00Z', 'America/New_York') },
    });

    await openEditor();

    expect(screen.getByRole('button', { name: 'Date: March 10, 2024' })).toBeVisible();
  });

  test('is unchanged by an edit in another time zone', async () => {
    const clock = createFakeClock('2022-12-31T11:30:00Z', 'Pacific/Auckland');
    const { services } = await renderApplication({ services: { clock } });
    await saveMemory({ title: 'New Year' });
    const [{ id }] = await readMemories(services);
    clock.setTimeZone('America/Los_Angeles');
    await relaunchApplication(services, `memory/${id}`);

    await pressButton('Edit');
    expect(await screen.findByRole('button', { name: 'Date: January 1, 2023' })).toBeVisible();
    await fillEditor({ note: 'Flew back into last year' });
    await pressButton('Save');
    await waitForEditorToClose();

    expect(await readMemories(services)).toMatchObject([
      { date: '2023-01-01', note: 'Flew back into last year' },
    ]);
  });

  test('cannot be after today', async () => {
    await renderApplication({ today: '2027-06-14' });
    await openEditor();

    await pressButton(/^Date: /);

    expect(screen.getByRole('button', { name: 'June 15, 2027' })).toBeDisabled();
  });

  test('can be the new day after a resume past midnight', async () => {
    const { services } = await renderApplication({
      services: { clock: createFakeClock('2027-06-14T23:50:00Z') },
    });
    await openEditor();
    await act(() => services.lifecycle.emit('background'));
    services.clock.setTime('2027-06-15T07:00:00Z');
    await act(() => services.lifecycle.emit('active'));

    await pressButton(/^Date: /);

    expect(screen.getByRole('button', { name: 'June 15, 2027' })).toBeEnabled();
  });

  test('becomes today when a chosen year would put it in the future', async () => {
    await renderEditorOf(buildMemory({ date: '2022-12-25' }));
    await pressButton(/^Date: /);
    await fireEvent.press(screen.getByRole('radio', { name: '2022' }));

    await pressButton('2027');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Date: June 14, 2027' })).toBeVisible();
  });

  test('is preset by the add button of a Day', async () => {
    await renderApplication({ path: 'day/12-25' });

    await openEditor();

    expect(screen.getByRole('button', { name: 'Date: December 25, 2026' })).toBeVisible();
  });
});

describe('category', () => {
  test('is saved with the memory', async () => {
    const { services } = await renderEditorOf(buildMemory());

    await pressButton('Category: No category');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Art' }));
    await pressButton('Save');
    await waitForEditorToClose();

    expect(await readMemories(services)).toMatchObject([{ categoryId: BUILT_IN_CATEGORY_IDS.art }]);
  });

  test('is not offered when it is turned off', async () => {
    await renderEditorOf(buildMemory(), { categories: [buildCategory({ name: 'Work', enabled: false })] });

    await pressButton('Category: No category');

    await screen.findByRole('radio', { name: 'Art' });
    expect(screen.queryByRole('radio', { name: 'Work' })).toBeNull();
  });
});

describe('deleting', () => {
  test('closes the Editor and the memory’s detail screen', async () => {
    const { services } = await renderEditorOf(buildMemory());

    await pressButton('Delete');
    await pressButton('Delete memory');

    expect(await screen.findByRole('tab', { name: 'Wheel' })).toBeSelected();
    expect(await readMemories(services)).toEqual([]);
  });

  test('is undone with the unsaved changes', async () => {
    const { services } = await renderEditorOf(buildMemory({ title: 'Hydra' }));
    await fillEditor({ note: 'Unsaved' });
    await pressButton('Delete');
    await pressButton('Delete memory');

    await pressButton('Undo');

    await screen.findByText('Memory restored');
    expect(await readMemories(services)).toMatchObject([{ title: 'Hydra' }]);
    expect(await readDrafts(services)).toMatchObject([{ note: 'Unsaved' }]);
  });
});

test('opens on a retry after the journal could not be read', async () => {
  const { services } = await renderApplication();
  const addButton = await screen.findByRole('button', { name: 'Add a memory' });
  const read = jest.spyOn(services.database, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));
  await fireEvent.press(addButton);
  await screen.findByText('The page didn’t open');
  read.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Title')).toBeVisible();
});
