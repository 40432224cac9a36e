import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildMemory } from '@/test/factories';
import { createFakeClock } from '@/test/fakes/createFakeClock';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

function swipe(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('day-swipe'), [{}, { translationX, velocityX: 0 }]),
  );
}

describe('year layers', () => {
  test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'lists a memory of 2023-01-01 on that date in %s',
    async (timeZone) => {
      const clock = createFakeClock('2023-06-14T12:00:00Z', timeZone);

      await renderApplication({
        path: 'day/01-01',
        memories: [buildMemory({ date: '2023-01-01' })],
        services: { clock },
      });

      expect(await screen.findByTestId('year-header-2023-01-01')).toBeVisible();
    },
  );

  test('lists only this month-day, newest year first', async () => {
    const memories = ['2022-01-10', '2024-01-10', '2024-01-11', '2025-01-10'].map((date) =>
      buildMemory({ date }),
    );

    await renderApplication({ today: '2025-01-10', memories, path: 'day/01-10' });

    const headers = await screen.findAllByTestId(/^year-header/);
    expect(headers).toHaveLength(3);
    expect(headers[0]).toHaveTextContent(/^2025.*Today$/);
    expect(headers[1]).toHaveTextContent(/^2024.*1 year ago$/);
    expect(headers[2]).toHaveTextContent(/^2022.*3 years ago$/);
  });

  test('labels an earlier date of the current year "This year"', async () => {
    await renderApplication({ memories: [buildMemory({ date: '2027-03-01' })], path: 'day/03-01' });

    expect(await screen.findByText('This year')).toBeVisible();
  });

  test('puts memories of one date under one header', async () => {
    await renderApplication({ memories: [buildMemory(), buildMemory()], path: 'day/06-14' });

    expect(await screen.findByText('2 memories')).toBeVisible();
    expect(screen.getAllByTestId(/^year-header/)).toHaveLength(1);
  });

  test('leaves world events out of the span of years', async () => {
    const memories = [
      buildMemory({ date: '2026-06-14' }),
      buildMemory({ date: '2018-06-14' }),
      buildMemory({ date: '1777-06-14', kind: 'event', sourceEventId: '06-14:1777:a' }),
    ];

    await renderApplication({ memories, path: 'day/06-14' });

    expect(await screen.findByText('3 memories across 9 years')).toBeVisible();
  });

  test('renders only the first screens of a long day', async () => {
    await renderApplication({
      memories: Array.from({ length: 300 }, () => buildMemory()),
      path: 'day/06-14',
    });

    expect((await screen.findAllByTestId(/^memory-card/)).length).toBeLessThan(50);
  });
});

describe('leap day', () => {
  const memories = [
    buildMemory({ date: '2024-02-29', title: 'Leap memory' }),
    buildMemory({ date: '2023-02-28', title: 'Common memory' }),
  ];

  test('02-28 of a common year lists both memories and tags only the 02-29 one', async () => {
    await renderApplication({ today: '2025-02-28', memories, path: 'day/02-28' });

    expect(within(await screen.findByTestId('year-header-2024-02-29')).getByText('Leap day')).toBeVisible();
    expect(within(screen.getByTestId('year-header-2023-02-28')).queryByText('Leap day')).toBeNull();
  });

  test('02-28 of a leap year lists only its own memory', async () => {
    await renderApplication({ today: '2028-02-28', memories, path: 'day/02-28' });

    expect(await screen.findByText('Common memory')).toBeVisible();
    expect(screen.queryByText('Leap memory')).toBeNull();
  });

  test('02-29 of a leap year lists only the leap-day memory, 4 years ago', async () => {
    await renderApplication({ today: '2028-02-29', memories, path: 'day/02-29' });

    expect(await screen.findByText('Leap memory')).toBeVisible();
    expect(screen.getByText('4 years ago')).toBeVisible();
    expect(screen.queryByText('Common memory')).toBeNull();
  });
});

describe('changing the day', () => {
  test.each([
    ['12-31', 'Next day', 'January 1'],
    ['01-01', 'Previous day', 'December 31'],
    ['02-28', 'Next day', 'February 29'],
    ['10-03', 'Go to today', 'June 14'],
  ])('from %s, "%s" shows %s', async (monthDay, buttonName, expectedTitle) => {
    await renderApplication({ path: `day/${monthDay}` });

    await pressButton(buttonName);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test.each([
    [-150, 'June 15'],
    [150, 'June 13'],
    [-30, 'June 14'],
  ])('a drag of %d points shows %s', async (translationX, expectedTitle) => {
    await renderApplication({ path: 'day/06-14' });
    await screen.findByText('Nothing here yet');

    await swipe(translationX);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

test.each([
  ['06-14', 'June 14, 2027'],
  ['12-25', 'December 25, 2026'],
  ['02-29', 'February 29, 2024'],
])('the add button on %s opens the Editor on %s', async (monthDay, expectedDate) => {
  await renderApplication({ today: '2027-06-14', path: `day/${monthDay}` });

  await pressButton(/^Add a memory on/);

  expect(await screen.findByText(expectedDate)).toBeOnTheScreen();
});

describe('a muted memory', () => {
  const options = { memories: [buildMemory({ title: 'The hospital', isMuted: true })], path: 'day/06-14' };

  test('is collapsed', async () => {
    await renderApplication(options);

    expect(await screen.findByText('Muted memory')).toBeVisible();
    expect(screen.queryByText('The hospital')).toBeNull();
  });

  test('is revealed by a tap and stays muted', async () => {
    await renderApplication(options);

    await pressButton(/Muted memory/);

    expect(screen.getByText('The hospital')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Bring this back again' })).toBeVisible();
  });

  test('can be un-muted', async () => {
    const { services } = await renderApplication(options);
    await pressButton(/Muted memory/);

    await pressButton('Bring this back again');

    await screen.findByText('This memory will come back again.');
    expect(await services.database.getAllAsync('SELECT isMuted FROM memories', [])).toEqual([{ isMuted: 0 }]);
  });
});

test('recovers from a failed read when the user tries again', async () => {
  const { services } = await renderApplication({ path: 'day/09-01' });
  await screen.findByText('Nothing here yet');
  const readSpy = jest.spyOn(services.database, 'getAllAsync').mockRejectedValue(new Error('disk I/O error'));
  await pressButton('Next day');
  await screen.findByText('This day didn’t load');
  readSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});
