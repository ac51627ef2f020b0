// The regions that a game is released in.
export const REGIONS = ["PAL", "NTSC", "JAP"] as const;

export type Region = (typeof REGIONS)[number];
