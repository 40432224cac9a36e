import { screen } from '@testing-library/react-native';

import { buildMemory } from '@/test/factories';
import { renderApplication } from '@/test/support/renderApplication';

test('acceptance check 3: a memory dated five years before today shows on Day with the "5 years ago" badge', async () => {
  const memories = [buildMemory({ date: '2022-06-14', title: 'The last ferry' })];

  await renderApplication({ today: '2027-06-14', memories, path: 'day/06-14' });

  expect(await screen.findByText('The last ferry')).toBeVisible();
  expect(screen.getByText('5 years ago')).toBeVisible();
});

test('acceptance check 4: a memory dated 2024-02-29 shows on 2025-02-28 with the leap-day tag', async () => {
  const memories = [buildMemory({ date: '2024-02-29', title: 'A spare day' })];

  await renderApplication({ today: '2025-02-28', memories, path: 'day/02-28' });

  expect(await screen.findByText('A spare day')).toBeVisible();
  expect(screen.getByText('Leap day')).toBeVisible();
});
