import { act, screen } from '@testing-library/react-native';

import { resumeApplication } from '@/test/support/backgroundWork';
import { openEditor, pickPhotos } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

test('the lapse notice waits until a system picker has closed', async () => {
  const { services } = await renderApplication({ isPremium: true });
  let closePicker;
  services.photoPicker.pickFromLibrary.mockReturnValue(new Promise((resolve) => (closePicker = resolve)));
  await openEditor();
  await pickPhotos();

  services.entitlements.setAccount('lapsed');
  await resumeApplication(services);
  expect(screen.queryByText('The extras are paused')).toBeNull();

  await act(async () => closePicker([]));
  expect(await screen.findByText('The extras are paused')).toBeOnTheScreen();
});
