// Holds the live connection while a user is signed in.
import { useLiveUpdates } from "@/hooks/market/useLiveUpdates";

export function MarketRuntime() {
  useLiveUpdates();
  return null;
}
