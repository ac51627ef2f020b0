// The anonymous sales behind a game's price.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameRow } from "@/components/GameRow";
import { PriceTiles } from "@/components/PriceTiles";
import {
  EmptyState,
  PagedList,
  Row,
  RowGroup,
  Screen,
  Skeleton,
  Text,
  YStack,
} from "@/components/ui";
import { ValueLabel } from "@/components/ValueLabel";
import type { ScreenProps } from "@/constants/routes";
import { useGame } from "@/hooks/catalog/useGame";
import { useGameSales } from "@/hooks/progress/usePrices";
import { useFormat } from "@/locales/useFormat";

export function GameSalesScreen({ route }: ScreenProps<"GameSales">) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [condition, setCondition] = useState(route.params.condition ?? "cib");
  const sales = useGameSales(route.params.gameId, condition);
  const gameQuery = useGame(route.params.gameId);
  const game = gameQuery.data;
  const refetch = () => Promise.all([gameQuery.refetch(), sales.refetch()]);

  const header = (
    <>
      {gameQuery.isLoading && <Skeleton height={165} borderRadius="$card" />}
      {game && (
        <RowGroup>
          <GameRow game={game} />
          <YStack padding={14}>
            <PriceTiles prices={game.prices} selected={condition} onSelect={setCondition} />
          </YStack>
        </RowGroup>
      )}
      {sales.data && <Text variant="secondary">{t("progress.sales.explanation")}</Text>}
    </>
  );

  return (
    <Screen title={t("progress.sales.title")} isScrollable={false}>
      <PagedList
        query={{ ...sales, refetch }}
        header={header}
        skeleton={<Skeleton height={320} borderRadius="$card" />}
        getKey={(sale) => sale.id}
        renderItem={(sale) => (
          <Row title={formatDate(sale.date)} trailing={<ValueLabel cents={sale.price} />} />
        )}
        empty={
          <EmptyState
            tone="plain"
            icon="receipt-outline"
            title={t("progress.sales.emptyTitle")}
            message={t("progress.sales.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
