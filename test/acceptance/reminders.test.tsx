import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildReminderNotification } from '@/store/slices/reminders/reminderNotifications';
import { buildMemory } from '@/test/factories';
import { createFakeNotifications } from '@/test/fakes/createFakeNotifications';
import { resumeApplication } from '@/test/support/backgroundWork';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const memories = [buildMemory({ date: '2022-06-20', title: 'The last ferry' })];
const reminderId = buildReminderNotification(
  { date: '2027-06-20', yearsAgo: 5, memoryCount: 1 },
  '09:00',
  'UTC',
).id;

const getSwitch = () => screen.getByRole('switch', { name: 'Anniversary reminders' });

async function openSettings(options = {}) {
  return (await renderApplication({ path: 'settings', memories, ...options })).services;
}

describe('the reminders switch', () => {
  test('starts off, with no permission prompt', async () => {
    const { notifications } = await openSettings();

    expect(getSwitch()).not.toBeChecked();
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('shows the next reminder once turned on', async () => {
    await openSettings();

    await fireEvent.press(getSwitch());

    expect(await screen.findByText('Next on June 20, 2027')).toBeVisible();
  });

  test('stays off after a denial, and offers the system settings', async () => {
    const { links, notifications } = await openSettings();
    notifications.setPermission(false);

    await fireEvent.press(getSwitch());
    await pressButton('Open Settings');

    expect(links.openSystemSettings).toHaveBeenCalled();
    await waitFor(() => expect(getSwitch()).not.toBeChecked());
  });

  test('turns on when the user returns from the system settings with the permission granted', async () => {
    const services = await openSettings();
    services.notifications.setPermission(false);
    await fireEvent.press(getSwitch());
    await pressButton('Open Settings');

    services.notifications.setPermission(true);
    await resumeApplication(services);

    expect(await screen.findByText('Next on June 20, 2027')).toBeVisible();
  });

  test('turns off and says why when the permission is revoked', async () => {
    const services = await openSettings({ settings: { remindersEnabled: true } });

    services.notifications.setPermission(false);
    await resumeApplication(services);

    expect(await screen.findByText(/^Paused: notifications are off/)).toBeVisible();
    expect(getSwitch()).not.toBeChecked();
  });
});

test('reschedules for the chosen time', async () => {
  const { notifications } = await openSettings({ settings: { remindersEnabled: true } });

  for (const name of ['Reminder time', 'An hour earlier', 'Five minutes later', 'Done'])
    await pressButton(name);

  await waitFor(() => expect(notifications.getScheduled()[0].time).toBe('08:05'));
});

describe('a tapped reminder', () => {
  async function launchFromReminder() {
    const notifications = createFakeNotifications();
    notifications.openNotification(reminderId);
    const { services } = await renderApplication({ memories, services: { notifications } });
    return { services, heading: await screen.findByRole('heading', { name: 'June 20' }) };
  }

  test('opens its Day while the app runs', async () => {
    const { notifications } = await openSettings();

    await act(async () => notifications.openNotification(reminderId));

    expect(await screen.findByRole('heading', { name: 'June 20' })).toBeVisible();
  });

  test('opens its Day from a cold start', async () => {
    const { heading } = await launchFromReminder();

    expect(heading).toBeVisible();
  });

  test('is not replayed by the next launch', async () => {
    const { services } = await launchFromReminder();
    await screen.unmount();

    await openSettings({ services });

    expect(getSwitch()).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'June 20' })).toBeNull();
  });
});

describe('the list of muted memories', () => {
  const mutedMemory = buildMemory({ date: '2021-07-01', title: 'The hospital', isMuted: true });

  test('holds only muted memories', async () => {
    await openSettings({ memories: [...memories, mutedMemory] });

    await pressButton('Muted memories');

    expect(await screen.findByText('The hospital')).toBeVisible();
    expect(screen.queryByText('The last ferry')).toBeNull();
  });

  test('unmutes a memory, whose reminder then returns', async () => {
    const { notifications } = await openSettings({
      memories: [mutedMemory],
      settings: { remindersEnabled: true },
    });
    await pressButton('Muted memories');

    await pressButton('Unmute The hospital');

    expect(await screen.findByText('Nothing is muted')).toBeVisible();
    await waitFor(() => expect(notifications.getScheduled()[0].date).toBe('2027-07-01'));
  });
});
