import type { ShareSheet } from '@/services/shareSheet/types';

function downloadFile(uri: string, name: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Downloads what a phone would hand to its share sheet. */
export const browserShareSheet: ShareSheet = {
  shareFile: async ({ uri, name }) => downloadFile(uri, name),
  shareText: async (text) => downloadFile(URL.createObjectURL(new Blob([text])), 'shared.txt'),
};
