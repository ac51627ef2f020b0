// The pastel backgrounds of tags, notices, avatars and icon discs.
export const TONE_COLORS = {
  neutral: "$field",
  orange: "$orangeTint",
  green: "$greenTint",
  blue: "$blueTint",
  red: "$redTint",
  purple: "$purpleTint",
} as const;

export type Tone = keyof typeof TONE_COLORS;

const DECORATIVE_TONES = ["green", "blue", "orange", "purple", "red"] as const;

/** Returns a colourful tone that is always the same for `seed`. */
export function pickTone(seed: string): Tone {
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return DECORATIVE_TONES[checksum % DECORATIVE_TONES.length] ?? "orange";
}
