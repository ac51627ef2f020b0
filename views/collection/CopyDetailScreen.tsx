// One copy: its value and history, what the owner recorded, and the way to sell it.
import { useTranslation } from "react-i18next";

import { StatusTag } from "./CopyRow";
import { CopyFactsCard } from "./detail/CopyFactsCard";
import { CopyValueCard } from "./detail/CopyValueCard";
import { OtherCopies } from "./detail/OtherCopies";
import { FailedAddCard } from "./FailedAddCard";
import { MissingCopyScreen } from "./MissingCopyScreen";
import { CopyDetailSkeleton } from "./Skeletons";
import { findSaleBlocker, useCopyActions } from "./useCopyActions";

import { ConditionTag } from "@/components/ConditionTag";
import { GameCover } from "@/components/GameCover";
import {
  Button,
  IconButton,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
  XStack,
  YStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useOwnedCopy } from "@/hooks/collection/useOwnedCopies";
import { useIsOnline } from "@/stores/connection";
import type { OwnedCopy } from "@/sync/types";
import { joinDetails } from "@/utils/text";

export function CopyDetailScreen({ route, navigation }: ScreenProps<"CopyDetail">) {
  const { t } = useTranslation();
  const copy = useOwnedCopy(route.params.copyId);
  const { buildSaleAction, editCopy } = useCopyActions();
  if (!copy)
    return (
      <MissingCopyScreen title={t("collection.detail.copy")} skeleton={<CopyDetailSkeleton />} />
    );

  const saleBlocker = findSaleBlocker(copy);
  return (
    <Screen
      scrolledTitle={copy.game.title}
      actions={
        <IconButton icon="create-outline" label={t("common.edit")} onPress={() => editCopy(copy)} />
      }
      footer={
        <>
          <Button {...buildSaleAction(copy)} disabled={saleBlocker !== null} />
          {saleBlocker && (
            <Text variant="secondary" textAlign="center">
              {t(`collection.detail.${saleBlocker}`)}
            </Text>
          )}
        </>
      }
    >
      <CopyHeading copy={copy} />
      <FailedAddCard copy={copy} onDiscard={navigation.goBack} />
      <CopyValueCard
        copy={copy}
        onAddEstimate={() =>
          navigation.navigate("CopyForm", { copyId: copy.id, focusedField: "ownEstimate" })
        }
      />
      <SectionHeader title={t("collection.detail.copy")} />
      <CopyFactsCard copy={copy} />
      <OtherCopies copy={copy} onOpen={(copyId) => navigation.push("CopyDetail", { copyId })} />
      <RowGroup>
        <Row
          icon="game-controller-outline"
          title={t("collection.actions.showGame")}
          onPress={() => navigation.navigate("GameDetail", { gameId: copy.gameId })}
        />
      </RowGroup>
    </Screen>
  );
}

function CopyHeading({ copy }: { copy: OwnedCopy }) {
  const { game } = copy;
  // The thumbnail is already in the image cache, from the list.
  const coverUrl = useIsOnline() ? game.coverUrl : game.thumbnailUrl;
  return (
    <YStack alignItems="center" gap={2}>
      <GameCover url={coverUrl} width={220} height={160} />
      <Text variant="subtitle" role="heading" textAlign="center" marginTop={10}>
        {game.title}
      </Text>
      <Text variant="secondary" textAlign="center">
        {joinDetails(game.console, copy.region, game.releaseYear)}
      </Text>
      <XStack gap={4} marginTop={4}>
        <ConditionTag {...copy} />
        <StatusTag copy={copy} />
      </XStack>
    </YStack>
  );
}
