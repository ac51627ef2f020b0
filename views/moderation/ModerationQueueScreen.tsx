// The moderators' home: each queue's item count, and links to the sales and the log.
import { useTranslation } from "react-i18next";

import { CountRow } from "@/components/CountRow";
import {
  Card,
  IconCircle,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  Text,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { countWaitingItems, useQueueCounts } from "@/hooks/moderation/useQueues";

const QUEUE_SECTIONS = [
  {
    section: "market",
    queues: [
      { queue: "reports", route: "ReportReview", icon: "flag-outline", tone: "red" },
      { queue: "disputes", route: "DisputeReview", icon: "scale-outline", tone: "orange" },
      { queue: "payouts", route: "PayoutReview", icon: "wallet-outline", tone: "green" },
    ],
  },
  {
    section: "catalog",
    queues: [
      { queue: "games", route: "GameReview", icon: "game-controller-outline", tone: "purple" },
      { queue: "barcodes", route: "BarcodeReview", icon: "barcode-outline", tone: "blue" },
      { queue: "photos", route: "PhotoReview", icon: "camera-outline", tone: "green" },
    ],
  },
] as const;

const SKELETON = (
  <>
    <Skeleton height={76} borderRadius="$card" />
    <SkeletonRows count={3} />
    <SkeletonRows count={3} />
  </>
);

export function ModerationQueueScreen({ navigation }: ScreenProps<"ModerationQueue">) {
  const { t } = useTranslation();
  const counts = useQueueCounts();
  return (
    <Screen title={t("moderation.title")} onRefresh={counts.refetch}>
      <QueryView query={counts} skeleton={SKELETON}>
        {(data) => (
          <>
            <WaitingCard count={countWaitingItems(data)} />
            {QUEUE_SECTIONS.flatMap(({ section, queues }) => [
              <SectionHeader
                key={`${section}-title`}
                title={t(`moderation.sections.${section}`)}
              />,
              <RowGroup key={section}>
                {queues.map(({ queue, route, icon, tone }) => (
                  <CountRow
                    key={queue}
                    title={t(`moderation.queues.${queue}`)}
                    leading={<IconCircle icon={icon} tone={tone} />}
                    count={data[queue]}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </RowGroup>,
            ])}
            <SectionHeader title={t("moderation.sections.oversight")} />
            <RowGroup>
              <Row
                title={t("moderation.sales.title")}
                leading={<IconCircle icon="trending-up-outline" tone="neutral" />}
                onPress={() => navigation.navigate("SaleReview")}
              />
              <Row
                title={t("moderation.log.title")}
                leading={<IconCircle icon="time-outline" tone="neutral" />}
                onPress={() => navigation.navigate("DecisionLog")}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function WaitingCard({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Card backgroundColor={count > 0 ? "$peach" : "$greenTint"}>
      <Text variant="heading">
        {count > 0 ? t("moderation.waiting", { count }) : t("moderation.review.emptyTitle")}
      </Text>
      <Text variant="secondary" color="$text">
        {t("moderation.principle")}
      </Text>
    </Card>
  );
}
