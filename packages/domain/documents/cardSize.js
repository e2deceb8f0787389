/** The size of a residence card. */
export const CARD_SIZE_MM = { width: 85.6, height: 54 };

export const CARD_ASPECT_RATIO = CARD_SIZE_MM.width / CARD_SIZE_MM.height;
