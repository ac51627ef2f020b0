// Keeps the live connection open while the app is online and in the foreground.
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { openLiveConnection, type LiveEvent } from "@/api/liveConnection";
import { authenticator } from "@/stores/api";
import { useIsOnline } from "@/stores/connection";
import { invalidateRoutes } from "@/stores/queryClient";
import { sessionTokens } from "@/stores/session";

const ROUTES_BY_EVENT: Record<Exclude<LiveEvent["type"], "ready">, string[]> = {
  heartbeat: [],
  // A notification can announce a wishlist match or a decision about one of the user's listings.
  notification: ["/notifications", "/wishlist", "/me/listings", "/listings/{listing_id}"],
  thread: ["/threads", "/messages"],
  order: ["/orders", "/listings/{listing_id}", "/threads", "/copies", "/portfolio", "/me"],
  collection: ["/copies", "/portfolio"],
  progress: ["/progress", "/sets", "/wishlist", "/games/{game_id}/sets", "/portfolio", "/me"],
  account: ["/me", "/copies/{copy_id}/listing-draft"],
};

function refetchChangedRoutes({ type }: LiveEvent): void {
  const routes = type === "ready" ? Object.values(ROUTES_BY_EVENT).flat() : ROUTES_BY_EVENT[type];
  // A newer server can send a type that this version does not know.
  if (routes) void invalidateRoutes(...routes);
}

export function useLiveUpdates(): void {
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    return openLiveConnection({
      getAccessToken: () => sessionTokens.getTokens()?.accessToken,
      refreshTokens: authenticator.refreshTokens,
      onEvent: refetchChangedRoutes,
    });
  }, [isOnline, isInForeground]);
}
