import { THEMES } from '../../../theme/themes.js';

// A page looks as it will print, in the dark theme too.
export const PAGE_COLORS = THEMES.light;
