import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { writeTemporaryFile } from './files.js';

/** @type {import('../types.js').Platform['sharing']} */
export const sharing = {
  async shareFile({ fileName, mime, bytes }) {
    await shareAsync(writeTemporaryFile(fileName, bytes).uri, { mimeType: mime, dialogTitle: fileName });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
