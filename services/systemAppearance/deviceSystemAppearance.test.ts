import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { deviceSystemAppearance } from './deviceSystemAppearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the appearance %s to the system as %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  deviceSystemAppearance.setAppearance(appearance, '#17130F');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

test('colours the root view', () => {
  deviceSystemAppearance.setAppearance('dark', '#17130F');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#17130F');
});
