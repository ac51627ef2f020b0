// A virtualized list inside the page margin: rows in one card, separate cards, or a grid.
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { YStack } from "@tamagui/stacks";
import { useRef, type ReactElement, type ReactNode } from "react";

import { GroupedRow } from "./RowGroup";
import { useBottomInset } from "./useBottomInset";
import { usePullToRefresh } from "./usePullToRefresh";

import { CARD_GAP, PAGE_MARGIN } from "@/tamagui.config";

// Every cell is padded by half a gap, so that all columns have the same width.
const CELL_PADDING = CARD_GAP / 2;

export interface ItemListProps<Item> extends Pick<
  FlashListProps<Item>,
  "onEndReached" | "getItemType" | "extraData"
> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  /** `rows` joins the items in one card. `cards` spaces them, in `columnCount` columns. */
  layout?: "rows" | "cards";
  columnCount?: number;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

function ListSection({ children }: { children: ReactNode }) {
  if (!children) return null;
  return (
    <YStack gap="$card" paddingHorizontal={CELL_PADDING} paddingBottom="$card">
      {children}
    </YStack>
  );
}

export function ItemList<Item>({
  items,
  renderItem,
  getKey,
  layout = "rows",
  columnCount = 1,
  header,
  footer,
  empty,
  onRefresh,
  ...listProps
}: ItemListProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);

  function renderCell({ item, index }: { item: Item; index: number }) {
    const content = renderItem(item, index);
    const isLast = index === items.length - 1;
    const isRow = layout === "rows";
    return (
      <YStack
        flexGrow={1}
        paddingHorizontal={CELL_PADDING}
        paddingBottom={isRow && !isLast ? 0 : "$card"}
      >
        {isRow ? (
          <GroupedRow isFirst={index === 0} isLast={isLast}>
            {content}
          </GroupedRow>
        ) : (
          content
        )}
      </YStack>
    );
  }

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderCell}
      keyExtractor={getKey}
      numColumns={columnCount}
      ListHeaderComponent={<ListSection>{header}</ListSection>}
      ListEmptyComponent={<ListSection>{empty}</ListSection>}
      ListFooterComponent={<ListSection>{footer}</ListSection>}
      contentContainerStyle={{
        paddingHorizontal: PAGE_MARGIN - CELL_PADDING,
        paddingBottom: bottomInset,
      }}
      // Anchoring the visible row would scroll the list whenever a filter or a sort changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...(onRefresh && refreshProps)}
      {...listProps}
    />
  );
}
