// Chooses the condition that stands for a game, and turns its price history into chart points.
import dayjs from "dayjs";

import type { ChartPoint } from "./chartPoints";
import { formatIsoDate } from "./dates";

import type { Condition } from "@/constants/conditions";

const MAX_SLOPE_DAY_COUNT = 14;
const MAIN_CONDITION_ORDER = ["cib", "loose", "new"] as const;

type Prices = Record<Condition, number | null>;
type PricePoint = Prices & { date: string };

/** Returns undefined for a game without any price. */
export function findMainCondition(prices: Prices): Condition | undefined {
  return MAIN_CONDITION_ORDER.find((condition) => prices[condition] !== null);
}

/** A price holds until the next point, so a change after a long gap is drawn as a step. */
export function buildPricePoints(history: PricePoint[], condition: Condition): ChartPoint[] {
  const points: ChartPoint[] = [];
  for (const { date, [condition]: value } of history) {
    if (value === null) continue;
    const previous = points.at(-1);
    if (previous && dayjs(date).diff(previous.date, "day") > MAX_SLOPE_DAY_COUNT) {
      const dayBefore = dayjs(date).subtract(1, "day").toDate();
      points.push({ date: formatIsoDate(dayBefore), value: previous.value });
    }
    points.push({ date, value });
  }
  return points;
}
