// A value over time. Dragging a finger across it shows the date and the value.
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SegmentedControl, Text, XStack, YStack } from "../ui";
import { AreaPlot } from "./AreaPlot";

import { useFormat } from "@/locales/useFormat";
import {
  CHART_RANGES,
  findNearestIndex,
  projectPoints,
  selectRange,
  type ChartPoint,
  type ChartRange,
} from "@/utils/chartPoints";

const DRAG_THRESHOLD = 6;

interface ValueChartProps {
  /** The whole history; the chart selects the range. */
  points: ChartPoint[];
  height?: number;
  initialRange?: ChartRange;
  /** Writes the lowest and highest values of the range under the line. */
  hasScale?: boolean;
}

export function ValueChart({
  points,
  height = 84,
  initialRange = "month",
  hasScale = false,
}: ValueChartProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const visiblePoints = useMemo(() => selectRange(points, range), [points, range]);

  if (points.length < 2) return <Text variant="secondary">{t("common.chart.empty")}</Text>;
  return (
    <YStack gap={8}>
      <DraggablePlot points={visiblePoints} height={height} />
      {hasScale && <Scale points={visiblePoints} />}
      <SegmentedControl
        label={t("common.chart.period")}
        options={CHART_RANGES.map((value) => ({
          value,
          label: t(`common.chart.ranges.${value}`),
          hint: t(`common.chart.rangeNames.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
    </YStack>
  );
}

function Scale({ points }: { points: ChartPoint[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const values = points.map((point) => point.value);
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12} marginTop={-4}>
      <Text variant="caption" color="$textSecondary">
        {t("common.chart.lowest", { value: formatPrice(Math.min(...values)) })}
      </Text>
      <Text variant="caption" color="$textSecondary">
        {t("common.chart.highest", { value: formatPrice(Math.max(...values)) })}
      </Text>
    </XStack>
  );
}

function DraggablePlot({ points, height }: { points: ChartPoint[]; height: number }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const plotPoints = useMemo(() => projectPoints(points, width, height), [points, width, height]);

  // A vertical drag fails the gesture, and scrolls the screen instead.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onBegin(({ x }) => setTouchedIndex(findNearestIndex(plotPoints, x)))
    .onUpdate(({ x }) => setTouchedIndex(findNearestIndex(plotPoints, x)))
    .onFinalize(() => setTouchedIndex(null));

  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  const marker = plotPoints.at(touchedIndex ?? -1);
  if (!firstPoint || !lastPoint || !marker) return null;
  const touchedPoint = touchedIndex === null ? undefined : points[touchedIndex];
  const values = points.map((point) => point.value);
  const summary = t("common.chart.summary", {
    startDate: formatDate(firstPoint.date),
    startValue: formatMoney(firstPoint.value),
    endDate: formatDate(lastPoint.date),
    endValue: formatMoney(lastPoint.value),
    lowest: formatMoney(Math.min(...values)),
    highest: formatMoney(Math.max(...values)),
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <AreaPlot
            width={width}
            height={height}
            points={plotPoints}
            marker={marker}
            hasCursor={touchedPoint !== undefined}
          />
        )}
        {touchedPoint && (
          <XStack position="absolute" top={-28} left={0} right={0} pointerEvents="none">
            <YStack flexGrow={marker.x} />
            <XStack
              gap={6}
              paddingHorizontal={8}
              paddingVertical={4}
              borderRadius={8}
              backgroundColor="$text"
            >
              <Text variant="caption" bold numeric color="$surface">
                {formatMoney(touchedPoint.value)}
              </Text>
              <Text variant="caption" color="$surface">
                {formatDate(touchedPoint.date)}
              </Text>
            </XStack>
            <YStack flexGrow={width - marker.x} />
          </XStack>
        )}
      </View>
    </GestureDetector>
  );
}
