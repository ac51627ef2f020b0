// An ItemList fed by an infinite query, with its loading, empty, error and offline states.
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ItemList, type ItemListProps } from "./ItemList";
import { QueryView, type QueryState } from "./QueryView";
import { Spinner } from "./Spinner";

interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Omit<
  ItemListProps<Item>,
  "items" | "footer" | "onEndReached" | "onRefresh"
> {
  query: PagedQuery<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
}

export function PagedList<Item>({ query, empty, skeleton, ...listProps }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const retryButton = query.isFetchNextPageError && (
    <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={loadNextPage} />
  );
  return (
    <ItemList
      {...listProps}
      items={items}
      empty={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      footer={query.isFetchingNextPage ? <Spinner /> : retryButton}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}
