// The part whose absence matters most in an incomplete copy.
import type { Condition } from "@/constants/conditions";

export interface ItemParts {
  condition: Condition;
  hasBox?: boolean;
  hasManual?: boolean;
  hasMedia?: boolean;
}

export function findMissingPart({
  condition,
  hasBox,
  hasManual,
  hasMedia,
}: ItemParts): "box" | "manual" | "media" | null {
  if (hasMedia === false) return "media";
  if (condition !== "cib") return null;
  if (hasBox === false) return "box";
  return hasManual === false ? "manual" : null;
}
