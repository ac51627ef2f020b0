// The queue of games that users created: each is approved, rejected, or merged into an existing one.
import { useTranslation } from "react-i18next";

import { GameFinder } from "./GameFinder";
import { GameHeading } from "./GameHeading";
import { ReviewQueue } from "./ReviewQueue";

import type { Schemas } from "@/api/types";
import { SectionHeader, Tag, Text, XStack } from "@/components/ui";
import { decideGame, mergeGame, useSendDecision } from "@/hooks/moderation/decisions";
import { useGameQueue } from "@/hooks/moderation/useQueues";
import { useFormat } from "@/locales/useFormat";
import { requestConfirmation } from "@/stores/confirmation";
import { showErrorToast, showToast } from "@/stores/toast";
import { formatBarcode } from "@/utils/barcodes";
import { joinDetails } from "@/utils/text";

export function GameReviewScreen() {
  return (
    <ReviewQueue
      queue="games"
      query={useGameQueue()}
      getId={({ id }) => id}
      describeItem={({ game, creatorName }) => joinDetails(game.title, creatorName)}
      renderItem={(pendingGame) => <PendingGameView {...pendingGame} />}
      approveItem={({ id }) => decideGame(id, { isApproved: true })}
      getPrompts={({ id }) => [
        {
          key: "reject_game",
          variant: "secondary",
          sendRequest: (explanation) => decideGame(id, { isApproved: false, explanation }),
        },
      ]}
    />
  );
}

function PendingGameView({
  game,
  creatorName,
  claimedBarcodes,
  createdAt,
}: Schemas["PendingGame"]) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const sendMerge = useSendDecision();

  async function confirmMerge(target: Schemas["GameResponse"]) {
    const isConfirmed = await requestConfirmation({
      title: t("moderation.games.mergeTitle"),
      message: t("moderation.games.mergeMessage", {
        game: game.title,
        target: joinDetails(target.title, target.consoleShortName, target.region),
      }),
      confirmLabel: t("moderation.games.merge"),
    });
    if (!isConfirmed) return;
    // Success unmounts this view, and the callbacks of `mutate` would then not run.
    await sendMerge
      .mutateAsync(() => mergeGame(game.id, target.id))
      .then(() => showToast(t("moderation.review.decided")), showErrorToast);
  }

  return (
    <>
      <GameHeading game={game}>
        <XStack flexWrap="wrap" justifyContent="center" gap={6} marginTop={8}>
          <Tag
            tone="blue"
            icon="person-outline"
            label={joinDetails(creatorName, formatRelativeTime(createdAt))}
          />
          {claimedBarcodes.map((gtin) => (
            <Tag key={gtin} icon="barcode-outline" label={formatBarcode(gtin)} />
          ))}
        </XStack>
      </GameHeading>
      <SectionHeader title={t("moderation.games.duplicateQuestion")} />
      <GameFinder
        initialText={game.title}
        consoleId={game.consoleId}
        onSelect={confirmMerge}
        trailing={
          <Text variant="secondary" color="$link">
            {t("moderation.games.merge")}
          </Text>
        }
      />
    </>
  );
}
