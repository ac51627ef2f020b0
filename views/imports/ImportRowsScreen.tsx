// The rows of one group of a preview. A row opens the review, where its game can be changed.
import { useTranslation } from "react-i18next";

import { canBeDecided, listGroupRows } from "./rowGroups";
import { RowTags } from "./RowTags";
import { useRowLocation } from "./useRowLocation";

import { GameRow } from "@/components/GameRow";
import { EmptyState, ItemList, QueryView, Row, Screen, Tag, Text, XStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useImport, type ImportRow } from "@/hooks/imports/useImports";
import { joinDetails } from "@/utils/text";

export function ImportRowsScreen({ navigation, route }: ScreenProps<"ImportRows">) {
  const { t } = useTranslation();
  const { importId, group } = route.params;
  const preview = useImport(importId);

  function renderRow(row: ImportRow) {
    const openReview = () => navigation.navigate("ImportReview", { importId, rowIndex: row.index });
    if (group === "unread") return <UnreadRow row={row} />;
    return <PlannedRow row={row} onPress={canBeDecided(row) ? openReview : undefined} />;
  }

  return (
    <Screen title={t(`imports.groups.${group}.title`)} isScrollable={!preview.data}>
      <QueryView query={preview}>
        {({ rows }) => (
          <ItemList
            items={listGroupRows(rows, group)}
            getKey={(row) => String(row.index)}
            renderItem={renderRow}
            header={<Text color="$textSecondary">{t(`imports.groups.${group}.message`)}</Text>}
            empty={
              <EmptyState
                tone="plain"
                icon="checkmark-done"
                title={t("imports.groups.empty")}
                action={{ label: t("common.back"), onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function PlannedRow({ row, onPress }: { row: ImportRow; onPress?: () => void }) {
  const { t } = useTranslation();
  const getLocation = useRowLocation();
  if (row.status === "matched" && row.game) {
    const game = { ...row.game, region: row.region };
    return <GameRow game={game} tags={<RowTags row={row} />} onPress={onPress} />;
  }
  return (
    <Row
      title={row.title || t("imports.row.untitled")}
      subtitle={joinDetails(row.consoleName, getLocation(row))}
      onPress={onPress}
    >
      <XStack flexWrap="wrap" gap={4} marginTop={4}>
        {row.reason && <Tag label={t(`imports.reasons.${row.reason}`)} />}
        {row.isPrivate && <Tag tone="blue" icon="lock-closed" label={t("imports.row.private")} />}
        {row.isPrivate && <RowTags row={row} />}
      </XStack>
    </Row>
  );
}

function UnreadRow({ row }: { row: ImportRow }) {
  const getLocation = useRowLocation();
  return (
    <Row title={row.title} subtitle={joinDetails(row.consoleName, getLocation(row))}>
      <Text variant="secondary" color="$link" marginTop={2}>
        {row.unreadCells.join("\n")}
      </Text>
    </Row>
  );
}
