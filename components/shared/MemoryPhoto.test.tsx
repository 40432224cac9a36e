import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildPhoto } from '@/test/factories';

import { MemoryPhoto } from './MemoryPhoto';

jest.mock('@/hooks/usePhotoUri', () => ({ usePhotoUri: () => 'file:///photo.jpg' }));

const photo = buildPhoto({ width: 2048, height: 1024 });
const getImage = () => screen.getByTestId(`photo-${photo.id}`);

test('decodes at the size of its view', async () => {
  await render(<MemoryPhoto photo={photo} />);

  expect(getImage().props).toMatchObject({ allowDownscaling: true, enforceEarlyResizing: true });
});

test('gives the view the size at which the whole photo covers the frame', async () => {
  await render(<MemoryPhoto photo={photo} />);

  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 50, height: 50 } } });

  expect(getImage()).toHaveStyle({ left: -25, top: 0, width: 100, height: 50 });
});

test('decodes every pixel for zooming', async () => {
  await render(<MemoryPhoto photo={photo} isFullResolution />);

  expect(getImage().props).toMatchObject({ allowDownscaling: false, enforceEarlyResizing: false });
});
