import { Asset } from 'expo-asset';
import { FONT_ASSETS, FONT_FAMILIES, SYSTEM_FONT_WEIGHTS } from '../../app/theme/typography.js';

// react-native-web expands the family "System" to a list that includes this one.
const SYSTEM_FAMILY = 'Roboto';
const CJK_RANGE = 'U+2E80-9FFF, U+F900-FAFF, U+FF00-FFEF';
// Where ranges overlap, the browser tries the last face first.
const UNICODE_RANGES = { ne: 'U+0900-097F, U+200C-200D', zh: CJK_RANGE, ja: CJK_RANGE };

/**
 * Gives the browser the Japanese, Chinese and Devanagari system fonts that every phone has. Each loads on first use.
 */
export function emulateSystemFonts() {
  for (const [language, unicodeRange] of Object.entries(UNICODE_RANGES)) {
    for (const weightName of ['regular', 'semibold']) {
      const { uri } = Asset.fromModule(FONT_ASSETS[FONT_FAMILIES[language][weightName]]);
      const descriptors = { unicodeRange, weight: SYSTEM_FONT_WEIGHTS[weightName] };
      window.document.fonts.add(new window.FontFace(SYSTEM_FAMILY, `url("${uri}")`, descriptors));
    }
  }
}
