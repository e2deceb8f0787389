import { ArchivoNarrow_400Regular } from '@expo-google-fonts/archivo-narrow/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSerifJP_400Regular } from '@expo-google-fonts/noto-serif-jp/400Regular';

/**
 * The bundled file of each PDF font, and the family under which the preview registers it.
 *
 * @type {Record<import('@sorotta/filing-set/fonts/typefaces.js').FontName, { family: string, asset: number }>}
 */
export const PDF_FONTS = {
  sansJapanese: { family: 'NotoSansJP_400Regular', asset: NotoSansJP_400Regular },
  sansLatin: { family: 'Inter_400Regular', asset: Inter_400Regular },
  sansChinese: { family: 'NotoSansSC_400Regular', asset: NotoSansSC_400Regular },
  sansDevanagari: { family: 'NotoSansDevanagari_400Regular', asset: NotoSansDevanagari_400Regular },
  serifJapanese: { family: 'NotoSerifJP_400Regular', asset: NotoSerifJP_400Regular },
  narrowLatin: { family: 'ArchivoNarrow_400Regular', asset: ArchivoNarrow_400Regular },
};
