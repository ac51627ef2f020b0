// Keeps the collection in sync while a user is signed in, whichever screen is open.
import { useSyncQuery } from "@/hooks/collection/useOfflineData";

export function CollectionRuntime() {
  useSyncQuery();
  return null;
}
