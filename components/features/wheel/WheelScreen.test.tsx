import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DialLayer } from '@/components/shared/dial/DialLayer';
import { useWorldEvents } from '@/hooks/useWorldEvents';
import { buildMemory } from '@/test/factories';
import { renderApplication } from '@/test/support/renderApplication';
import { DEGREES_PER_DAY, getPolarPoint } from '@/utils/dial/geometry';

// Each SVG layer of the artwork renders through DialLayer, so its calls count the artwork's renders.
jest.mock('@/components/shared/dial/DialLayer', () => ({
  DialLayer: jest.fn(jest.requireActual('@/components/shared/dial/DialLayer').DialLayer),
}));

jest.mock('@/hooks/useWorldEvents');

const WORLD_EVENT = {
  id: '06-14:1951:univac',
  year: 1951,
  text: 'UNIVAC I starts work',
  category: 'science',
  countries: ['US'],
};

/** Without layout, the dial has its minimum size. */
const DIAL_SIZE = 200;

function getDial() {
  return screen.getByRole('adjustable', { name: 'Calendar wheel' });
}

function waitForDialValue(text: string) {
  return waitFor(() => expect(getDial()).toHaveAccessibilityValue({ text }));
}

function findInCard(text: string | RegExp) {
  return within(screen.getByTestId('preview-card')).findByText(text);
}

function performDialAction(actionName: string) {
  return fireEvent(getDial(), 'accessibilityAction', { nativeEvent: { actionName } });
}

function getTouch(dayOffset: number) {
  const { x, y } = getPolarPoint(DIAL_SIZE * 0.4, dayOffset * DEGREES_PER_DAY);
  return { x: x + DIAL_SIZE / 2, y: y + DIAL_SIZE / 2, velocityX: 0, velocityY: 0 };
}

function dragDial(dayCount: number) {
  return act(() =>
    fireGestureHandler(getByGestureTestId('dial-pan'), [
      { state: State.BEGAN, ...getTouch(0) },
      { state: State.ACTIVE, ...getTouch(0) },
      { ...getTouch(-dayCount / 2) },
      { ...getTouch(-dayCount) },
      { state: State.END, ...getTouch(-dayCount) },
    ]),
  );
}

function setWorldEvents(events) {
  jest.mocked(useWorldEvents).mockReturnValue({ events, isLoading: false, needsConnection: false });
}

beforeEach(() => setWorldEvents([WORLD_EVENT]));

describe('the dial', () => {
  test('does not re-render its artwork during a drag', async () => {
    await renderApplication({
      memories: [buildMemory(), buildMemory({ date: '2020-07-14', title: 'Fireworks' })],
    });
    await findInCard('A memory');
    expect(DialLayer).toHaveBeenCalled();
    jest.mocked(DialLayer).mockClear();

    await dragDial(30);

    expect(await findInCard('Fireworks')).toBeVisible();
    expect(DialLayer).not.toHaveBeenCalled();
  });

  test.each([
    ['selection', 1, 'June 15'],
    ['boundary', 17, 'July 1'],
  ])('plays the %s haptic on a drag of %i days to %s', async (haptic, dayCount, date) => {
    const { services } = await renderApplication();

    await dragDial(dayCount);

    await waitForDialValue(`${date}, no memories`);
    expect(services.haptics.play).toHaveBeenLastCalledWith(haptic);
  });

  test('opens the glowing day next to a tap', async () => {
    await renderApplication({ memories: [buildMemory({ date: '2020-07-14' })] });
    await findInCard('In 30 days');

    await act(() =>
      fireGestureHandler(getByGestureTestId('dial-tap'), [{ state: State.END, ...getTouch(31) }]),
    );

    expect(await screen.findByRole('heading', { name: 'July 14' })).toBeVisible();
  });

  test.each([
    ['increment', 'June 15, 1 memory'],
    ['decrement', 'June 13, no memories'],
    ['nextMonth', 'July 14, no memories'],
    ['previousMonth', 'May 14, no memories'],
  ])('announces the day after the screen reader’s %s action', async (actionName, expected) => {
    await renderApplication({ memories: [buildMemory({ date: '2020-06-15' })] });

    await performDialAction(actionName);

    await waitForDialValue(expected);
  });

  test('moves to the new day when the app resumes after midnight', async () => {
    const { services } = await renderApplication();

    await act(() => services.lifecycle.emit('background'));
    services.clock.setTime('2027-06-15T07:00:00Z');
    await act(() => services.lifecycle.emit('active'));

    await waitForDialValue('June 15, no memories');
  });

  test('counts a leap-day memory on 28 February of a common year', async () => {
    await renderApplication({ today: '2025-02-28', memories: [buildMemory({ date: '2024-02-29' })] });

    await waitForDialValue('February 28, 1 memory');
  });
});

