/** Each language's name in that language. */
export const LANGUAGE_NAMES = { ja: '日本語', en: 'English', vi: 'Tiếng Việt', zh: '简体中文', ne: 'नेपाली' };
