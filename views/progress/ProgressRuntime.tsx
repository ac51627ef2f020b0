// Shows celebrations over any screen, and keeps the wishlist loaded for offline use.
import { CelebrationCard } from "./CelebrationCard";

import { useCelebrations } from "@/hooks/progress/useCelebrations";
import { useWishlist } from "@/hooks/progress/useWishlist";

export function ProgressRuntime() {
  useWishlist();
  const celebrations = useCelebrations();
  const [firstCelebration] = celebrations;
  return (
    firstCelebration && <CelebrationCard key={firstCelebration.id} celebrations={celebrations} />
  );
}
