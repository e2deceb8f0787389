import { useWindowDimensions } from 'react-native';
import { TWO_COLUMN_MIN_WIDTH } from './tokens.js';

const LARGE_TEXT_MIN_SCALE = 1.3;

/**
 * @returns {{ isWide: boolean, isLargeText: boolean }} Whether two columns fit, and whether the system text size is
 *   large enough that side-by-side text should stack.
 */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= TWO_COLUMN_MIN_WIDTH, isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE };
}
