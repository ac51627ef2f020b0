// The progress tab: level, badges and the sets nearest to completion.
import { useTranslation } from "react-i18next";

import { BadgeShelf } from "./BadgeShelf";
import { LevelCard } from "./LevelCard";

import { SetCard } from "@/components/progress/SetCard";
import { ShelfIllustration } from "@/components/ShelfIllustration";
import {
  Button,
  EmptyState,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  Touchable,
  useIsTextLarge,
  XStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useProgress } from "@/hooks/progress/useProgress";

const SKELETON = [140, 180, 100].map((height) => (
  <Skeleton key={height} height={height} borderRadius="$card" />
));

const SHORTCUT_STYLE = { flexGrow: 1, paddingHorizontal: 8, backgroundColor: "$surface" } as const;

export function ProgressScreen({ navigation }: ScreenProps<"ProgressTab">) {
  const { t } = useTranslation();
  const progress = useProgress();
  const shortcutWidth = useIsTextLarge() ? "100%" : 0;
  const openSetList = () => navigation.navigate("SetList");

  return (
    <Screen title={t("common.tabs.ProgressTab")} hasLargeTitle onRefresh={progress.refetch}>
      {progress.isLoading && <Skeleton height={108} borderRadius="$card" />}
      {progress.data && (
        <Touchable onPress={() => navigation.navigate("XpHistory")}>
          <LevelCard progress={progress.data} hasChevron />
        </Touchable>
      )}
      <XStack flexWrap="wrap" gap="$card">
        <Button
          icon="trending-up"
          label={t("progress.portfolio.title")}
          onPress={() => navigation.navigate("Portfolio")}
          flexBasis={shortcutWidth}
          {...SHORTCUT_STYLE}
        />
        <Button
          icon="heart-outline"
          label={t("progress.wishlist.title")}
          onPress={() => navigation.navigate("Wishlist")}
          flexBasis={shortcutWidth}
          {...SHORTCUT_STYLE}
        />
      </XStack>
      <QueryView query={progress} skeleton={SKELETON}>
        {({ badges, sets }) => (
          <>
            <BadgeShelf badges={badges} onPress={() => navigation.navigate("BadgeList")} />
            <SectionHeader
              title={t("progress.sets.title")}
              action={{ label: t("common.seeAll"), onPress: openSetList }}
            />
            {sets.map((gameSet) => (
              <SetCard
                key={gameSet.id}
                gameSet={gameSet}
                onPress={() => navigation.navigate("SetDetail", { setId: gameSet.id })}
              />
            ))}
            {sets.length === 0 && (
              <EmptyState
                illustration={<ShelfIllustration maxWidth={200} />}
                title={t("progress.sets.emptyTitles.in_progress")}
                message={t("progress.sets.emptyMessage")}
                action={{
                  label: t("progress.sets.browse"),
                  onPress: () => navigation.navigate("SetList", { status: "not_started" }),
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
