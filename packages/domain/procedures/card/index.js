export const CARD_PROCEDURES = [];
