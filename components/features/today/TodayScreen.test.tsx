import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildMemory } from '@/test/factories';
import { renderApplication } from '@/test/support/renderApplication';

async function openSequence(memories, today?: string) {
  await renderApplication({ memories, today });
  await fireEvent.press(await screen.findByHintText(/that returns? today$/));
  await screen.findByTestId('sequence-pager');
  return within(screen.getByTestId('today-screen'));
}

async function scrollToPage(pageIndex: number) {
  const pager = screen.getByTestId('sequence-pager');
  const size = { width: 390, height: 600 };
  await fireEvent(pager, 'layout', { nativeEvent: { layout: size } });
  await fireEvent.scroll(pager, {
    nativeEvent: {
      contentOffset: { x: pageIndex * size.width, y: 0 },
      layoutMeasurement: size,
      contentSize: size,
    },
  });
}

test('starts with the oldest year', async () => {
  const sequence = await openSequence([
    buildMemory({ date: '2026-06-14' }),
    buildMemory({ date: '2019-06-14' }),
  ]);

  expect(sequence.getByRole('heading')).toHaveTextContent('2019');
  expect(sequence.getByRole('progressbar', { name: '1 of 3' })).toBeVisible();
});

test.each([
  ['2026-06-14', 'Milestone: 1 year'],
  ['2022-06-14', 'Milestone: 5 years'],
  ['2017-06-14', 'Milestone: 10 years'],
])('marks a memory of %s as “%s”', async (date, name) => {
  const sequence = await openSequence([buildMemory({ date })]);

  expect(sequence.getByRole('img', { name })).toBeVisible();
});

test('marks no milestone after 3 years', async () => {
  const sequence = await openSequence([buildMemory({ date: '2024-06-14' })]);

  expect(sequence.queryByRole('img', { name: /Milestone/ })).toBeNull();
});

test('includes a leap-day memory on 28 February of a common year', async () => {
  const sequence = await openSequence([buildMemory({ date: '2024-02-29' })], '2025-02-28');

  expect(sequence.getByText('Leap day')).toBeVisible();
});

test('muting a memory moves on to the next', async () => {
  const sequence = await openSequence([
    buildMemory({ date: '2019-06-14' }),
    buildMemory({ date: '2026-06-14' }),
  ]);

  await fireEvent.press(sequence.getByRole('button', { name: 'Don’t bring this back' }));

  expect(await sequence.findByRole('heading', { name: '2026' })).toBeVisible();
});

test('ends with an invitation to add this year’s memory', async () => {
  const sequence = await openSequence([buildMemory()]);

  await scrollToPage(1);

  expect(await sequence.findByRole('button', { name: 'Add this year’s memory' })).toBeVisible();
});

test('ends with the whole day when today is already written', async () => {
  const sequence = await openSequence([buildMemory(), buildMemory({ date: '2027-06-14' })]);
  await scrollToPage(1);

  await fireEvent.press(await sequence.findByRole('button', { name: 'See the whole day' }));

  expect(await screen.findByRole('heading', { name: 'June 14' })).toBeVisible();
});
