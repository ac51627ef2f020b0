// The market tab: every active listing, with search, filters and endless scroll.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LISTING_GRID_PROPS } from "../ListingTile";
import { SellPrompt } from "../SellPrompt";
import { FeedFilterBar } from "./FeedFilterBar";
import { buildFeedQuery, hasAnyFilter, NO_FILTERS } from "./filters";

import type { Schemas } from "@/api/types";
import { MarketClosedState } from "@/components/market/MarketClosedState";
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  XStack,
  YStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useListingFeed } from "@/hooks/market/useListings";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useUnreadCounts } from "@/hooks/market/useUnreadCounts";
import { useMarketplaceTerms } from "@/hooks/orders/useMarketplaceTerms";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

export function MarketScreen({ navigation }: ScreenProps<"MarketTab">) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [sort, setSort] = useState<Schemas["ListingSort"]>("newest");
  const [filters, setFilters] = useState(NO_FILTERS);
  const q = useDebouncedValue(searchText.trim());
  const feedQuery = { q, sort, ...buildFeedQuery(filters) };
  const feed = useOnlineOnly(useListingFeed(feedQuery));
  const { orderCount, messageCount } = useUnreadCounts();
  const isClosed = useMarketplaceTerms().data?.isOpen === false;

  function clearFilters() {
    setSearchText("");
    setFilters(NO_FILTERS);
  }

  function renderEmptyState() {
    if (isClosed) {
      return <MarketClosedState />;
    }
    if (!q && !hasAnyFilter(filters)) {
      return (
        <SellPrompt title={t("market.feed.emptyTitle")} message={t("market.feed.emptyMessage")} />
      );
    }
    return (
      <EmptyState
        tone="plain"
        icon="search-outline"
        title={t("market.feed.noMatchTitle")}
        message={t("market.feed.noMatchMessage")}
        action={{ label: t("market.feed.clearFilters"), onPress: clearFilters }}
        secondaryAction={{
          label: t("market.feed.searchCatalog"),
          onPress: () => navigation.navigate("CatalogSearch", { query: q }),
        }}
      />
    );
  }

  return (
    <Screen
      title={t("common.tabs.MarketTab")}
      hasLargeTitle
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="pricetags-outline"
            label={t("market.ownListings.title")}
            onPress={() => navigation.navigate("MyListings")}
          />
          <IconButton
            icon="receipt-outline"
            label={t("market.orders")}
            count={orderCount}
            onPress={() => navigation.navigate("OrderList")}
          />
          <IconButton
            icon="chatbubbles-outline"
            label={t("market.threads.title")}
            count={messageCount}
            onPress={() => navigation.navigate("ThreadList")}
          />
        </>
      }
    >
      <YStack gap={10} paddingHorizontal="$gutter" paddingBottom="$card">
        <XStack gap={8}>
          <YStack flex={1}>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t("market.feed.search")}
            />
          </YStack>
          {!isClosed && (
            <Button
              size="small"
              icon="add"
              label={t("market.feed.sell")}
              onPress={() => navigation.navigate("SellPicker")}
            />
          )}
        </XStack>
        <FeedFilterBar
          sort={sort}
          onSortChange={setSort}
          filters={filters}
          onFiltersChange={setFilters}
        />
      </YStack>
      {/* The key scrolls back to the top when the query changes. */}
      <PagedList
        key={JSON.stringify(feedQuery)}
        {...LISTING_GRID_PROPS}
        query={feed}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
