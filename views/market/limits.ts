// The server's limits on listings and messages, checked in the forms before a request is sent.
export const MAX_SHIPPING_COST = 10_000;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 6;
export const MAX_MESSAGE_LENGTH = 2000;
