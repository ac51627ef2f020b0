// The XP that the user earned, latest first.
import { useTranslation } from "react-i18next";

import { LevelCard } from "./LevelCard";

import type { Schemas } from "@/api/types";
import { useSetName } from "@/components/progress/useSetName";
import { EmptyState, IconCircle, PagedList, Row, Screen, Text } from "@/components/ui";
import { useProgress, useXpHistory } from "@/hooks/progress/useProgress";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

const CAUSE_ART = {
  copy: { icon: "add", tone: "orange" },
  scan: { icon: "scan", tone: "blue" },
  sale: { icon: "pricetag", tone: "green" },
  set: { icon: "trophy", tone: "purple" },
} as const;

function XpEntryRow({ entry }: { entry: Schemas["XpEntryResponse"] }) {
  const { t } = useTranslation();
  const { formatShortDay } = useFormat();
  const getSetName = useSetName();
  const cause = t(`progress.xp.causes.${entry.cause}`);
  const subject = entry.gameSet ? getSetName(entry.gameSet) : entry.gameTitle;
  return (
    <Row
      title={subject ?? cause}
      subtitle={joinDetails(subject && cause, formatShortDay(entry.createdAt))}
      leading={<IconCircle {...CAUSE_ART[entry.cause]} />}
      trailing={
        <Text bold color="$gain">
          {t("progress.xp.gain", { amount: entry.amount })}
        </Text>
      }
    />
  );
}

export function XpHistoryScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const progress = useProgress().data;
  const history = useXpHistory();
  return (
    <Screen title={t("progress.xp.title")} isScrollable={false}>
      <PagedList
        query={history}
        header={progress && <LevelCard progress={progress} />}
        getKey={(entry) => String(entry.id)}
        renderItem={(entry) => <XpEntryRow entry={entry} />}
        empty={
          <EmptyState
            icon="flash"
            title={t("progress.xp.emptyTitle")}
            message={t("progress.xp.emptyMessage")}
            action={{
              label: t("progress.scanGame"),
              icon: "scan",
              onPress: () => openTab({ screen: "ScanTab" }),
            }}
          />
        }
      />
    </Screen>
  );
}
