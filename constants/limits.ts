// Limits that several areas share.
export const MAX_PHOTO_SIDE = 1600;
export const MAX_SEARCH_LENGTH = 200;
