// The server's limit on a report's reason and on a decision's explanation.
export const MAX_TEXT_LENGTH = 1000;
