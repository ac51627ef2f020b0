// The connection state, from NetInfo.
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

export function watchConnection(
  probeUrl: string,
  listener: (isOnline: boolean) => void,
): () => void {
  // Without `reachabilityUrl`, NetInfo probes a Google address. Any response proves a connection.
  NetInfo.configure({
    reachabilityUrl: probeUrl,
    reachabilityMethod: "GET",
    reachabilityTest: async () => true,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
  // iOS reports no network change to a suspended app, and fails the probe that was in flight.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh();
  });
  return () => {
    stopListening();
    subscription.remove();
  };
}
