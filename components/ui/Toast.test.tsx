import { act, render, screen, within } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ScreenModal } from '@/components/layout/ScreenModal';

import { Text } from './Text';
import { hideToast, showToast, ToastHost } from './Toast';

function TestApplication({ isModalVisible }: { isModalVisible: boolean }) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <ToastHost />
      <ScreenModal isVisible={isModalVisible} onClose={jest.fn()}>
        <Text>Modal content</Text>
      </ScreenModal>
    </SafeAreaInsetsContext>
  );
}

async function showToastInModal() {
  await render(<TestApplication isModalVisible />);
  await act(async () => showToast({ message: 'Memory deleted' }));
}

test('a toast shows inside an open modal', async () => {
  await showToastInModal();

  const modalRoot = screen.getByText('Modal content').parent;
  expect(within(modalRoot).getByText('Memory deleted')).toBeOnTheScreen();
});

test('a visible toast outlives its modal', async () => {
  await showToastInModal();

  await screen.rerender(<TestApplication isModalVisible={false} />);

  expect(screen.getByText('Memory deleted')).toBeOnTheScreen();
});

test('a hidden toast does not return when its modal closes', async () => {
  await showToastInModal();
  await act(async () => hideToast());

  await screen.rerender(<TestApplication isModalVisible={false} />);

  expect(screen.queryByText('Memory deleted')).toBeNull();
});
