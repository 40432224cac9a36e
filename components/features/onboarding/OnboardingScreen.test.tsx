import { fireEvent, screen } from '@testing-library/react-native';

import { SETTINGS_KEY } from '@/store/slices/settings/settingsPersistence';
import { pressButton, relaunchApplication } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

async function renderStep(stepIndex: number, services = {}) {
  const result = await renderApplication({ settings: { hasCompletedOnboarding: false }, services });
  for (let index = 0; index < stepIndex; index += 1) await pressButton('Continue');
  return result;
}

test('all five categories start on', async () => {
  await renderStep(3);

  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(5);
});

test('the country and the language are preset from the device', async () => {
  await renderStep(4, { locale: { language: 'en', regionCode: 'NZ' } });

  expect(screen.getByText('New Zealand')).toBeVisible();
  expect(screen.getByText('English')).toBeVisible();
});

test('a country found by search is stored', async () => {
  const { services } = await renderStep(4);

  await pressButton('Country');
  await fireEvent.changeText(screen.getByLabelText('Search countries'), 'finl');
  await fireEvent.press(screen.getByRole('radio', { name: 'Finland' }));

  expect(JSON.parse(await services.keyValueStore.getItem(SETTINGS_KEY)).countryCode).toBe('FI');
});

test('a swipe changes the step', async () => {
  await renderStep(0);
  const pager = screen.getByTestId('onboarding-pager');
  await fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390 } } });

  await fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 390 } } });

  expect(screen.getByLabelText('Step 2 of 5')).toBeVisible();
});

test('a scroll past an earlier step keeps the step that Continue chose', async () => {
  await renderStep(3);
  const pager = screen.getByTestId('onboarding-pager');
  await fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390 } } });

  await fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 390 } } });

  expect(screen.getByLabelText('Step 4 of 5')).toBeVisible();
});

test('Back returns to the previous step', async () => {
  await renderStep(1);

  await pressButton('Back');

  expect(screen.getByText('A year is a circle')).toBeVisible();
});

test('onboarding does not return after Skip and a relaunch', async () => {
  const { services } = await renderStep(0);
  await pressButton('Skip');

  await relaunchApplication(services);

  expect(await screen.findByText(/^On this day/)).toBeVisible();
  expect(screen.queryByText('A year is a circle')).toBeNull();
});
