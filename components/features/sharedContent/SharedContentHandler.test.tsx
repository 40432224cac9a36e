import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSourceImage } from '@/test/fakes/createFakePhotoPicker';
import { createFakeSharedContent } from '@/test/fakes/createFakeSharedContent';
import {
  fillEditor,
  openEditor,
  pressButton,
  readDrafts,
  readMemories,
  relaunchApplication,
  waitForEditorToClose,
} from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const buildImages = (imageCount) => Array.from({ length: imageCount }, () => buildSourceImage());

function launchWithShare(share, options = {}) {
  const sharedContent = createFakeSharedContent();
  sharedContent.sendShare(share);
  return renderApplication({ ...options, services: { sharedContent } });
}

async function saveSharedPhotos() {
  await screen.findByText('2 of 10');
  await pressButton('Save');
  await waitForEditorToClose();
}

test('the Editor opens once for each share, and a relaunch replays neither', async () => {
  const { services } = await launchWithShare({ images: buildImages(2) }, { isPremium: true });
  await saveSharedPhotos();
  await act(() => services.sharedContent.sendShare({ images: buildImages(2) }));
  await saveSharedPhotos();

  await relaunchApplication(services);

  expect(await screen.findByRole('tab', { name: 'Wheel' })).toBeSelected();
  expect(await readMemories(services)).toHaveLength(2);
  expect(await readDrafts(services)).toEqual([]);
});

describe('a share during onboarding', () => {
  async function shareDuringOnboarding() {
    const settings = { hasCompletedOnboarding: false };
    const { services } = await launchWithShare({ text: 'Shared', images: buildImages(2) }, { settings });
    await waitFor(async () => expect(await readDrafts(services)).toHaveLength(1));
    return services;
  }

  test('opens the Editor when onboarding ends', async () => {
    await shareDuringOnboarding();

    await pressButton('Skip');

    expect(await screen.findByDisplayValue('Shared')).toBeVisible();
  });

  test('is resumed as a draft if the process ends first', async () => {
    await relaunchApplication(await shareDuringOnboarding());
    await pressButton('Skip');

    await openEditor();

    expect(screen.getByDisplayValue('Shared')).toBeVisible();
    expect(screen.getByText('2 of 10')).toBeVisible();
  });
});

test('a page fills the title and the note', async () => {
  await launchWithShare({ title: 'Plum cake', text: 'https://example.com/cake' });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Plum cake');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('https://example.com/cake');
});

test('a song link is saved as the memory’s song', async () => {
  const { services } = await launchWithShare({ text: 'https://open.spotify.com/track/abc' });

  await pressButton('Save');
  await waitForEditorToClose();

  expect(await services.database.getAllAsync('SELECT url FROM songs', [])).toEqual([
    { url: 'https://open.spotify.com/track/abc' },
  ]);
});

test('an open draft is still there after the shared one is closed', async () => {
  const { services } = await renderApplication();
  await openEditor();
  await fillEditor({ note: 'Typed' });
  await act(() => services.sharedContent.sendShare({ text: 'Shared' }));
  await screen.findByDisplayValue('Shared');

  await pressButton('Close');

  expect(await screen.findByDisplayValue('Typed')).toBeVisible();
  expect(await screen.findByRole('button', { name: '1 other draft' })).toBeVisible();
});

test('two shares in a row each get an Editor', async () => {
  const { services } = await renderApplication();
  await act(() => ['First', 'Second'].forEach((text) => services.sharedContent.sendShare({ text })));
  await screen.findByDisplayValue('Second');

  await pressButton('Close');

  expect(await screen.findByDisplayValue('First')).toBeVisible();
});

test('images over the limit are reported', async () => {
  await launchWithShare({ images: buildImages(13) });

  expect(await screen.findByText('3 photos were left out: a memory holds 10.')).toBeVisible();
});

test('text over the limit opens whole, with the excess counted', async () => {
  await launchWithShare({ text: 'a'.repeat(10_500) });

  expect(await screen.findByText('500 characters too many')).toBeVisible();
  expect(screen.getByText(/The note can have 10,000 characters/)).toBeVisible();
});

test.each([
  ['an unsupported file', { unsupportedFileCount: 1 }, /not videos or documents/],
  ['a very long text', { text: 'a'.repeat(60_000) }, /That text has 60,000 characters/],
  ['an unreadable share', {}, /nothing that Volvelle can read/],
])('%s gets a message and no Editor', async (_name, share, expectedMessage) => {
  await launchWithShare(share);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('a share that cannot be stored says that the phone is full', async () => {
  const { services } = await renderApplication();
  jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));

  await act(() => services.sharedContent.sendShare({ text: 'Shared' }));

  expect(await screen.findByText(/Your phone is out of space/)).toBeVisible();
});
