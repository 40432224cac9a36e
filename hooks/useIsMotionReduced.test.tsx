import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionProvider, useIsMotionReduced } from './useIsMotionReduced';

beforeEach(() => {
  // Reanimated's development build warns when its launch value is replaced.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

function renderSetting() {
  return renderHook(useIsMotionReduced, { wrapper: ReducedMotionProvider });
}

test('follows a change of the system setting', async () => {
  const { result } = await renderSetting();
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'reduceMotionChanged',
  );

  await act(() => listener(true));

  expect(result.current).toBe(true);
});

test('reads a setting that changed between the launch and the mount', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  const { result } = await renderSetting();

  expect(result.current).toBe(true);
});
