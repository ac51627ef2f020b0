// What has happened to an order, what it waits for, and what comes next.
import { useTranslation } from "react-i18next";

import { useOtherPartyName } from "../otherParty";
import { buildTimelineSteps, type TimelineStep } from "./timelineSteps";

import { Card, Icon, Text, TextLink, useIsTextLarge, XStack, YStack } from "@/components/ui";
import { useDevice } from "@/device/context";
import type { Order } from "@/hooks/orders/useOrders";
import { useFormat } from "@/locales/useFormat";
import { showErrorToast } from "@/stores/toast";

const MARKERS = {
  done: { icon: "checkmark", style: { backgroundColor: "$gain" } },
  stopped: { icon: "close", style: { backgroundColor: "$loss" } },
  current: { icon: null, style: { borderWidth: 6, borderColor: "$accent" } },
  upcoming: { icon: null, style: { borderWidth: 2, borderColor: "$field" } },
} as const;

function StepMarker({ state }: Pick<TimelineStep, "state">) {
  const { t } = useTranslation();
  const { icon, style } = MARKERS[state];
  // As high as the first line of the title beside it.
  const size = useIsTextLarge() ? 30 : 22;
  return (
    <YStack
      accessible
      role="img"
      aria-label={t(`orders.timeline.states.${state}`)}
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$round"
      {...style}
    >
      {icon && <Icon name={icon} size={size - 8} color="surface" />}
    </YStack>
  );
}

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const { state, title, detail, trackingUrl } = step;
  return (
    <XStack gap={12}>
      <YStack alignItems="center">
        <StepMarker state={state} />
        {!isLast && (
          <YStack flex={1} width={2} backgroundColor={state === "done" ? "$gain" : "$field"} />
        )}
      </YStack>
      <YStack flex={1} paddingBottom={isLast ? 0 : 16}>
        <Text bold color={state === "upcoming" ? "$textSecondary" : "$text"}>
          {title}
        </Text>
        <XStack flexWrap="wrap" columnGap={6}>
          <Text variant="secondary" flexShrink={1}>
            {detail}
          </Text>
          {trackingUrl ? (
            <TextLink
              label={t("orders.timeline.track")}
              onPress={() => browser.openUrl(trackingUrl).catch(showErrorToast)}
            />
          ) : null}
        </XStack>
      </YStack>
    </XStack>
  );
}

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat(), otherPartyName: useOtherPartyName(order) };
  const steps = buildTimelineSteps(order, wording);
  return (
    <Card>
      {steps.map((step, index) => (
        <StepRow key={step.title} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}
