// The pastel background behind a listing's photos.
import { pickTone, TONE_COLORS } from "@/components/ui";

export function getPhotoTint(listingId: string) {
  return TONE_COLORS[pickTone(listingId)];
}
