// Pull-to-refresh props whose spinner follows the user's gesture, not background refetches.
import { useState } from "react";

import { useIsOnline } from "@/stores/connection";

export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function startRefresh() {
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  // Offline, a query is paused and its refetch stays pending.
  return { refreshing: isRefreshing && isOnline, onRefresh: startRefresh };
}
