import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { NamedFile, ShareService } from '../sharing';
import { writeTemporaryFile } from './temporary-files';

async function shareFile({ fileName, mimeType, bytes }: NamedFile): Promise<void> {
  // The recipient sees the name that the file has on disk.
  await shareAsync(writeTemporaryFile(bytes, fileName).uri, { mimeType });
}

export const shareService: ShareService = {
  canShareFile: () => true,
  shareFile,
  saveFile: shareFile,
  canShareText: () => true,
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
