import { Directory, File } from 'expo-file-system';

import type { FileStore } from './types';

export function createFileStore(root: Directory): FileStore {
  return {
    getUri: (path) => new File(root, path).uri,
    hasFile: (path) => new File(root, path).exists,
    getFileSize: (path) => new File(root, path).size ?? 0,
    readBytes: async (path) => new File(root, path).bytes(),
    async writeBytes(path, bytes) {
      const temporaryFile = new File(root, `${path}.partial`);
      temporaryFile.create({ intermediates: true, overwrite: true });
      try {
        temporaryFile.write(bytes);
      } catch (error) {
        temporaryFile.delete();
        throw error;
      }
      await temporaryFile.move(new File(root, path), { overwrite: true });
    },
    async listFileNames(path) {
      const directory = new Directory(root, path);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    async deleteFile(path) {
      const file = new File(root, path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(root, path);
      if (directory.exists) directory.delete();
    },
  };
}
