import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/store/api/pagination';
import { buildMemory } from '@/test/factories';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

test('loads the next page at the end of the list', async () => {
  const memories = Array.from({ length: PAGE_SIZE + 1 }, () => buildMemory({ isMuted: true }));
  await renderApplication({ path: 'settings', memories });
  await pressButton('Muted memories');
  await screen.findAllByText('Unmute');

  await fireEvent(screen.getByTestId('muted-memories'), 'endReached');

  await waitFor(() => expect(screen.getByTestId('muted-memories').props.data).toHaveLength(PAGE_SIZE + 1));
});
