import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ContentHiddenContext } from '@/hooks/useIsContentHidden';

import { Sheet } from './Sheet';

function TestSheet({ isContentHidden = false, ...sheetProps }) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <ContentHiddenContext value={isContentHidden}>
        <Sheet isVisible title="Category" onClose={jest.fn()} {...sheetProps} />
      </ContentHiddenContext>
    </SafeAreaInsetsContext>
  );
}

test('is not shown while the app lock covers the app', async () => {
  await render(<TestSheet isContentHidden />);

  expect(screen.queryByText('Category')).toBeNull();
});

test('closes on Android’s Back', async () => {
  const onClose = jest.fn();
  await render(<TestSheet onClose={onClose} />);
  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');

  await fireEvent(modal, 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [200, 1],
  [20, 0],
])('a downward drag of %d points calls onClose %d times', async (translationY, expectedCallCount) => {
  const onClose = jest.fn();
  await render(<TestSheet onClose={onClose} />);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{}, { translationY, velocityY: 0 }]),
  );

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
