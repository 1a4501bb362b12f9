import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import type { SharingService } from '../types';

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

async function saveToChosenDirectory(fileName: string, text: string): Promise<void> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(fileName, 'application/json').write(text);
  } catch (error) {
    if (!isPickerCancellation(error)) throw error;
  }
}

async function shareTemporaryFile(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  try {
    await Share.share({ url: file.uri });
  } finally {
    file.delete();
  }
}

export const sharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },

  shareJsonFile(fileName, content) {
    const text = JSON.stringify(content, null, 2);
    // Share accepts only text on Android.
    return Platform.OS === 'android'
      ? saveToChosenDirectory(fileName, text)
      : shareTemporaryFile(fileName, text);
  },
};
