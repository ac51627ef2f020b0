// The collection as an investment: gain, value by console, movers and duplicates.
import { useTranslation } from "react-i18next";

import { ConsoleValues } from "./ConsoleValues";
import { CopyRanking } from "./CopyRanking";
import { PortfolioSummary } from "./PortfolioSummary";
import { SpareCopies } from "./SpareCopies";
import { TopMovers } from "./TopMovers";

import type { Schemas } from "@/api/types";
import { ShelfIllustration } from "@/components/ShelfIllustration";
import {
  EmptyState,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonRows,
} from "@/components/ui";
import { ValueLabel } from "@/components/ValueLabel";
import { usePortfolio } from "@/hooks/progress/usePrices";
import { useOpenTab } from "@/hooks/useOpenTab";

const SKELETON = (
  <>
    <Skeleton height={270} borderRadius="$card" />
    <Skeleton height={260} borderRadius="$card" />
    <SkeletonRows count={3} />
  </>
);

function PortfolioSections({ portfolio }: { portfolio: Schemas["PortfolioResponse"] }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  if (portfolio.copyCount === 0) {
    return (
      <EmptyState
        illustration={<ShelfIllustration />}
        title={t("progress.portfolio.emptyTitle")}
        message={t("progress.portfolio.emptyMessage")}
        action={{
          label: t("progress.scanGame"),
          icon: "scan",
          onPress: () => openTab({ screen: "ScanTab" }),
        }}
      />
    );
  }
  return (
    <>
      <PortfolioSummary portfolio={portfolio} />
      <ConsoleValues consoles={portfolio.consoles} />
      <TopMovers portfolio={portfolio} />
      {portfolio.mostValuable.length > 0 && (
        <>
          <SectionHeader title={t("progress.portfolio.mostValuable")} />
          <CopyRanking
            copies={portfolio.mostValuable}
            renderScore={(copy) => (
              <ValueLabel cents={copy.value} changeRatio={copy.marketChangeRatio} />
            )}
          />
        </>
      )}
      <SpareCopies spares={portfolio.spares} />
    </>
  );
}

export function PortfolioScreen() {
  const { t } = useTranslation();
  const portfolio = usePortfolio();
  return (
    <Screen title={t("progress.portfolio.title")} onRefresh={portfolio.refetch}>
      <QueryView query={portfolio} skeleton={SKELETON}>
        {(data) => <PortfolioSections portfolio={data} />}
      </QueryView>
    </Screen>
  );
}
