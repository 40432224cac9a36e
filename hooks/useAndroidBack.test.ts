import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

afterEach(() => jest.restoreAllMocks());

test('consumes Back on Android only', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  await renderHook(() => useAndroidBack(onBack));

  const results = addListener.mock.calls.map(([, handleBackPress]) => handleBackPress());

  expect(results).toEqual(Platform.OS === 'android' ? [true] : []);
  expect(onBack).toHaveBeenCalledTimes(results.length);
});

test('leaves Back to the navigator while disabled', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  await renderHook(() => useAndroidBack(jest.fn(), false));

  expect(addListener).not.toHaveBeenCalled();
});
