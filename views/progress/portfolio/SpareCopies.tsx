// What the duplicates are worth, and the most valuable ones to sell.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CountSentence } from "../CountSentence";

import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import { Button, RowGroup, SectionHeader, Tag, YStack } from "@/components/ui";
import { useOpenTab } from "@/hooks/useOpenTab";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

function SpareCopyRow({ copy }: { copy: Schemas["PortfolioCopy"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { game, copyId, value } = copy;
  // A private game cannot be listed until a moderator approves it.
  const canSell = !copy.listed && game.status === "approved";
  return (
    <GameRow
      game={game}
      subtitle={joinDetails(game.consoleShortName, game.region, value && formatMoney(value))}
      tags={
        <>
          <ConditionTag {...copy} />
          {copy.listed && <Tag label={t("progress.portfolio.listed")} tone="blue" />}
        </>
      }
      trailing={
        canSell && (
          <Button
            size="small"
            variant="secondary"
            label={t("progress.portfolio.sell")}
            aria-label={t("progress.portfolio.sellGame", { title: game.title })}
            onPress={() => navigation.navigate("ListingForm", { copyId })}
          />
        )
      }
    />
  );
}

export function SpareCopies({ spares }: { spares: Schemas["SpareCopies"] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const openTab = useOpenTab();
  const { copyCount: count, value, items } = spares;
  if (count === 0) return null;
  const sentence =
    value === null
      ? t("progress.portfolio.sparesUnpriced", { count })
      : t("progress.portfolio.sparesValue", { count, value: formatMoney(value) });
  const seeAllAction = {
    label: t("common.seeAll"),
    onPress: () => openTab({ screen: "CollectionTab", params: { showsDuplicates: true } }),
  };
  return (
    <>
      <SectionHeader title={t("progress.portfolio.spares")} action={seeAllAction} />
      <RowGroup>
        <YStack padding={14}>
          <CountSentence text={sentence} />
        </YStack>
        {items.map((copy) => (
          <SpareCopyRow key={copy.copyId} copy={copy} />
        ))}
      </RowGroup>
    </>
  );
}
