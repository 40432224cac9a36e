import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildMemory } from '@/test/factories';
import { renderApplication } from '@/test/support/renderApplication';

const TITLES = ['Memory A', 'Memory B', 'Memory C'];
const memories = TITLES.map((title, index) => buildMemory({ title, date: `202${index}-03-10` }));

const getCardTitle = () => within(screen.getByTestId('shuffle-card')).getByText(/^Memory /).props.children;

function dragCard(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('shuffle-swipe'), [{ translationX: 0 }, { translationX }]),
  );
}

test('acceptance check 5: with three past memories, tapping Shuffle three times shows each once', async () => {
  await renderApplication({ memories });
  const shownTitles = [];

  await fireEvent.press(screen.getByRole('tab', { name: 'Shuffle' }));
  await screen.findByText('1 of 3 seen');
  shownTitles.push(getCardTitle());
  for (const progress of ['2 of 3 seen', /^All 3 seen/]) {
    await fireEvent.press(screen.getByRole('button', { name: 'Shuffle again' }));
    await screen.findByText(progress);
    shownTitles.push(getCardTitle());
  }

  expect(shownTitles.sort()).toEqual(TITLES);
});

test.each([-160, 160])('deals the next card after a swipe of %i points', async (translationX) => {
  await renderApplication({ path: 'shuffle', memories });
  await screen.findByText('1 of 3 seen');

  await dragCard(translationX);

  expect(await screen.findByText('2 of 3 seen')).toBeVisible();
});

test('opens the memory on a tap', async () => {
  await renderApplication({ path: 'shuffle', memories: [memories[0]] });

  await fireEvent.press(await screen.findByTestId('shuffle-card'));

  expect(await screen.findByRole('heading', { name: 'Memory A' })).toBeVisible();
});

test('shows the empty state when the only memory is from today', async () => {
  await renderApplication({ path: 'shuffle', memories: [buildMemory({ date: '2027-06-14' })] });

  expect(await screen.findByText('No past memories yet — they’ll return here.')).toBeVisible();
});

test('deals a card on retry after a read failure', async () => {
  const { services } = await renderApplication({ path: 'shuffle', memories });
  await screen.findByText('1 of 3 seen');
  jest.spyOn(services.database, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await fireEvent.press(screen.getByRole('button', { name: 'Shuffle again' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('2 of 3 seen')).toBeVisible();
});
