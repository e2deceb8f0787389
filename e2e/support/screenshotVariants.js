import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';

/** @typedef {{ language: string, size: string, theme: string, isLargeText: boolean }} Variant */

export const DEFAULT_SIZES = ['360', '390', 'tablet'];
export const SIZES = [...DEFAULT_SIZES, '768'];
export const THEMES = ['light', 'dark'];

// Nepali and Vietnamese have the longest texts, so they get twice the share of the others.
const SAMPLE_LANGUAGES = [...LANGUAGES, 'vi', 'ne'];
const SAMPLE_DARK_SIZES = ['768', '390', 'tablet'];

/** Returns every combination of `languages`, `sizes` and `themes`, and each language's first one with large text. */
export function listAllVariants({ languages, sizes, themes, isLargeText }) {
  return languages.flatMap((language) => {
    const variants = themes.flatMap((theme) => sizes.map((size) => ({ language, size, theme, isLargeText })));
    return isLargeText ? variants : [...variants, { ...variants[0], isLargeText: true }];
  });
}

/** These two variants cover the roles of both layouts and the colours of both themes. */
export function isDefaultAxeVariant({ size, theme }) {
  return theme === 'light' ? ['360', 'desktop'].includes(size) : size === 'tablet';
}

/** Returns the narrowest phone, the same with large text, and a dark wider size. `sceneIndex` rotates the rest. */
export function listSampleVariants({ languages }, sceneIndex) {
  const sampleLanguages = SAMPLE_LANGUAGES.filter((language) => languages.includes(language));
  const language = sampleLanguages[sceneIndex % sampleLanguages.length];
  return [
    { language, size: '360', theme: 'light', isLargeText: false },
    { language, size: '360', theme: 'light', isLargeText: true },
    { language, size: SAMPLE_DARK_SIZES[sceneIndex % SAMPLE_DARK_SIZES.length], theme: 'dark', isLargeText: false },
  ];
}

/** The console runs in a browser, at desktop and tablet sizes and with no system text size. */
export function convertToConsoleVariants(variants) {
  const consoleVariants = variants.map(({ language, size, theme }) =>
    JSON.stringify({ language, size: size === 'tablet' ? size : 'desktop', theme, isLargeText: false }),
  );
  return [...new Set(consoleVariants)].map((variant) => JSON.parse(variant));
}
