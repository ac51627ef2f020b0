// The sets that the user started or completed, and all the others to browse.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CountSentence } from "./CountSentence";

import type { Schemas } from "@/api/types";
import { RegionFilterPill } from "@/components/CatalogFilterPills";
import { SetCard } from "@/components/progress/SetCard";
import {
  EmptyState,
  PagedList,
  Pill,
  PillBar,
  Screen,
  SearchField,
  SegmentedControl,
  Skeleton,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useProgress } from "@/hooks/progress/useProgress";
import { useSetSearch } from "@/hooks/progress/useSets";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

const STATUSES = ["in_progress", "completed", "not_started"] as const;
const KINDS = ["series", "full_set"] as const;

const SKELETON = [0, 1, 2].map((index) => (
  <Skeleton key={index} height={170} borderRadius="$card" />
));

function SetCountSentence() {
  const { t } = useTranslation();
  const progress = useProgress().data;
  if (!progress || progress.startedSetCount + progress.completedSetCount === 0) return null;
  const started = t("progress.sets.started", { count: progress.startedSetCount });
  const completed = t("progress.sets.completed", { count: progress.completedSetCount });
  return <CountSentence text={t("progress.sets.sentence", { started, completed })} />;
}

export function SetListScreen({ route, navigation }: ScreenProps<"SetList">) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(route.params?.status ?? "in_progress");
  const [searchText, setSearchText] = useState("");
  const [kind, setKind] = useState<Schemas["SetKind"]>();
  const [region, setRegion] = useState<Schemas["Region"] | null>(null);
  const q = useDebouncedValue(searchText.trim());
  const sets = useSetSearch({ status, q, kind, region: region ?? undefined });
  const isFiltered = q !== "" || kind !== undefined || region !== null;

  const header = (
    <>
      <SetCountSentence />
      <SegmentedControl
        size="large"
        label={t("progress.sets.status")}
        options={STATUSES.map((value) => ({ value, label: t(`progress.sets.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <SearchField
        placeholder={t("progress.sets.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PillBar>
        {KINDS.map((value) => (
          <Pill
            key={value}
            label={t(`progress.sets.kinds.${value}`)}
            isActive={kind === value}
            onPress={() => setKind(kind === value ? undefined : value)}
          />
        ))}
        <RegionFilterPill value={region} onChange={setRegion} />
      </PillBar>
    </>
  );

  const browseAction = {
    label: t("progress.sets.browse"),
    onPress: () => setStatus("not_started"),
  };
  const empty = (
    <EmptyState
      tone={isFiltered ? "plain" : "cream"}
      icon={isFiltered ? "search" : "trophy"}
      title={isFiltered ? t("common.noResults") : t(`progress.sets.emptyTitles.${status}`)}
      message={t(isFiltered ? "progress.sets.noResultsMessage" : "progress.sets.emptyMessage")}
      action={status === "not_started" ? undefined : browseAction}
    />
  );

  return (
    <Screen title={t("progress.sets.title")} isScrollable={false}>
      <PagedList
        query={sets}
        layout="cards"
        header={header}
        skeleton={SKELETON}
        empty={empty}
        getKey={(gameSet) => gameSet.id}
        getItemType={(gameSet) => gameSet.kind}
        renderItem={(gameSet) => (
          <SetCard
            gameSet={gameSet}
            onPress={() => navigation.navigate("SetDetail", { setId: gameSet.id })}
          />
        )}
      />
    </Screen>
  );
}
