import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { MEBIBYTE } from '@/constants/transfer';

import type { ExportFileWriter, PickedFile, TransferFiles } from './types';

const EXPORT_DIRECTORY = 'export';
const LOW_STORAGE_BYTES = 20 * MEBIBYTE;

async function pickFile(): Promise<PickedFile | null> {
  // Providers disagree on the MIME types of ZIP and CSV, so the picker filters nothing. The copy is seekable,
  // which a cloud provider's stream is not.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    name: asset.name,
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

function createExportFile(name: string): ExportFileWriter {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write(chunk) {
      try {
        handle.writeBytes(chunk);
      } catch (error) {
        // iOS words the cause in the user's language.
        throw isStorageLow() ? new Error(`No space left to write ${name}`, { cause: error }) : error;
      }
    },
    close: () => handle.close(),
    getUri: () => file.uri,
  };
}

async function deleteExportFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  if (directory.exists) directory.delete();
}

function isStorageLow(): boolean {
  return Paths.availableDiskSpace < LOW_STORAGE_BYTES;
}

export function createTransferFiles(): TransferFiles {
  return { pickFile, createExportFile, deleteExportFiles, isStorageLow };
}
