import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStore } from '@/services/files/types';

/** Keeps files in IndexedDB. The blob handles are loaded up front, because `getUri` and `hasFile` are synchronous. */
export async function openBrowserFileStore(name: string): Promise<FileStore> {
  const store = createStore(name, 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const uris = new Map<string, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`File "${path}" does not exist`);
    return blob;
  }

  function listPaths(directory: string): string[] {
    return [...blobs.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async function deleteFile(path: string): Promise<void> {
    blobs.delete(path);
    uris.delete(path);
    await del(path, store);
  }

  return {
    getUri(path) {
      if (!uris.has(path)) uris.set(path, URL.createObjectURL(getBlob(path)));
      return uris.get(path)!;
    },
    hasFile: (path) => blobs.has(path),
    getFileSize: (path) => blobs.get(path)?.size ?? 0,
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    async writeBytes(path, bytes) {
      const blob = new Blob([new Uint8Array(bytes)]);
      await set(path, blob, store);
      blobs.set(path, blob);
      uris.delete(path);
    },
    listFileNames: async (directory) =>
      listPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((fileName) => !fileName.includes('/')),
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all(listPaths(directory).map(deleteFile));
    },
  };
}
