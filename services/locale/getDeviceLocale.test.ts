import { getLocales } from 'expo-localization';

import { getDeviceLocale } from './getDeviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('takes the first preferred language that the app has', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ca', regionCode: 'ES' },
    { languageCode: 'es' },
    { languageCode: 'en' },
  ]);

  expect(getDeviceLocale()).toEqual({ language: 'es', regionCode: 'ES' });
});

test('uses English when the app has none of the preferred languages', () => {
  getLocales.mockReturnValue([{ languageCode: 'ar', regionCode: 'EG' }]);

  expect(getDeviceLocale().language).toBe('en');
});
