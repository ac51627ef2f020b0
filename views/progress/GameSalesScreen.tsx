// The anonymous sales behind a game's price.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { GameRow } from "@/components/GameRow";
import {
  EmptyState,
  PagedList,
  Row,
  RowGroup,
  Screen,
  SegmentedControl,
  Text,
} from "@/components/ui";
import { ValueLabel } from "@/components/ValueLabel";
import { CONDITIONS } from "@/constants/conditions";
import type { ScreenProps } from "@/constants/routes";
import { useGame } from "@/hooks/catalog/useGame";
import { useGameSales } from "@/hooks/progress/usePrices";
import { useFormat } from "@/locales/useFormat";

export function GameSalesScreen({ route }: ScreenProps<"GameSales">) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [condition, setCondition] = useState(route.params.condition ?? "cib");
  const sales = useGameSales(route.params.gameId, condition);
  const game = useGame(route.params.gameId).data;

  const header = (
    <>
      {game && (
        <RowGroup>
          <GameRow game={game} />
        </RowGroup>
      )}
      <SegmentedControl
        size="large"
        label={t("progress.wishlist.condition")}
        options={CONDITIONS.map((value) => ({ value, label: t(`common.conditions.${value}`) }))}
        value={condition}
        onChange={setCondition}
      />
      <Text variant="secondary">{t("progress.sales.explanation")}</Text>
    </>
  );

  return (
    <Screen title={t("progress.sales.title")} isScrollable={false}>
      <PagedList
        query={sales}
        header={header}
        getKey={(sale) => sale.id}
        renderItem={(sale) => (
          <Row title={formatDate(sale.date)} trailing={<ValueLabel cents={sale.price} />} />
        )}
        empty={
          <EmptyState
            tone="plain"
            icon="receipt-outline"
            title={t("progress.sales.emptyTitle")}
            message={t("progress.prices.unpriced")}
          />
        }
      />
    </Screen>
  );
}
