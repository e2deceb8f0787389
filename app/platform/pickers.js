import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** @type {import('./types.js').PickerAdapter} */
export const pickers = {
  async pickPhotos({ isMultiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: isMultiple,
      orderedSelection: isMultiple,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? uri.split('/').pop() }));
  },

  async pickFiles({ isMultiple }) {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: isMultiple,
      base64: false,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }));
  },
};
