// Settles the rows of a preview one at a time, with a counter.
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { needsReview } from "../rowGroups";
import { RowChoices } from "./RowChoices";

import {
  Button,
  EmptyState,
  ErrorNotice,
  IconButton,
  ProgressBar,
  QueryView,
  Screen,
  Text,
  XStack,
  YStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useDevice } from "@/device/context";
import {
  refreshImport,
  useDecideRow,
  useImport,
  type ImportRow,
  type RowDecision,
} from "@/hooks/imports/useImports";

export function ImportReviewScreen({ navigation, route }: ScreenProps<"ImportReview">) {
  const { t } = useTranslation();
  const { importId, rowIndex } = route.params;
  const preview = useImport(importId);
  // Fixed on arrival, so that a refreshed preview does not shorten the queue under the user.
  const [queue, setQueue] = useState<ImportRow[]>();
  if (!queue && preview.data) {
    const isQueued = (row: ImportRow) =>
      rowIndex === undefined ? needsReview(row) : row.index === rowIndex;
    setQueue(preview.data.rows.filter(isQueued));
  }

  if (queue?.length) return <ReviewQueue importId={importId} rows={queue} />;
  return (
    <Screen title={t("imports.review.title")}>
      <QueryView query={preview}>
        {() => (
          <EmptyState
            icon="checkmark-done"
            title={t("imports.review.emptyTitle")}
            action={{ label: t("common.back"), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ReviewQueue({ importId, rows }: { importId: string; rows: ImportRow[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useDevice();
  const decideRow = useDecideRow(importId);
  const [position, setPosition] = useState(0);
  const [chosenGameIds, setChosenGameIds] = useState<Record<number, RowDecision["gameId"]>>({});
  const row = rows[position];

  useEffect(() => () => refreshImport(importId), [importId]);

  if (!row) return null;
  const rowIndex = row.index;

  function showNextRow() {
    if (position + 1 < rows.length) setPosition(position + 1);
    else navigation.goBack();
  }

  function sendDecision(body: RowDecision) {
    if (decideRow.isPending) return;
    decideRow.mutate(
      { rowIndex, body },
      {
        onSuccess() {
          playHaptic("light");
          setChosenGameIds({ ...chosenGameIds, [rowIndex]: body.gameId ?? null });
          showNextRow();
        },
      },
    );
  }

  const footer = (
    <>
      <ErrorNotice error={decideRow.error} />
      <Button
        label={t("imports.review.skip")}
        variant="secondary"
        isLoading={decideRow.isPending}
        onPress={() => sendDecision({ decision: "skip" })}
      />
    </>
  );
  const counter = t("imports.review.counter", { position: position + 1, total: rows.length });

  return (
    <Screen title={t("imports.review.title")} footer={footer}>
      {rows.length > 1 && (
        <XStack alignItems="center" gap={12}>
          <IconButton
            icon="arrow-back"
            label={t("imports.review.previous")}
            disabled={position === 0 || decideRow.isPending}
            onPress={() => setPosition(position - 1)}
          />
          <YStack flex={1} gap={6}>
            <Text bold numeric textAlign="center">
              {counter}
            </Text>
            <ProgressBar ratio={(position + 1) / rows.length} label={counter} height={6} />
          </YStack>
          <IconButton
            icon="arrow-forward"
            label={t("imports.review.later")}
            disabled={decideRow.isPending}
            onPress={showNextRow}
          />
        </XStack>
      )}
      <RowChoices
        key={rowIndex}
        row={row}
        chosenGameId={rowIndex in chosenGameIds ? chosenGameIds[rowIndex] : row.game?.id}
        onDecide={sendDecision}
      />
    </Screen>
  );
}
