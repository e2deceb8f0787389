/**
 * @typedef {'sansJapanese' | 'sansLatin' | 'sansChinese' | 'sansDevanagari' | 'serifJapanese' | 'narrowLatin'} FontName
 * @typedef {'gothic' | 'mincho' | 'narrow' | 'chinese'} Typeface
 */

/**
 * The fonts that print answers on a form, in fallback order.
 *
 * @type {FontName[]}
 */
export const ANSWER_FONT_NAMES = ['sansJapanese', 'sansLatin', 'sansChinese'];

/**
 * Each character is drawn with the first font of its typeface that has a glyph for it.
 *
 * @type {Record<Typeface, FontName[]>}
 */
export const TYPEFACE_FONT_NAMES = {
  gothic: ANSWER_FONT_NAMES,
  mincho: ['serifJapanese', ...ANSWER_FONT_NAMES],
  narrow: ['narrowLatin', ...ANSWER_FONT_NAMES],
  chinese: ['sansChinese', 'sansJapanese', 'sansLatin'],
};
