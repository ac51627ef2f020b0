// The queue of box photos that users offered after a scan failed to recognize them.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ReviewQueue } from "./ReviewQueue";

import type { Schemas } from "@/api/types";
import { GameCover } from "@/components/GameCover";
import { GameRow } from "@/components/GameRow";
import { PhotoViewer } from "@/components/market/PhotoViewer";
import { Card, Notice, RowGroup, Touchable } from "@/components/ui";
import { decidePhoto } from "@/hooks/moderation/decisions";
import { usePhotoQueue } from "@/hooks/moderation/useQueues";
import { PAGE_MARGIN } from "@/tamagui.config";

export function PhotoReviewScreen() {
  return (
    <ReviewQueue
      queue="photos"
      query={usePhotoQueue()}
      getId={({ id }) => id}
      describeItem={({ game }) => game.title}
      renderItem={(offer) => <PhotoOfferView {...offer} />}
      approveItem={({ id }) => decidePhoto(id, { isApproved: true })}
      getPrompts={({ id }) => [
        {
          key: "reject_photo",
          variant: "secondary",
          sendRequest: (explanation) => decidePhoto(id, { isApproved: false, explanation }),
        },
      ]}
    />
  );
}

function PhotoOfferView({ game, photoUrl }: Schemas["BoxPhotoOfferResponse"]) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const width = useWindowDimensions().width - 4 * PAGE_MARGIN;
  return (
    <>
      <Card>
        <Touchable aria-label={t("moderation.photos.enlarge")} onPress={() => setOpenIndex(0)}>
          <GameCover url={photoUrl} width={width} />
        </Touchable>
      </Card>
      {openIndex !== null && (
        <PhotoViewer
          photoUrls={[photoUrl]}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
      <RowGroup>
        <GameRow game={game} />
      </RowGroup>
      <Notice tone="blue" message={t("moderation.photos.notice")} />
    </>
  );
}
