import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './types';

export const deviceShareSheet: ShareSheet = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
