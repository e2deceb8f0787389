export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { small: 8, input: 12, large: 16, sheet: 24, full: 999 };

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 50;
/** Space under the caret for the rest of the focused field and two lines of its error. */
export const FOCUSED_FIELD_MARGIN = 80;
export const TWO_COLUMN_MIN_WIDTH = 768;
export const CONTENT_MAX_WIDTH = 680;
export const WIDE_CONTENT_MAX_WIDTH = 1100;
export const ANIMATION_DURATION_MS = 220;
