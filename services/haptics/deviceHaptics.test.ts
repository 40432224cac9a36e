import * as ExpoHaptics from 'expo-haptics';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  ['tap', 'impactAsync', ['light']],
  ['boundary', 'impactAsync', ['medium']],
  ['selection', 'selectionAsync', []],
  ['success', 'notificationAsync', ['success']],
])('plays %s through %s', (effect, functionName, expectedArguments) => {
  deviceHaptics.play(effect);

  expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});
