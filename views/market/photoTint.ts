// The pastel background behind a listing's photos.
const TINTS = ["$greenTint", "$purpleTint", "$blueTint"] as const;

export type PhotoTint = (typeof TINTS)[number];

/** A UUID's first digits are random, so they spread the tints evenly and stay the same. */
export function getPhotoTint(listingId: string): PhotoTint {
  return TINTS[parseInt(listingId.slice(0, 4), 16) % TINTS.length] ?? TINTS[0];
}
