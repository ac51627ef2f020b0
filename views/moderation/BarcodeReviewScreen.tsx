// The queue of barcodes that one user attached to a game and nobody has confirmed.
import { useTranslation } from "react-i18next";

import { GameHeading } from "./GameHeading";
import { ReviewQueue } from "./ReviewQueue";

import type { Schemas } from "@/api/types";
import { Card, DetailLine, Notice, Text } from "@/components/ui";
import { decideBarcode } from "@/hooks/moderation/decisions";
import { useBarcodeQueue, useBarcodeGames } from "@/hooks/moderation/useQueues";
import { useFormat } from "@/locales/useFormat";
import { formatBarcode } from "@/utils/barcodes";
import { joinDetails } from "@/utils/text";

export function BarcodeReviewScreen() {
  return (
    <ReviewQueue
      queue="barcodes"
      query={useBarcodeQueue()}
      getId={({ game, gtin }) => `${game.id}-${gtin}`}
      describeItem={({ game, gtin }) => joinDetails(game.title, formatBarcode(gtin))}
      renderItem={(claim) => <BarcodeClaimView {...claim} />}
      approveItem={({ game, gtin }) => decideBarcode(game.id, gtin, { isApproved: true })}
      getPrompts={({ game, gtin }) => [
        {
          key: "reject_barcode",
          variant: "secondary",
          sendRequest: (explanation) =>
            decideBarcode(game.id, gtin, { isApproved: false, explanation }),
        },
      ]}
    />
  );
}

function BarcodeClaimView({ game, gtin, createdAt }: Schemas["BarcodeClaimResponse"]) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const otherGames = useBarcodeGames(gtin).data?.items ?? [];
  return (
    <>
      <GameHeading game={game} />
      <Card gap={2}>
        <Text variant="secondary">
          {joinDetails(t("moderation.barcodes.proposed"), formatRelativeTime(createdAt))}
        </Text>
        <Text variant="title" numeric selectable>
          {formatBarcode(gtin)}
        </Text>
        <DetailLine
          label={t("moderation.barcodes.known")}
          value={game.barcodes.map(formatBarcode).join("\n") || t("moderation.barcodes.none")}
        />
      </Card>
      {otherGames.map(({ id, title, consoleShortName, region }) => (
        <Notice
          key={id}
          icon="warning-outline"
          message={t("moderation.barcodes.alreadyUsed", {
            game: joinDetails(title, consoleShortName, region),
          })}
        />
      ))}
    </>
  );
}
