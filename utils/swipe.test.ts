import { getSwipeStep } from './swipe';

test.each([
  ['a long drag left advances', -120, 0, 1],
  ['a long drag right goes back', 120, 0, -1],
  ['a short flick advances', -30, -900, 1],
  ['a short drag stays', -30, 0, 0],
  ['a drag flicked back towards its start stays', -100, 3000, 0],
])('%s', (_, translation, velocity, expectedStep) => {
  expect(getSwipeStep(translation, velocity)).toBe(expectedStep);
});
