import { ENGLISH_LEXICON } from './en.js';
import { JAPANESE_LEXICON } from './ja.js';
import { NEPALI_LEXICON } from './ne.js';
import { VIETNAMESE_LEXICON } from './vi.js';
import { CHINESE_LEXICON } from './zh.js';

/** @type {Record<import('../types.js').Language, import('../types.js').Lexicon>} */
export const LEXICONS = {
  ja: JAPANESE_LEXICON,
  en: ENGLISH_LEXICON,
  vi: VIETNAMESE_LEXICON,
  zh: CHINESE_LEXICON,
  ne: NEPALI_LEXICON,
};
