import { Dimensions } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

function assignFontScale() {
  const rootFontSize = Number.parseFloat(window.getComputedStyle(window.document.documentElement).fontSize);
  Dimensions.get('window').fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
}

/**
 * Reports the browser's root font size as a phone's `fontScale`, which react-native-web fixes at 1. Call it before the
 * first render, so that its listener runs before those of components.
 */
export function emulateFontScale() {
  assignFontScale();
  Dimensions.addEventListener('change', assignFontScale);
}
