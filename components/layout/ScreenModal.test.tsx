import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ContentHiddenContext } from '@/hooks/useIsContentHidden';
import { renderApplication } from '@/test/support/renderApplication';

import { ScreenModal } from './ScreenModal';

function TestModals({
  isFirstVisible = true,
  isSecondVisible = false,
  isContentHidden = false,
  onDismissed,
}) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <ContentHiddenContext value={isContentHidden}>
        <ScreenModal isVisible={isFirstVisible} onClose={jest.fn()} onDismissed={onDismissed}>
          <Text>First</Text>
        </ScreenModal>
        <ScreenModal isVisible={isSecondVisible} waitsForOtherModals onClose={jest.fn()}>
          <Text>Second</Text>
        </ScreenModal>
      </ContentHiddenContext>
    </SafeAreaInsetsContext>
  );
}

afterEach(() => jest.restoreAllMocks());

test('calls onDismissed once the platform has removed the modal', async () => {
  // Withholds the end of the exit transition.
  const didUpdate = jest.spyOn(Modal.prototype, 'componentDidUpdate').mockImplementation(() => {});
  const onDismissed = jest.fn();
  await render(<TestModals onDismissed={onDismissed} />);

  await screen.rerender(<TestModals isFirstVisible={false} onDismissed={onDismissed} />);
  expect(onDismissed).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await act(() => didUpdate.mock.contexts[0].props.onDismiss());

  expect(onDismissed).toHaveBeenCalledTimes(1);
});

test('does not call onDismissed when the app lock hides the modal', async () => {
  const onDismissed = jest.fn();
  await render(<TestModals onDismissed={onDismissed} />);

  await screen.rerender(<TestModals isContentHidden onDismissed={onDismissed} />);

  expect(onDismissed).not.toHaveBeenCalled();
});

test('shows no content above the app lock during its exit transition', async () => {
  jest.spyOn(Modal.prototype, 'render').mockImplementation(function () {
    return this.props.children;
  });
  await render(<TestModals />);

  await screen.rerender(<TestModals isContentHidden />);

  expect(screen.queryByText('First')).toBeNull();
});

test('a modal with waitsForOtherModals opens after the open one closes', async () => {
  await render(<TestModals />);

  await screen.rerender(<TestModals isSecondVisible />);
  expect(screen.queryByText('Second')).toBeNull();
  await screen.rerender(<TestModals isFirstVisible={false} isSecondVisible />);

  expect(screen.getByText('Second')).toBeVisible();
});

test('hides when a link opens another screen', async () => {
  const { services } = await renderApplication({ path: 'settings' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Appearance' }));
  await screen.findByRole('radio', { name: 'Dark' });

  await act(() => services.links.emit('volvelle://playlist'));

  await screen.findByRole('heading', { name: 'Playlist' });
  expect(screen.queryByText('Dark', { includeHiddenElements: true })).toBeNull();
});
