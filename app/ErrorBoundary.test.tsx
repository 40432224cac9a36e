import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ErrorBoundary } from './ErrorBoundary';

test('shows the content again when a retry after a render error succeeds', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Content</Text>;
  }
  await render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </SafeAreaInsetsContext>,
  );

  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeVisible();
});
