// Shows celebrations over any screen, and keeps the wishlist loaded for offline use.
import { CelebrationBanner } from "./CelebrationBanner";

import { useCelebrations } from "@/hooks/progress/useCelebrations";
import { useWishlist } from "@/hooks/progress/useWishlist";
import { useToastStore } from "@/stores/toast";

export function ProgressRuntime() {
  useWishlist();
  // A banner has the position of a toast, so it waits for the toast to close.
  const isToastShown = useToastStore(({ toast }) => toast !== null);
  const [celebration, ...otherCelebrations] = useCelebrations(isToastShown);
  if (!celebration) return null;
  return (
    <CelebrationBanner
      key={celebration.id}
      celebration={celebration}
      otherCount={otherCelebrations.length}
    />
  );
}
