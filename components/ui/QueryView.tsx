// Renders a query's data, or else its loading, offline or error state.
import type { ReactNode } from "react";

import { ErrorState, OfflineState } from "./ErrorState";
import { SkeletonGroup, SkeletonRows } from "./Skeleton";

/** The part of TanStack Query's result that decides the state. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Skeletons in the shape of the content. Rows by default. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data that is already cached stays on screen when a refresh fails. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
