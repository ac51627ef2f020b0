// After a failed scan: the user names the game and offers the photo as a reference image.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ScanPhoto } from "./ScanPhoto";

import { GamePickerSheet } from "@/components/GamePickerSheet";
import { GameRow } from "@/components/GameRow";
import { Button, Card, ErrorNotice, RowGroup, Screen, Text, YStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useBoxPhotoOffer } from "@/hooks/scans/useBoxPhotoOffer";
import { useGamePicker } from "@/hooks/useGamePicker";
import { showToast } from "@/stores/toast";
import type { Game } from "@/sync/types";

export function BoxPhotoOfferScreen({ route, navigation }: ScreenProps<"BoxPhotoOffer">) {
  const { t } = useTranslation();
  const { scanId, photoUri } = route.params;
  const offer = useBoxPhotoOffer();
  const [game, setGame] = useState<Game | null>(null);
  const { openPicker, sheetProps } = useGamePicker();

  function sendOffer(gameId: string) {
    offer.mutate(
      { params: { path: { scan_id: scanId } }, body: { gameId } },
      {
        onSuccess() {
          showToast(t("scans.offer.sent"));
          navigation.replace("GameDetail", { gameId });
        },
      },
    );
  }

  return (
    <Screen
      title={t("scans.offer.title")}
      footer={
        game ? (
          <Button
            label={t("scans.offer.submit")}
            isLoading={offer.isPending}
            onPress={() => sendOffer(game.id)}
          />
        ) : (
          <Button icon="search" label={t("scans.offer.chooseGame")} onPress={openPicker} />
        )
      }
    >
      <ErrorNotice error={offer.error} />
      {game && (
        <RowGroup>
          <GameRow game={game} onPress={openPicker} />
        </RowGroup>
      )}
      <Card gap={6}>
        <YStack aspectRatio={1.15} marginBottom={10}>
          <ScanPhoto uri={photoUri} />
        </YStack>
        <Text variant="heading" role="heading">
          {t("scans.offer.heading")}
        </Text>
        <Text color="$textSecondary">{t("scans.offer.message")}</Text>
      </Card>
      <GamePickerSheet {...sheetProps} title={t("scans.picker.title")} onPick={setGame} />
    </Screen>
  );
}
