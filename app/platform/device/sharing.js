import { shareAsync } from 'expo-sharing';
import { writeTemporaryFile } from './files.js';

/** @type {import('../types.js').Platform['sharing']} */
export const sharing = {
  async shareFile({ fileName, mime, bytes }) {
    await shareAsync(writeTemporaryFile(fileName, bytes).uri, { mimeType: mime, dialogTitle: fileName });
  },
};
