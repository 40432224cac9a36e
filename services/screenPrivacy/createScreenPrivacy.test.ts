import { Platform } from 'react-native';

import { createScreenPrivacy } from './createScreenPrivacy';

const mockProtections = new Set();
const mockSetProtection = async (name, isOn) => void mockProtections[isOn ? 'add' : 'delete'](name);

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    setRecentsScreenshotEnabled: (isEnabled) => mockSetProtection('recents', !isEnabled),
  }),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: () => mockSetProtection('blur', true),
  disableAppSwitcherProtectionAsync: () => mockSetProtection('blur', false),
  preventScreenCaptureAsync: () => mockSetProtection('secureFlag', true),
  allowScreenCaptureAsync: () => mockSetProtection('secureFlag', false),
}));

const CASES =
  Platform.OS === 'ios'
    ? [['18.0', 'blur']]
    : [
        [33, 'recents'],
        [32, 'secureFlag'],
      ];

test.each(CASES)('on version %s, applies and removes only the %s protection', async (version, protection) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const screenPrivacy = createScreenPrivacy();

  await screenPrivacy.setHiddenInAppSwitcher(true);
  expect([...mockProtections]).toEqual([protection]);

  await screenPrivacy.setHiddenInAppSwitcher(false);
  expect([...mockProtections]).toEqual([]);
});
