// Over the camera in batch mode: what the last scan gave, and the way to the review.
import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { BatchEntryRow } from "./BatchEntryRow";
import { PriceLine } from "./PriceLine";

import { Button, Row, Spinner, Tag, TextLink, useAnnouncement, YStack } from "@/components/ui";
import { useScanBatch, type BatchFeedback, type useBatchScanner } from "@/hooks/scans/useScanBatch";

type BatchScanner = ReturnType<typeof useBatchScanner>;

function describeFeedback(feedback: BatchFeedback, t: TFunction): string {
  if (feedback.outcome === "unrecognized") return t("scans.result.unrecognizedTitle");
  if (feedback.outcome === "repeated") return t("scans.batch.repeated");
  return feedback.entry.game?.title ?? t("scans.batch.unidentified");
}

function LastScan({ scanner }: { scanner: BatchScanner }) {
  const { t } = useTranslation();
  const { feedback } = scanner;
  const spinner = scanner.isPending && <Spinner />;
  useAnnouncement(feedback && describeFeedback(feedback, t));
  if (!feedback) {
    return <Row icon="layers-outline" title={t("scans.batch.start")} trailing={spinner} />;
  }
  if (feedback.outcome === "unrecognized") {
    return (
      <Row
        icon="help-circle-outline"
        title={t("scans.result.unrecognizedTitle")}
        trailing={spinner}
      />
    );
  }
  return (
    <BatchEntryRow entry={feedback.entry} trailing={spinner}>
      {feedback.outcome === "repeated" && (
        <>
          <Tag tone="blue" label={t("scans.batch.repeated")} />
          <TextLink
            label={t("scans.batch.addAgain")}
            onPress={() => scanner.addEntry(feedback.entry)}
          />
        </>
      )}
      {feedback.entry.game && <PriceLine prices={feedback.entry.game.prices} />}
    </BatchEntryRow>
  );
}

export function BatchBar({
  scanner,
  isBatchMode,
}: {
  scanner: BatchScanner;
  isBatchMode: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entryCount = useScanBatch().entries.length;

  function openReview() {
    scanner.clearFeedback();
    navigation.navigate("ScanBatch");
  }

  return (
    <YStack gap={8}>
      {isBatchMode && (
        <YStack borderRadius="$card" backgroundColor="$surface">
          <LastScan scanner={scanner} />
        </YStack>
      )}
      {entryCount > 0 && (
        <Button label={t("scans.batch.review", { count: entryCount })} onPress={openReview} />
      )}
    </YStack>
  );
}
