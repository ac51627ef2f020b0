// The periods that a value chart can show, and the position of its points.
import dayjs from "dayjs";

import { formatIsoDate } from "./dates";

export interface ChartPoint {
  /** An ISO date. Points are in ascending order of date. */
  date: string;
  /** Cents. */
  value: number;
}

/** Pixels from the bottom left corner of the plot. */
export interface PlotPoint {
  x: number;
  y: number;
}

export const CHART_RANGES = ["month", "halfYear", "year", "all"] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

const MARKER_MARGIN = 7;
const RANGE_DAY_COUNTS = { month: 30, halfYear: 183, year: 365 };

/** Keeps the points within `range` of the last one, and at least the last two. */
export function selectRange(points: ChartPoint[], range: ChartRange): ChartPoint[] {
  const lastPoint = points.at(-1);
  if (range === "all" || !lastPoint) return points;
  const startDate = formatIsoDate(
    dayjs(lastPoint.date).subtract(RANGE_DAY_COUNTS[range], "day").toDate(),
  );
  return points.filter((point, index) => point.date >= startDate || index >= points.length - 2);
}

/** Spreads two or more points over a plot of the given size, keeping the marker inside it. */
export function projectPoints(points: ChartPoint[], width: number, height: number): PlotPoint[] {
  const scaleX = createScale(
    points.map(({ date }) => Date.parse(date)),
    0,
    width - MARKER_MARGIN,
  );
  const scaleY = createScale(
    points.map(({ value }) => value),
    MARKER_MARGIN,
    height - MARKER_MARGIN,
  );
  return points.map(({ date, value }) => ({ x: scaleX(Date.parse(date)), y: scaleY(value) }));
}

function createScale(values: number[], start: number, end: number): (value: number) => number {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return (value) => start + (span === 0 ? 0.5 : (value - minimum) / span) * (end - start);
}

export function findNearestIndex(points: PlotPoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
