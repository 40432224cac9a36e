export function createFakeFileStore(rootUri = 'file:///app', files = new Map<string, Uint8Array>()) {
  const listPaths = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    files,
    getUri: (path: string) => `${rootUri}/${path}`,
    hasFile: (path: string) => files.has(path),
    getFileSize: (path: string) => files.get(path)?.length ?? 0,
    async readBytes(path: string) {
      if (!files.has(path)) throw new Error(`File "${path}" does not exist`);
      return files.get(path);
    },
    writeBytes: async (path: string, bytes: Uint8Array) => void files.set(path, bytes),
    listFileNames: async (directory: string) =>
      listPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    deleteFile: async (path: string) => void files.delete(path),
    deleteDirectory: async (directory: string) => listPaths(directory).forEach((path) => files.delete(path)),
  };
}
