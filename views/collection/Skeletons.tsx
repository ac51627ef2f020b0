// The shapes of the collection screens while they load.
import { Card, Skeleton, SkeletonRows, XStack, YStack } from "@/components/ui";

function ValueCardSkeleton() {
  return (
    <Card gap={12}>
      <Skeleton width="45%" />
      <Skeleton width="60%" height={34} />
      <Skeleton width="50%" />
      <Skeleton height={130} borderRadius="$control" />
    </Card>
  );
}

function TilesSkeleton({ count, height }: { count: number; height: number }) {
  return (
    <XStack gap={8}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} flex={1} height={height} borderRadius="$control" />
      ))}
    </XStack>
  );
}

export function CollectionSkeleton() {
  return (
    <>
      <ValueCardSkeleton />
      <Skeleton height={44} borderRadius="$control" />
      <TilesSkeleton count={4} height={36} />
      <SkeletonRows count={3} />
    </>
  );
}

export function CopyDetailSkeleton() {
  return (
    <>
      <YStack alignItems="center" gap={12} marginBottom={12}>
        <Skeleton width={200} height={160} />
        <Skeleton width="60%" height={24} />
        <Skeleton width="40%" />
      </YStack>
      <ValueCardSkeleton />
    </>
  );
}

export function CopyFormSkeleton() {
  return (
    <>
      <SkeletonRows count={1} />
      <Skeleton width="20%" height={20} marginVertical={6} />
      <Card gap={30} padding={10} paddingBottom={20}>
        <TilesSkeleton count={3} height={60} />
        <Skeleton width="55%" />
        <Skeleton width="25%" />
        <Skeleton width="30%" />
      </Card>
      <Card gap={14}>
        <Skeleton height={48} borderRadius="$control" />
        <Skeleton height={48} borderRadius="$control" />
      </Card>
    </>
  );
}
