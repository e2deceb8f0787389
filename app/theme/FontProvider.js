import { loadAsync } from 'expo-font';
import { createContext, useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '../i18n/useLanguage.js';
import {
  DEVANAGARI_LINE_HEIGHT_RATIO,
  FONT_ASSETS,
  FONT_FAMILIES,
  SYSTEM_FONT_WEIGHTS,
  TEXT_VARIANTS,
} from './typography.js';

// A phone draws a missing glyph in its system font. A browser needs that font named in the family list.
const FALLBACK_FAMILY_SUFFIX = Platform.OS === 'web' ? ', System' : '';

const LoadedFamiliesContext = createContext(new Set());

/** Resolves to the families that loaded. Text in any other family uses the system font. */
async function loadFamilies(families) {
  const results = await Promise.allSettled(families.map((family) => loadAsync(family, FONT_ASSETS[family])));
  return families.filter((family, index) => results[index].status === 'fulfilled');
}

/**
 * Renders `children` once the current language's fonts have loaded. The Japanese and Latin fonts, which every language
 * needs for official names and the app's own, load after that.
 *
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function FontProvider({ children }) {
  const language = useLanguage();
  const [loadedFamilies, setLoadedFamilies] = useState(null);

  useEffect(() => {
    const addFamilies = (families) => setLoadedFamilies((previous) => new Set([...(previous ?? []), ...families]));
    async function loadFonts() {
      addFamilies(await loadFamilies(Object.values(FONT_FAMILIES[language])));
      addFamilies(await loadFamilies([FONT_FAMILIES.ja.regular, ...Object.values(FONT_FAMILIES.en)]));
    }
    loadFonts();
  }, [language]);

  return loadedFamilies && <LoadedFamiliesContext value={loadedFamilies}>{children}</LoadedFamiliesContext>;
}

/**
 * @param {{ variant?: keyof typeof TEXT_VARIANTS, weight?: 'regular' | 'semibold' | 'bold', language?: string }} [options]
 * @returns {{ fontFamily: string, fontWeight?: string, fontSize: number, lineHeight: number }}
 */
export function useTextStyle({ variant = 'body', weight = TEXT_VARIANTS[variant].weight, language } = {}) {
  const loadedFamilies = useContext(LoadedFamiliesContext);
  const appLanguage = useLanguage();
  const textLanguage = language ?? appLanguage;
  const fontFamily = FONT_FAMILIES[textLanguage][weight];
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];

  return {
    ...(loadedFamilies.has(fontFamily)
      ? { fontFamily: fontFamily + FALLBACK_FAMILY_SUFFIX }
      : { fontFamily: 'System', fontWeight: SYSTEM_FONT_WEIGHTS[weight] }),
    fontSize,
    lineHeight: textLanguage === 'ne' ? Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO) : lineHeight,
  };
}
