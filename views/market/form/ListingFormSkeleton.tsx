// The shape of the listing form while its data loads.
import { Card, Skeleton, SkeletonRows, XStack } from "@/components/ui";

export function ListingFormSkeleton() {
  return (
    <>
      <SkeletonRows count={1} />
      <Card gap={12}>
        <Skeleton width="20%" />
        <Skeleton width={104} height={104} borderRadius="$control" />
        <Skeleton width="80%" height={11} />
      </Card>
      <Card gap={12}>
        <Skeleton width="20%" />
        <XStack gap="$card">
          <Skeleton flex={1} height={48} borderRadius="$control" />
          <Skeleton flex={1} height={48} borderRadius="$control" />
        </XStack>
        <Skeleton width="45%" height={11} />
      </Card>
    </>
  );
}