describe('the controls', () => {
  test('the strip steps across the year’s end', async () => {
    await renderApplication({ today: '2027-12-31' });

    await fireEvent.press(screen.getByRole('button', { name: 'January 2, no memories' }));

    await waitForDialValue('January 2, no memories');
  });

  test.each([
    ['Next day with memories', 'October 3, 1 memory'],
    ['Previous day with memories', 'March 12, 1 memory'],
  ])('“%s” skips the empty days', async (name, expected) => {
    await renderApplication({
      memories: [buildMemory({ date: '2021-03-12' }), buildMemory({ date: '2021-10-03' })],
    });

    await fireEvent.press(await screen.findByRole('button', { name }));

    await waitForDialValue(expected);
  });

  test('the header names the leap day in a common year', async () => {
    await renderApplication({ today: '2027-02-28' });

    await performDialAction('increment');

    expect(await screen.findByText('Leap day')).toBeVisible();
  });

  test('an empty journal offers an import', async () => {
    await renderApplication();

    expect(await screen.findByRole('button', { name: 'Bring in another journal' })).toBeVisible();
  });
});

describe('the card', () => {
  test('opens the selected day', async () => {
    await renderApplication({ memories: [buildMemory({ date: '2020-06-15', title: 'Strawberries' })] });
    await performDialAction('increment');

    await fireEvent.press(await findInCard('7 years ago'));

    expect(await screen.findByRole('heading', { name: 'June 15' })).toBeVisible();
  });

  test('turns the dial to the next anniversary when today has none', async () => {
    await renderApplication({ memories: [buildMemory({ date: '2022-06-17' })] });

    await fireEvent.press(await findInCard('In 3 days'));

    await waitForDialValue('June 17, 1 memory');
  });

  test('skips muted memories, today’s and upcoming', async () => {
    const mutedMemories = ['2022-06-14', '2022-06-15'].map((date) => buildMemory({ date, isMuted: true }));

    await renderApplication({ memories: [...mutedMemories, buildMemory({ date: '2022-06-20' })] });

    expect(await findInCard('In 6 days')).toBeVisible();
  });

  test('shows the memory written today with the next anniversary', async () => {
    const memories = [
      buildMemory({ date: '2027-06-14', title: 'New shoes' }),
      buildMemory({ date: '2022-06-15', title: 'Strawberries' }),
    ];

    await renderApplication({ memories });

    expect(await findInCard('New shoes')).toBeVisible();
    expect(await findInCard('Tomorrow: Strawberries')).toBeVisible();
  });

  test('shows a world event on a day without memories', async () => {
    await renderApplication();

    expect(await findInCard('UNIVAC I starts work')).toBeVisible();
    expect(screen.getByTestId('dial-caption', { includeHiddenElements: true })).toHaveTextContent('1 event');
  });

  test('invites a memory on a day without world events', async () => {
    setWorldEvents([]);

    await renderApplication();

    expect(await findInCard('Write today down. It comes back next June.')).toBeVisible();
  });

  test('reports a failed query and recovers on a press', async () => {
    const { services } = await renderApplication({
      memories: [buildMemory(), buildMemory({ date: '2020-06-15', title: 'Strawberries' })],
    });
    await findInCard('A memory');
    const failingQuery = jest
      .spyOn(services.database, 'getAllAsync')
      .mockRejectedValue(new Error('disk I/O error'));
    await performDialAction('increment');
    const errorTitle = await findInCard('Your journal didn’t open');
    failingQuery.mockRestore();

    await fireEvent.press(errorTitle);

    expect(await findInCard('Strawberries')).toBeVisible();
  });
});
