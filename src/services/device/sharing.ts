import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { LocalFile } from './fileTransfer';

export type Sharing = {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
};

export const expoSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (file) => shareAsync(file.uri, { mimeType: file.mimeType ?? undefined, dialogTitle: file.name }),
};
