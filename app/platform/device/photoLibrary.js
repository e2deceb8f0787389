import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { writeTemporaryFile } from './files.js';

const IS_WRITE_ONLY = true;

/** @type {import('../types.js').Platform['photoLibrary']} */
export const photoLibrary = {
  async savePhoto({ fileName, bytes }) {
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (!granted) {
      return 'denied';
    }
    const { uri } = await writeTemporaryFile(fileName, bytes);
    await Asset.create(uri);
    return 'saved';
  },
};
