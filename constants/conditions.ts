// The conditions that a game is priced in, from the cheapest.
export const CONDITIONS = ["loose", "cib", "new"] as const;

export type Condition = (typeof CONDITIONS)[number];
