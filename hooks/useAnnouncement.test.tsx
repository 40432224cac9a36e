import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement, useChangeAnnouncement } from './useAnnouncement';
import { ContentHiddenContext } from './useIsContentHidden';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces the first message and each new one once', async () => {
  const { rerender } = await renderHook(useAnnouncement, { initialProps: 'Offline' });

  await rerender('Offline');
  await rerender('Storage is full');

  expect(announce.mock.calls).toEqual([['Offline'], ['Storage is full']]);
});

test('announces nothing while the app lock covers the app', async () => {
  const wrapper = ({ children }) => <ContentHiddenContext value>{children}</ContentHiddenContext>;

  await renderHook(useAnnouncement, { initialProps: 'A private title', wrapper });

  expect(announce).not.toHaveBeenCalled();
});

test('useChangeAnnouncement skips the first message until it returns', async () => {
  const { rerender } = await renderHook(useChangeAnnouncement, { initialProps: '1 of 2' });

  await rerender('2 of 2');
  await rerender('1 of 2');

  expect(announce.mock.calls).toEqual([['2 of 2'], ['1 of 2']]);
});
