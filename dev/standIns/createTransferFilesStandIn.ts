import { getDocumentAsync } from 'expo-document-picker';

import type { TransferFiles } from '@/services/transferFiles/types';

import { getSwitch } from '../switches';
import { simulateDelay } from './simulateDelay';

/** Reads from the browser's file chooser and writes to blobs. The `storage` switch slows reads or fills the disk. */
export function createTransferFilesStandIn(): TransferFiles {
  const exportUris: string[] = [];
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      if (getSwitch('storage') === 'slow') await simulateDelay();
      return {
        name: file.name,
        size: file.size,
        read: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: () => undefined,
      };
    },
    createExportFile() {
      const chunks: Blob[] = [];
      return {
        write(chunk) {
          if (getSwitch('storage') === 'full') throw new Error('ENOSPC: no space left on device');
          chunks.push(new Blob([new Uint8Array(chunk)]));
        },
        close: () => undefined,
        getUri() {
          const uri = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
          exportUris.push(uri);
          return uri;
        },
      };
    },
    deleteExportFiles: async () => exportUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
    isStorageLow: () => getSwitch('storage') === 'full',
  };
}
