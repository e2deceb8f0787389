import { THEMES } from '../../../theme/themes.js';

/** The camera and the photo editors are dark in both themes. */
export const STAGE_COLORS = THEMES.dark;
