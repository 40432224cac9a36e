import { getSamplePhotoPaths } from '../editorSteps';
import type { Tour } from './createTour';

// Both titles have 120 characters, which is the limit.
const PHOTO_TITLE =
  'Die letzte Fähre nach Hydra, ein Sonnenuntergang über dem Saronischen Golf und viel zu viele Pfirsiche für zwei Personen';
const TEXT_TITLE =
  'Mira fährt zum ersten Mal ohne Stützräder, elf Meter weit bis in die Brombeerhecke, und will es sofort wieder versuchen!';
const LONG_NOTE =
  'Wir rannten mit offenen Taschen los und hatten trotzdem Zeit für Pfirsiche. Keine Autos, nur Esel. '.repeat(
    12,
  );

export async function visitOnboarding({ clickButton, closeSheet, recordStop }: Tour) {
  for (const step of ['circle', 'memories', 'privacy', 'categories']) {
    await recordStop(`onboarding-${step}`, `onboarding.${step}.title`);
    await clickButton('common.actions.continue');
  }
  await recordStop('onboarding-region', 'onboarding.finish');
  await clickButton('worldEvents.country.title');
  await recordStop('country-picker', 'worldEvents.country.search');
  await closeSheet();
  await clickButton('onboarding.finish');
}

export async function visitEmptyTabs({ openTab, recordStop }: Tour) {
  await recordStop('wheel-empty', 'wheel.importJournal');
  await openTab('shuffle');
  await recordStop('shuffle-empty', 'shuffle.empty.action');
  await openTab('map');
  await recordStop('map-empty', 'places.map.empty.title');
  await openTab('playlist');
  await recordStop('playlist-empty', 'songs.playlist.empty.title');
  await openTab('wheel');
}

async function startMemory(tour: Tour, title: string, year: number) {
  const { page, clickButton, fillField } = tour;
  await fillField('editor.title.label', title);
  await fillField('editor.note.label', LONG_NOTE);
  await clickButton('editor.date.value');
  await page.getByRole('radio', { name: /^\d{4}$/ }).click();
  await page.getByRole('button', { name: String(year), exact: true }).click();
}

/** Saves two anniversaries of today with the longest title: one with photos, a song and a place, one without. */
export async function writeMemories(tour: Tour) {
  const { page, getControl, clickButton, clickSwitch, closeSheet, recordStop } = tour;
  await clickButton('ui.addMemory');
  await recordStop('editor-blank', 'editor.note.label');
  await clickButton('editor.category.value');
  await recordStop('editor-category', 'editor.category.new');
  await getControl('radio', 'common.categories.science').click();
  await startMemory(tour, PHOTO_TITLE, 2022);
  await recordStop('editor-date', 'editor.date.title');
  await closeSheet('common.actions.done');

  await clickButton('editor.photos.add');
  await recordStop('editor-photo-sources', 'editor.photos.library');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton('editor.photos.library');
  await (await fileChooser).setFiles(getSamplePhotoPaths('sea', 'dusk'));

  await clickButton('songs.field.add');
  await getControl('searchbox', 'songs.picker.search').fill('Slow');
  await page.getByText('Slow Harbour').waitFor();
  await recordStop('song-picker', 'songs.picker.enterManually');
  await page.getByText('Slow Harbour').click();
  await page.getByLabel(tour.getMessagePattern('songs.field.favourite')).click();

  await clickButton('places.field.add');
  await getControl('searchbox', 'places.picker.search').fill('Brighton');
  await recordStop('place-picker', 'places.picker.cities');
  await page
    .getByRole('button', { name: /^Brighton/ })
    .first()
    .click();
  await clickSwitch('places.favourite');
  await recordStop('editor', 'editor.status.stored');
  await clickButton('common.actions.save');

  await getControl('textbox', 'editor.title.label').waitFor({ state: 'hidden' });
  await clickButton('ui.addMemory');
  await startMemory(tour, TEXT_TITLE, 2026);
  await closeSheet('common.actions.done');
  await clickButton('common.actions.save');
  await page.getByTestId('preview-card').getByText(PHOTO_TITLE).waitFor();
  await recordStop('wheel', 'wheel.memoryCount_other');
}

export async function visitAnniversaries({ page, clickButton, recordStop }: Tour) {
  await page.getByTestId('preview-card').getByText(PHOTO_TITLE).click();
  await recordStop('today-photo', 'wheel.sequence.nextYear');
  await clickButton('wheel.sequence.nextYear');
  await recordStop('today-text', 'memory.yearsAgo_one');
  await clickButton('wheel.sequence.nextYear');
  await recordStop('today-invitation', 'wheel.sequence.invitation.action');
  await clickButton('ui.close');
}

export async function visitFilledTabs({ page, clickButton, openTab, recordStop }: Tour) {
  await openTab('shuffle');
  await recordStop('shuffle', 'shuffle.seen');
  await clickButton('shuffle.shuffleAgain');
  await recordStop('shuffle-again', 'shuffle.allSeen');
  await openTab('map');
  await recordStop('map-overview', 'places.map.openPlace');
  await page
    .getByRole('button', { name: /^Brighton/ })
    .first()
    .click();
  await recordStop('map', 'places.favourite');
  await openTab('playlist');
  await recordStop('playlist', 'songs.playlist.create');
  await openTab('wheel');
}

export async function visitSearch({ getControl, clickButton, goBack, recordStop }: Tour) {
  await clickButton('wheel.header.search');
  await recordStop('search-start', 'search.start.title');
  await getControl('searchbox', 'search.field').fill('Pfirsiche');
  await recordStop('search-results', 'search.season.singleDay');
  await goBack();
}

/** Mutes the photo memory and deletes the text memory, which fills Muted memories and Recently Deleted. */
export async function visitDay({ page, clickButton, closeSheet, goBack, recordStop }: Tour) {
  const openMemory = (title: string) => page.getByText(title).filter({ visible: true }).last().click();
  await page.getByRole('button', { name: /14.*, 2 / }).click();
  await recordStop('day', 'day.memoriesAcrossYears');
  await openMemory(PHOTO_TITLE);
  await recordStop('memory-photo', 'memory.detail.edit');
  await page.getByRole('button', { name: /^\S+ 1 \S+ 2, / }).click();
  await recordStop('photo-viewer', 'memory.photos.close');
  await closeSheet('memory.photos.close');
  await clickButton('memory.detail.share');
  await recordStop('postcard', 'postcard.share.postcard');
  await closeSheet();
  await clickButton('memory.mute.action');
  await goBack();

  await openMemory(TEXT_TITLE);
  await recordStop('memory-text', 'memory.detail.edit');
  await clickButton('memory.delete.action');
  await recordStop('memory-delete', 'memory.delete.title');
  await closeSheet('memory.delete.confirm');
  await clickButton('day.nextDay');
  await recordStop('day-empty', 'day.empty.title');
  await goBack();
}
