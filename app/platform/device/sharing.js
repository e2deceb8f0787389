import { shareAsync } from 'expo-sharing';
import { writeTemporaryFile } from './files.js';

/** @type {import('../types.js').Platform['sharing']} */
export const sharing = {
  async shareFile({ fileName, mime, bytes }) {
    const { uri } = await writeTemporaryFile(fileName, bytes);
    await shareAsync(uri, { mimeType: mime, dialogTitle: fileName });
  },
};
