import type { ByteSource } from '@/utils/transfer/archive/byteSource';

export interface PickedFile extends ByteSource {
  name: string;
  /** Releases the file and deletes the app's copy of it. */
  close(): void;
}

export interface ExportFileWriter {
  /** Appends `chunk`. Throws if the disk is full. */
  write(chunk: Uint8Array): void;
  close(): void;
  /** Returns the URI to share, once the file is closed. */
  getUri(): string;
}

/** Access to files that can be larger than memory. */
export interface TransferFiles {
  /** Opens the system's file picker. Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  createExportFile(name: string): ExportFileWriter;
  /** Deletes every file that `createExportFile` has made, in this launch or an earlier one. */
  deleteExportFiles(): Promise<void>;
  /** Returns whether too little space is left to store a photo. */
  isStorageLow(): boolean;
}
