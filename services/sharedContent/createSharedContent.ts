import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import { deleteTemporaryCopy } from '@/services/files/deleteTemporaryCopy';

import { createShareQueue, EMPTY_SHARE } from './createShareQueue';
import type { IncomingShare, SharedContent } from './types';

/** The iOS share extension opens the app with `volvelle://dataUrl=<key>#<type>`. */
const SHARE_URL_MARKER = '://dataUrl=';

/**
 * On Android the library's `path` is unreliable: files with one name overwrite each other, the name is not
 * URL-encoded, and a document is not copied out of shared storage. The sender's content URI has none of these faults.
 */
function getContentUris(nativeValue: unknown): string[] {
  if (Platform.OS !== 'android') return [];
  const { files = [] } = nativeValue as { files?: { contentUri?: string }[] };
  return files.flatMap(({ contentUri }) => contentUri ?? []);
}

function parseShare(nativeValue: string): IncomingShare {
  const share = parseShareIntent(nativeValue, {});
  const contentUris = getContentUris(nativeValue);
  const files = (share.files ?? []).map((file, index) => ({ ...file, uri: contentUris[index] ?? file.path }));
  const imageFiles = files.filter((file) => file.mimeType.startsWith('image/'));
  const otherFiles = files.filter((file) => !imageFiles.includes(file));
  for (const { path } of otherFiles) deleteTemporaryCopy(path);
  return {
    title: share.meta?.title ?? '',
    text: share.text ?? '',
    images: imageFiles.map(({ uri, path }) => ({ uri, release: () => deleteTemporaryCopy(path) })),
    unsupportedFileCount: otherFiles.length,
  };
}

/** Starts listening at once: Android reports a share to a running app as an event and does not store it. */
export function createSharedContent(): SharedContent {
  const queue = createShareQueue();
  let lastRead: Promise<unknown> = Promise.resolve();

  /** Makes the module emit its stored share. Reads are serialized, so the share is cleared before the next one. */
  function readStoredShare(url: string): void {
    lastRead = lastRead
      .then(() => ShareIntentModule?.getShareIntent(url))
      .catch(() => queue.enqueue(EMPTY_SHARE));
  }

  function handleUrl(url: string | null): void {
    if (url?.includes(SHARE_URL_MARKER)) readStoredShare(url);
  }

  ShareIntentModule?.addListener('onChange', ({ value }) => {
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    queue.enqueue(parseShare(value));
  });
  ShareIntentModule?.addListener('onError', () => queue.enqueue(EMPTY_SHARE));

  if (Platform.OS === 'ios') {
    handleUrl(getLinkingURL());
    addEventListener('url', ({ url }) => handleUrl(url));
  } else {
    readStoredShare('');
    // A share can create a new activity while the JavaScript runtime is still alive.
    AppState.addEventListener('change', (state) => state === 'active' && readStoredShare(''));
  }
  return { subscribe: queue.subscribe };
}
