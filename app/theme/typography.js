import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansJP_400Regular,
  NotoSansJP_600SemiBold,
  NotoSansSC_400Regular,
  NotoSansSC_600SemiBold,
};

const LATIN_FAMILIES = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

/** Family names by language and weight. A CJK weight adds 6 to 10 MB, so semibold also serves as bold. */
export const FONT_FAMILIES = {
  en: LATIN_FAMILIES,
  vi: LATIN_FAMILIES,
  ja: { regular: 'NotoSansJP_400Regular', semibold: 'NotoSansJP_600SemiBold', bold: 'NotoSansJP_600SemiBold' },
  zh: { regular: 'NotoSansSC_400Regular', semibold: 'NotoSansSC_600SemiBold', bold: 'NotoSansSC_600SemiBold' },
  ne: {
    regular: 'NotoSansDevanagari_400Regular',
    semibold: 'NotoSansDevanagari_600SemiBold',
    bold: 'NotoSansDevanagari_600SemiBold',
  },
};

export const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' };

/** Devanagari vowel signs extend above and below the line box of Latin text. */
export const DEVANAGARI_LINE_HEIGHT_RATIO = 1.6;

/** Devanagari letters sit above the centre of their line box by this fraction of the font size. */
export const DEVANAGARI_OFFSET_RATIO = 0.1;

/** A header that does not scroll must leave room for the content under it. */
export const MAX_HEADER_FONT_SCALE = 1.5;

/** As in the system's text styles, the largest variants grow less than body text. */
export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 36, weight: 'bold', color: '$color', maxFontScale: 1.5 },
  title: { fontSize: 22, lineHeight: 29, weight: 'bold', color: '$color', maxFontScale: 1.75 },
  heading: { fontSize: 18, lineHeight: 25, weight: 'bold', color: '$color' },
  strong: { fontSize: 16, lineHeight: 22, weight: 'semibold', color: '$color' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', color: '$color' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold', color: '$color' },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular', color: '$secondaryText' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular', color: '$secondaryText' },
};
