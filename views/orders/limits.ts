// The server's limits on what the order forms send.
export const MAX_LINE_LENGTH = 100;
export const MAX_PARAGRAPH_LENGTH = 1000;
export const MAX_DISPUTE_PHOTO_COUNT = 6;
