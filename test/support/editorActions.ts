import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDrafts } from '@/services/database/draftStorage';
import { memoryTable } from '@/services/database/tables';
import { createDateFormatter } from '@/utils/dateFormatter';

import { renderApplication } from './renderApplication';

const { formatDate, monthNames } = createDateFormatter('en', 'US');

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export function findEditorTitle() {
  return screen.findByLabelText('Title');
}

/** Presses the add button of the current screen. */
export async function openEditor() {
  const addButtons = await screen.findAllByRole('button', { name: /^Add a memory/ });
  await fireEvent.press(addButtons.at(-1));
  await findEditorTitle();
}

async function chooseDate(date: string) {
  const [year, month] = date.split('-');
  await pressButton(/^Date: /);
  await fireEvent.press(screen.getByRole('radio', { name: /^\d{4}$/ }));
  await pressButton(year);
  await pressButton(monthNames[Number(month) - 1]);
  await pressButton(formatDate(date));
}

export async function fillEditor({ date, title, note }: { date?: string; title?: string; note?: string }) {
  if (date) await chooseDate(date);
  if (title !== undefined) await fireEvent.changeText(screen.getByLabelText('Title'), title);
  if (note !== undefined) await fireEvent.changeText(screen.getByLabelText('Note'), note);
}

/** Adds what `services.photoPicker` returns. The caller waits for the result. */
export async function pickPhotos(source: 'Choose from library' | 'Take a photo' = 'Choose from library') {
  await pressButton('Add photos');
  await pressButton(source);
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
}

/** Opens the Editor, fills it in and presses Save. The Editor then closes, or the Paywall opens. */
export async function saveMemory(fields: Parameters<typeof fillEditor>[0]) {
  await openEditor();
  await fillEditor(fields);
  await pressButton('Save');
  await waitForEditorToClose();
}

/** Renders the app with the Editor open on `memory`, which is added to the journal. */
export async function renderEditorOf(memory, { memories = [], ...options } = {}) {
  const result = await renderApplication({
    ...options,
    memories: [memory, ...memories],
    path: `memory/${memory.id}`,
  });
  await pressButton('Edit');
  await findEditorTitle();
  return result;
}

/** Ends the process without closing any screen, and starts the app again on the same storage. */
export async function relaunchApplication(services, path?: string) {
  await screen.unmount();
  await renderApplication({ services, path });
}

export function readMemories({ database }) {
  return memoryTable.select(database, 'WHERE deletedAt IS NULL ORDER BY createdAt, date');
}

export function readDrafts({ database }) {
  return getDrafts(database);
}
