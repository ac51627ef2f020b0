// Recent sales that look unusual, or all those of one game, which a moderator can exclude.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameFinder } from "./GameFinder";
import { useDecisionPrompt } from "./useDecisionPrompt";

import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import {
  EmptyState,
  PagedList,
  Pill,
  PillBar,
  Screen,
  Sheet,
  Tag,
  Text,
  useIsTextLarge,
  YStack,
} from "@/components/ui";
import { excludeSale } from "@/hooks/moderation/decisions";
import { useCountedSales } from "@/hooks/moderation/useQueues";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

export function SaleReviewScreen() {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const [game, setGame] = useState<Schemas["GameResponse"] | null>(null);
  const [isFinderOpen, setIsFinderOpen] = useState(false);
  const sales = useCountedSales(game?.id);
  const { openPrompt, promptSheet } = useDecisionPrompt();

  function promptExclusion(sale: Schemas["CountedSale"]) {
    const sendRequest = (explanation: string) => excludeSale(sale.id, explanation);
    const description = joinDetails(sale.game.title, formatPrice(sale.amount));
    openPrompt(
      { id: sale.id, description },
      { key: "exclude_sale", variant: "primary", sendRequest },
    );
  }

  function selectGame(selectedGame: Schemas["GameResponse"]) {
    setGame(selectedGame);
    setIsFinderOpen(false);
  }

  const header = (
    <>
      <PillBar>
        <Pill
          label={t("moderation.sales.unusual")}
          isActive={!game}
          onPress={() => setGame(null)}
        />
        <Pill
          label={game?.title ?? t("moderation.sales.byGame")}
          isActive={game !== null}
          hasChevron
          onPress={() => setIsFinderOpen(true)}
        />
      </PillBar>
      <Text variant="secondary">
        {t(game ? "moderation.sales.gameHint" : "moderation.sales.unusualHint")}
      </Text>
    </>
  );
  return (
    <Screen title={t("moderation.sales.title")} isScrollable={false}>
      <PagedList
        query={sales}
        header={header}
        getKey={(sale) => sale.id}
        renderItem={(sale) => <SaleRow sale={sale} onPress={() => promptExclusion(sale)} />}
        empty={
          <EmptyState
            icon="trending-up-outline"
            title={t("moderation.sales.emptyTitle")}
            message={t("moderation.sales.emptyMessage")}
          />
        }
      />
      <Sheet
        isOpen={isFinderOpen}
        onClose={() => setIsFinderOpen(false)}
        title={t("moderation.sales.byGame")}
        isTall
      >
        <GameFinder onSelect={selectGame} />
      </Sheet>
      {promptSheet}
    </Screen>
  );
}

function SaleRow({ sale, onPress }: { sale: Schemas["CountedSale"]; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatPrice, formatDay } = useFormat();
  const isTextLarge = useIsTextLarge();
  const parties = [sale.sellerName, sale.buyerName].map(
    (name) => name ?? t("moderation.deletedAccount"),
  );
  return (
    <GameRow
      game={sale.game}
      subtitle={`${parties.join(" → ")}\n${formatDay(sale.completedAt)}`}
      tags={
        <>
          <ConditionTag condition={sale.condition} />
          {sale.isOutlier && <Tag tone="red" label={t("moderation.sales.outlier")} />}
          {sale.isRepeated && <Tag tone="orange" label={t("moderation.sales.repeated")} />}
        </>
      }
      onPress={onPress}
      trailing={
        <YStack alignItems={isTextLarge ? "flex-start" : "flex-end"}>
          <Text bold numeric>
            {formatPrice(sale.amount)}
          </Text>
          {sale.estimate !== null && (
            <Text variant="caption" color="$textSecondary">
              {t("moderation.sales.estimate", { price: formatPrice(sale.estimate) })}
            </Text>
          )}
        </YStack>
      }
    />
  );
}
