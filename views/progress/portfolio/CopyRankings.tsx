// The ranked lists of a portfolio: movers, most valuable copies and duplicates to sell.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CountSentence } from "../CountSentence";

import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import {
  Button,
  Card,
  RowGroup,
  SectionHeader,
  SegmentedControl,
  Tag,
  Text,
  YStack,
} from "@/components/ui";
import { ValueLabel } from "@/components/ValueLabel";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

const DIRECTIONS = ["up", "down"] as const;

type PortfolioCopy = Schemas["PortfolioCopy"];

export function CopyRanking({ copies }: { copies: PortfolioCopy[] }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {copies.map((copy) => (
        <GameRow
          key={copy.copyId}
          game={copy.game}
          tags={<ConditionTag {...copy} />}
          trailing={<ValueLabel cents={copy.value} changeRatio={copy.marketChangeRatio} />}
          onPress={() => navigation.navigate("CopyDetail", { copyId: copy.copyId })}
        />
      ))}
    </RowGroup>
  );
}

export function TopMovers({ portfolio }: { portfolio: Schemas["PortfolioResponse"] }) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>("up");
  const movers = { up: portfolio.topGainers, down: portfolio.topLosers };
  if (movers.up.length + movers.down.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("progress.portfolio.movers")} />
      <SegmentedControl
        label={t("progress.portfolio.movers")}
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`progress.portfolio.directions.${value}`),
        }))}
        value={direction}
        onChange={setDirection}
      />
      {movers[direction].length > 0 ? (
        <CopyRanking copies={movers[direction]} />
      ) : (
        <Card>
          <Text color="$textSecondary">{t(`progress.portfolio.noMovers.${direction}`)}</Text>
        </Card>
      )}
    </>
  );
}

function SpareCopyRow({ copy }: { copy: PortfolioCopy }) {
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
  const { copyCount: count, value, items } = spares;
  if (count === 0) return null;
  const sentence =
    value === null
      ? t("progress.portfolio.sparesUnpriced", { count })
      : t("progress.portfolio.sparesValue", { count, value: formatMoney(value) });
  return (
    <>
      <SectionHeader title={t("progress.portfolio.spares")} />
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
