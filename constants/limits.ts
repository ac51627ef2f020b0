// Limits that several areas share.
export const MAX_PHOTO_SIDE = 1600;
export const MAX_SEARCH_LENGTH = 200;
export const MIN_PRICE_CENTS = 100;
export const MAX_PRICE_CENTS = 1_000_000;

/** The largest factor by which the phone's text size setting scales text. */
export const MAX_FONT_SCALE = 1.6;
/** The same limit for titles and totals, which are large already. */
export const MAX_TITLE_FONT_SCALE = 1.3;
