// Placeholders in the shape of an order or a checkout: the game, then two cards.
import { Card, Skeleton, SkeletonRows } from "@/components/ui";

const LINE_WIDTHS = ["45%", "70%", "55%", "62%"] as const;

function CardSkeleton({ gap }: { gap: number }) {
  return (
    <Card gap={gap}>
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </Card>
  );
}

export function OrderSkeleton() {
  return (
    <>
      <SkeletonRows count={1} />
      <CardSkeleton gap={36} />
      <CardSkeleton gap={14} />
    </>
  );
}
