/** Files below one root directory. Every `path` is relative to that root. */
export interface FileStore {
  /** Returns the URI that displays or shares the file. It can change between launches, so never store it. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** In bytes; 0 if the file does not exist. */
  getFileSize(path: string): number;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates missing directories and replaces the file atomically. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the names of the files directly in `directory`; none if it does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
}
