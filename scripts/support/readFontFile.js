import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const FONT_PATHS = {
  sansJapanese: '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  sansLatin: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  sansChinese: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  sansDevanagari: '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
  serifJapanese: '@expo-google-fonts/noto-serif-jp/400Regular/NotoSerifJP_400Regular.ttf',
  narrowLatin: '@expo-google-fonts/archivo-narrow/400Regular/ArchivoNarrow_400Regular.ttf',
};

/**
 * Reads a PDF font from node_modules. The app reads the same files from its bundled assets.
 *
 * @param {import('@sorotta/filing-set/fonts/typefaces.js').FontName} fontName
 * @returns {Promise<Uint8Array>}
 */
export function readFontFile(fontName) {
  return readFile(require.resolve(FONT_PATHS[fontName]));
}
