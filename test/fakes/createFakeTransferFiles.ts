export function createFakeTransferFiles() {
  const chunksByName = new Map<string, Uint8Array[]>();
  const fake = {
    freeByteCount: Infinity,
    pickFile: jest.fn(async () => null),
    /** Makes the picker return `bytes` from now on. */
    setPickedFile(bytes: Uint8Array, name = 'journal.zip') {
      const read = async (offset: number, length: number) =>
        Uint8Array.from(bytes.subarray(offset, offset + length));
      fake.pickFile.mockResolvedValue({ name, size: bytes.length, read, close: () => {} });
    },
    getExportedFiles: () => [...chunksByName.values()].map((chunks) => Buffer.concat(chunks)),
    createExportFile(name: string) {
      const chunks = [];
      chunksByName.set(name, chunks);
      return {
        write(chunk: Uint8Array) {
          if (chunk.length > fake.freeByteCount) throw new Error('ENOSPC: no space left on device');
          fake.freeByteCount -= chunk.length;
          chunks.push(chunk);
        },
        close: () => {},
        getUri: () => `file:///cache/export/${name}`,
      };
    },
    deleteExportFiles: async () => chunksByName.clear(),
    isStorageLow: () => fake.freeByteCount === 0,
  };
  return fake;
}
