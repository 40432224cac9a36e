import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMemory } from '@/test/factories';
import {
  fillEditor,
  findEditorTitle,
  openEditor,
  pickPhotos,
  pressButton,
  readDrafts,
  readMemories,
  relaunchApplication,
  renderEditorOf,
  waitForEditorToClose,
} from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

async function closeEditor() {
  await pressButton('Close');
  await waitForEditorToClose();
}

async function leaveDraft(fields) {
  await openEditor();
  await fillEditor(fields);
  await closeEditor();
}

test.each([
  ['the process ends', (services) => relaunchApplication(services).then(openEditor)],
  ['Back', () => closeEditor().then(openEditor)],
  [
    'the Paywall opens on Save',
    async () => {
      await pressButton('Save');
      await screen.findByText('Volvelle Premium');
      await pressButton('Close');
    },
  ],
])('the draft returns with its date, text and photo after %s', async (_name, interrupt) => {
  const { services } = await renderApplication({ memories: [buildMemory({ date: '2024-03-10' })] });
  await openEditor();
  await fillEditor({ date: '2024-03-10', note: 'A line' });
  await pickPhotos();
  await screen.findByText('1 of 10');

  await interrupt(services);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('A line');
  expect(screen.getByRole('button', { name: 'Date: March 10, 2024' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  expect(await readMemories(services)).toHaveLength(1);
});

test('a draft that is emptied again is not kept', async () => {
  const { services } = await renderApplication();
  await openEditor();
  await fillEditor({ note: 'A line' });

  await fillEditor({ note: '' });

  expect(await readDrafts(services)).toEqual([]);
});

test('starting a new memory keeps the resumed draft', async () => {
  const { services } = await renderApplication();
  await leaveDraft({ title: 'First' });
  await openEditor();

  await pressButton('Start a new memory');
  await screen.findByText('New memory');
  await fillEditor({ title: 'Second' });

  expect(await readDrafts(services)).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

test('a draft of another day is listed instead of resumed', async () => {
  await renderApplication({ path: 'day/03-10' });
  await leaveDraft({ date: '2020-08-01', title: 'August' });
  await openEditor();
  expect(await findEditorTitle()).toHaveDisplayValue('');

  await pressButton('1 other draft');
  await fireEvent.press(screen.getByText('August'));

  expect(await screen.findByDisplayValue('August')).toBeVisible();
});

test('a listed draft is discarded after confirmation', async () => {
  const { services } = await renderApplication({ path: 'day/03-10' });
  await leaveDraft({ date: '2020-08-01', title: 'August' });
  await openEditor();

  await pressButton('1 other draft');
  await pressButton('Discard the draft “August”');
  await pressButton('Discard for good');

  await waitFor(() => expect(screen.queryByText('Drafts')).toBeNull());
  expect(await readDrafts(services)).toEqual([]);
});

test('discarding the open draft leaves a blank form', async () => {
  const { services } = await renderApplication();
  await openEditor();
  await fillEditor({ title: 'Hydra' });

  await pressButton('Discard draft');
  await pressButton('Discard for good');

  await screen.findByText('New memory');
  expect(await readDrafts(services)).toEqual([]);
});

test('unsaved changes return when their memory is edited again', async () => {
  await renderEditorOf(buildMemory({ title: 'Saved' }));
  await fillEditor({ title: 'Changed' });
  await closeEditor();

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Changed')).toBeVisible();
  expect(screen.getByText('Your unsaved changes are back')).toBeVisible();
});

test('discarding changes shows the stored memory', async () => {
  await renderEditorOf(buildMemory({ title: 'Saved' }));
  await fillEditor({ title: 'Changed' });

  await pressButton('Discard changes');
  await pressButton('Discard for good');

  expect(await screen.findByDisplayValue('Saved')).toBeVisible();
});

test('closing asks first when the draft could not be stored', async () => {
  const { services } = await renderApplication();
  await openEditor();
  jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
  await fillEditor({ title: 'Hydra' });
  await screen.findByText('Draft not saved');

  await pressButton('Close');
  await pressButton('Keep writing');

  expect(await findEditorTitle()).toHaveDisplayValue('Hydra');
});

test('resuming a draft in a second Editor closes the first one', async () => {
  const { services } = await renderApplication();
  await openEditor();
  await fillEditor({ title: 'Typed' });
  await act(() => services.sharedContent.sendShare({ text: 'Shared' }));
  await screen.findByDisplayValue('Shared');

  await pressButton('1 other draft');
  await fireEvent.press(screen.getByText('Typed'));
  await screen.findByDisplayValue('Typed');
  await pressButton('Save');

  expect(await screen.findByRole('tab', { name: 'Wheel' })).toBeSelected();
});

test('does not call the draft saved while a later edit is still being written', async () => {
  const { services } = await renderApplication();
  await openEditor();
  await fillEditor({ note: 'Peach' });
  await screen.findByText('Draft saved');
  jest.spyOn(services.database, 'runTransaction').mockReturnValue(new Promise(() => {}));

  await fillEditor({ note: 'Peaches' });

  expect(screen.getByText('Saving draft…')).toBeOnTheScreen();
});
