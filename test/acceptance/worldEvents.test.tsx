import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { BUILT_IN_CATEGORY_IDS } from '@/constants/builtInCategories';
import { buildCategory, buildMemory } from '@/test/factories';
import { createFakeConnectivity } from '@/test/fakes/createFakeConnectivity';
import { buildEventRecord, createFakeWorldEvents } from '@/test/fakes/createFakeWorldEvents';
import { pressButton, readMemories, saveMemory } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const CONNECTION_MESSAGE = 'World events need a connection';
const APOLLO_TEXT = /Apollo 11 sets two astronauts/;

function createOfflineConnectivity() {
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(false);
  return connectivity;
}

function buildDisabledCategories(ids: string[]) {
  return ids.map((id) => buildCategory({ id, builtIn: true, enabled: false }));
}

async function pressFirst(role: string, name: string) {
  const [element] = await screen.findAllByRole(role, { name });
  await fireEvent.press(element);
}

test('acceptance check 1: after onboarding, today’s Day has world events and no personal memories', async () => {
  await renderApplication({ today: '2027-07-20', settings: { hasCompletedOnboarding: false } });

  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await pressButton('Continue');
  await pressButton('Open my journal');
  await fireEvent.press(await screen.findByText(/^On this day/));

  expect(await screen.findByText('Nothing here yet')).toBeVisible();
  expect(await screen.findAllByTestId('world-event')).toHaveLength(6);
});

test('acceptance check 6: with no cache, Day shows the connection message and still loads personal memories', async () => {
  const memories = [buildMemory({ date: '2022-07-20', title: 'The last ferry' })];

  await renderApplication({
    path: 'day/07-20',
    memories,
    services: { connectivity: createOfflineConnectivity() },
  });

  expect(await screen.findByText(CONNECTION_MESSAGE)).toBeVisible();
  expect(screen.getByText('The last ferry')).toBeVisible();
  expect(screen.getByText(APOLLO_TEXT)).toBeVisible();
});

test('acceptance check 7: an added world event becomes a memory of kind event and does not count toward the free limit', async () => {
  const record = buildEventRecord({ year: 2027 });
  const worldEvents = createFakeWorldEvents({ '06-14': [record] });
  const { services } = await renderApplication({
    today: '2027-06-14',
    path: 'day/06-14',
    services: { worldEvents },
  });
  await screen.findByText(record.text);

  await pressFirst('button', 'Add to my calendar');
  await screen.findByRole('button', { name: 'Added' });
  await saveMemory({ title: 'My own day' });

  const memories = await readMemories(services);
  expect(memories.map(({ kind, date }) => `${kind} ${date}`).sort()).toEqual([
    'event 2027-06-14',
    'personal 2027-06-14',
  ]);
});

test('an event can be added on a date that has reached the free limit', async () => {
  await renderApplication({ path: 'day/07-20', memories: [buildMemory({ date: '1969-07-20' })] });

  await pressFirst('button', 'Add to my calendar');

  expect(await screen.findByText('World event')).toBeVisible();
});

test('a failed add shows the cause', async () => {
  const { services } = await renderApplication({ path: 'day/07-20' });
  jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));

  await pressFirst('button', 'Add to my calendar');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

test('reconnecting replaces the connection message with live events', async () => {
  const record = buildEventRecord();
  const services = {
    connectivity: createOfflineConnectivity(),
    worldEvents: createFakeWorldEvents({ '07-20': [record] }),
  };
  await renderApplication({ path: 'day/07-20', services });
  await screen.findByText(CONNECTION_MESSAGE);

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByText(record.text)).toBeVisible();
  expect(screen.queryByText(CONNECTION_MESSAGE)).toBeNull();
});

test('without a live source there is no connection message', async () => {
  await renderApplication({
    path: 'day/07-20',
    services: { connectivity: createOfflineConnectivity(), worldEvents: null },
  });

  expect(await screen.findByText(APOLLO_TEXT)).toBeVisible();
  expect(screen.queryByText(CONNECTION_MESSAGE)).toBeNull();
});

test('a live source that never answers delays neither memories nor bundled events', async () => {
  const worldEvents = { getEvents: () => new Promise(() => {}) };
  const memories = [buildMemory({ date: '2022-07-20', title: 'The last ferry' })];

  await renderApplication({ path: 'day/07-20', memories, services: { worldEvents } });

  expect(await screen.findByText('The last ferry')).toBeVisible();
  expect(screen.getByText(APOLLO_TEXT)).toBeVisible();
});

test('the chosen country’s events come first, under its name', async () => {
  await renderApplication({ path: 'day/07-20', settings: { countryCode: 'FI' } });

  const [firstRow] = await screen.findAllByTestId('world-event');
  expect(within(firstRow).getByText('1906')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Finland' })).toBeVisible();
});

test('an event links to its source', async () => {
  const { services } = await renderApplication({ path: 'day/07-20' });

  await pressFirst('link', 'Source');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://en.wikipedia.org/wiki/Apollo_11');
});

test('the memory of an added event links to its source', async () => {
  const { services } = await renderApplication({ path: 'day/07-20' });
  await pressFirst('button', 'Add to my calendar');
  await pressButton('Added');

  await pressButton('Read the source');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://en.wikipedia.org/wiki/Apollo_11');
});

test('a disabled category hides its events', async () => {
  await renderApplication({
    path: 'day/07-20',
    categories: buildDisabledCategories([BUILT_IN_CATEGORY_IDS.science]),
  });

  expect(await screen.findAllByTestId('world-event')).toHaveLength(5);
  expect(screen.queryByText(APOLLO_TEXT)).toBeNull();
});

test('with every category off, Day leads to the Categories screen', async () => {
  await renderApplication({
    path: 'day/07-20',
    categories: buildDisabledCategories(Object.values(BUILT_IN_CATEGORY_IDS)),
  });

  await pressButton('Choose categories');

  expect(await screen.findByRole('switch', { name: 'Science' })).not.toBeChecked();
});

test('a language chosen in Settings applies at once', async () => {
  await renderApplication({ today: '2027-07-20', path: 'settings' });
  await pressButton('World events');

  await pressButton('Language');
  await pressFirst('radio', 'Deutsch');

  expect(await screen.findByText(/Der Adler ist gelandet/)).toBeVisible();
});
