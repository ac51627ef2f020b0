// The condition whose price stands for a game.
import type { Condition } from "@/constants/conditions";

const PREFERRED_CONDITIONS = ["cib", "loose", "new"] as const;

export function getMainCondition(prices: Record<Condition, number | null>): Condition {
  return PREFERRED_CONDITIONS.find((condition) => prices[condition] !== null) ?? "cib";
}
