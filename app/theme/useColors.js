import { useThemeName } from '@tamagui/core';
import { THEMES } from './themes.js';

/**
 * Returns the current theme as plain colour strings, for components that take no tokens, such as SVG shapes.
 *
 * @returns {typeof THEMES.light}
 */
export function useColors() {
  return THEMES[useThemeName()];
}

/**
 * @param {string} color A theme token such as `$primary`, or a plain colour.
 * @returns {string} The plain colour.
 */
export function useColor(color) {
  const colors = useColors();
  return color.startsWith('$') ? colors[color.slice(1)] : color;
}
