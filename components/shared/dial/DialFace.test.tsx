import { render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import { createStore } from '@/store/createStore';
import { prepareServices } from '@/test/support/prepareServices';
import { addDays } from '@/utils/dates';

import { DecorativeDial } from './DecorativeDial';
import { StaticDial } from './StaticDial';

const HIDDEN = { includeHiddenElements: true };

function buildDailyDateCounts(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays('2027-06-14', -index),
    personalCount: 3,
    eventCount: 1,
  }));
}

function buildDial(dateCounts) {
  return <StaticDial size={366} monthDay="06-14" dateCounts={dateCounts} />;
}

async function renderDial(dial) {
  const services = await prepareServices();
  const store = await createStore(services);
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  await render(dial, { wrapper });
}

function countSvgElements() {
  return screen.container.queryAll(({ type }) => type.startsWith('RNSVG')).length;
}

/** Returns the number of dots in each layer: the settled one, then the arriving one. */
function countDotsByLayer() {
  return screen.getAllByTestId('dial-dots', HIDDEN).map(({ props }) => props.d.split('M').length - 1);
}

test.each([0, 200, 3653, 20_000])(
  'has under 150 SVG elements with memories on %i dates',
  async (dayCount) => {
    await renderDial(buildDial(buildDailyDateCounts(dayCount)));

    expect(countSvgElements()).toBeGreaterThan(0);
    expect(countSvgElements()).toBeLessThan(150);
  },
);

test('has under 150 SVG elements while ten years of dots arrive', async () => {
  await renderDial(buildDial([]));

  await screen.rerender(buildDial(buildDailyDateCounts(3653)));

  expect(countDotsByLayer()).toEqual([0, 3653]);
  expect(countSvgElements()).toBeLessThan(150);
});

test('draws the first loaded dates without an arrival', async () => {
  await renderDial(buildDial(undefined));

  await screen.rerender(buildDial(buildDailyDateCounts(3)));

  expect(countDotsByLayer()).toEqual([3]);
});

test('fades a new date in on its own layer, then merges it', async () => {
  await renderDial(buildDial(buildDailyDateCounts(3)));

  await screen.rerender(buildDial(buildDailyDateCounts(4)));

  expect(countDotsByLayer()).toEqual([3, 1]);
  await waitFor(() => expect(countDotsByLayer()).toEqual([4]));
});

test('removes the dot of a deleted date at once', async () => {
  await renderDial(buildDial(buildDailyDateCounts(3)));

  await screen.rerender(buildDial(buildDailyDateCounts(2)));

  expect(countDotsByLayer()).toEqual([2]);
});

test('the decorative dial has dots without a journal', async () => {
  await renderDial(<DecorativeDial size={240} />);

  expect(countDotsByLayer()[0]).toBeGreaterThan(100);
});
