import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import { deleteTemporaryCopy } from '@/services/files/deleteTemporaryCopy';

import { createSharedContent } from './createSharedContent';

const SHARE_URL = 'volvelle://dataUrl=volvelleShareKey#media';

jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  ShareIntentModule: { addListener: jest.fn(), clearShareIntent: jest.fn(), getShareIntent: jest.fn() },
}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
  createURL: () => 'volvelle://',
}));
jest.mock('@/services/files/deleteTemporaryCopy', () => ({ deleteTemporaryCopy: jest.fn() }));

const nativeState = { storedShare: null, listeners: {} };

// As in the library's native modules, a stored share is emitted on every request until it is cleared.
ShareIntentModule.addListener.mockImplementation(
  (name, listener) => (nativeState.listeners[name] = listener),
);
ShareIntentModule.clearShareIntent.mockImplementation(() => (nativeState.storedShare = null));
ShareIntentModule.getShareIntent.mockImplementation(async () => {
  const share = nativeState.storedShare;
  await Promise.resolve();
  if (share) nativeState.listeners.onChange({ value: Platform.OS === 'ios' ? JSON.stringify(share) : share });
});

function buildNativeFile(name, mimeType) {
  return Platform.OS === 'ios'
    ? { path: `file:///cache/${name}`, mimeType }
    : { contentUri: `content://media/${name}`, filePath: `/cache/${name}`, mimeType };
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Returns the list that collects the delivered shares. */
async function launchAdapter(launchShare = null) {
  nativeState.storedShare = launchShare;
  getLinkingURL.mockReturnValue(launchShare ? SHARE_URL : null);
  const sharedContent = createSharedContent();
  await flushPromises();
  const shares = [];
  sharedContent.subscribe((share) => shares.push(share));
  return shares;
}

function reopenApplication() {
  if (Platform.OS === 'ios') addEventListener.mock.lastCall[1]({ url: SHARE_URL });
  else AppState.addEventListener.mock.lastCall[1]('active');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener');
});

test('delivers the launch share to a listener that subscribes later', async () => {
  const shares = await launchAdapter({ text: 'Hello', meta: { title: 'Greeting' } });

  expect(shares).toEqual([{ title: 'Greeting', text: 'Hello', images: [], unsupportedFileCount: 0 }]);
});

test('delivers a share once when the app is reopened twice in a row', async () => {
  const shares = await launchAdapter();
  nativeState.storedShare = { text: 'Hello' };

  reopenApplication();
  reopenApplication();
  await flushPromises();

  expect(shares).toHaveLength(1);
});

test('delivers the same content again when it is shared again', async () => {
  const shares = await launchAdapter({ text: 'Hello' });
  nativeState.storedShare = { text: 'Hello' };

  reopenApplication();
  await flushPromises();

  expect(shares).toHaveLength(2);
});

test('separates images from other files', async () => {
  const files = [buildNativeFile('a.heic', 'image/heic'), buildNativeFile('b.mp4', 'video/mp4')];

  const shares = await launchAdapter({ files });

  expect(shares).toMatchObject([{ images: [expect.anything()], unsupportedFileCount: 1 }]);
});

test('reads an image from its copy on iOS, and from the sender on Android', async () => {
  const [share] = await launchAdapter({ files: [buildNativeFile('a.heic', 'image/heic')] });

  expect(share.images[0].uri).toBe(Platform.OS === 'ios' ? 'file:///cache/a.heic' : 'content://media/a.heic');
});

test('deletes the copy of an image when it is released', async () => {
  const [share] = await launchAdapter({ files: [buildNativeFile('a.heic', 'image/heic')] });

  share.images[0].release();

  expect(deleteTemporaryCopy).toHaveBeenCalledWith('file:///cache/a.heic');
});

test('deletes the copy of an unsupported file', async () => {
  await launchAdapter({ files: [buildNativeFile('b.mp4', 'video/mp4')] });

  expect(deleteTemporaryCopy).toHaveBeenCalledWith('file:///cache/b.mp4');
});

test('reads the title of a shared web page', async () => {
  const shares = await launchAdapter({
    weburls: [{ url: 'https://example.com', meta: '{"title":"Example"}' }],
  });

  expect(shares).toMatchObject([{ title: 'Example', text: 'https://example.com' }]);
});

test('reports a native error as a share without content', async () => {
  const shares = await launchAdapter();

  nativeState.listeners.onError({ value: 'empty uri for file sharing' });

  expect(shares).toEqual([{ title: '', text: '', images: [], unsupportedFileCount: 0 }]);
});
