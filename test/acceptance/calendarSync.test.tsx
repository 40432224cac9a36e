import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMemory } from '@/test/factories';
import { flushBackgroundWork, resumeApplication } from '@/test/support/backgroundWork';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const FERRY = buildMemory({ id: 'ferry', title: 'Ferry' });
const SYNC_ON = { settings: { calendarSync: true } };

const findToggle = () => screen.findByRole('switch', { name: 'Calendar sync' });

async function pressToggle() {
  await fireEvent.press(await findToggle());
  await flushBackgroundWork();
}

async function renderJournal(options = {}) {
  const { services } = await renderApplication({
    path: 'settings',
    isPremium: true,
    memories: [FERRY],
    ...options,
  });
  await flushBackgroundWork();
  return { services, calendar: services.deviceCalendar };
}

test('acceptance check 12: deleting a memory removes its calendar event', async () => {
  const { calendar } = await renderJournal({ ...SYNC_ON, path: 'memory/ferry' });
  expect(calendar.getEvents()).toHaveLength(1);

  await pressButton(/^Delete/);
  await pressButton('Delete memory');

  await waitFor(() => expect(calendar.getEvents()).toEqual([]));
});

test('a free user who buys Premium from the toggle gets the calendar', async () => {
  const { calendar } = await renderJournal({ isPremium: false });
  await pressToggle();

  await pressButton('Continue with Yearly');

  await waitFor(() => expect(calendar.getEvents()).toHaveLength(1));
});

test('the first run shows its progress', async () => {
  const { calendar } = await renderJournal({ memories: Array.from({ length: 10 }, () => buildMemory()) });
  calendar.onWrite.mockResolvedValueOnce().mockReturnValueOnce(new Promise(() => {}));

  await pressToggle();

  expect(await screen.findByText('Updating 1 of 10…')).toBeVisible();
});

test('a denied permission leaves the toggle off, with a way to the phone’s settings', async () => {
  const { services, calendar } = await renderJournal();
  calendar.hasPermission.mockResolvedValue(false);

  await pressToggle();
  await pressButton('Open Settings');

  expect(await findToggle()).not.toBeChecked();
  expect(services.links.openSystemSettings).toHaveBeenCalled();
});

test('a revoked permission turns the toggle off with a message', async () => {
  const { services, calendar } = await renderJournal(SYNC_ON);
  calendar.hasPermission.mockResolvedValue(false);

  await resumeApplication(services);

  expect(await findToggle()).not.toBeChecked();
  expect(await screen.findByText(/^Calendar sync was turned off/)).toBeOnTheScreen();
});

test('nothing is written to a cloud account until the user accepts it', async () => {
  const { calendar } = await renderJournal();
  calendar.getCloudAccountName.mockResolvedValue('iCloud');
  await pressToggle();
  expect(calendar.createCalendar).not.toHaveBeenCalled();

  await pressButton('Use iCloud');

  await waitFor(() => expect(calendar.getEvents()).toHaveLength(1));
});

test.each([
  ['Remove the calendar', 0],
  ['Keep the calendar', 1],
])('turning it off with "%s" leaves %d calendars', async (choice, expectedCount) => {
  const { calendar } = await renderJournal(SYNC_ON);
  await pressToggle();

  await pressButton(choice);
  await flushBackgroundWork();

  expect(await findToggle()).not.toBeChecked();
  expect(calendar.getCalendars()).toHaveLength(expectedCount);
});
