// The shelf illustration on peach, above a title and a caption.
import { ShelfIllustration } from "@/components/ShelfIllustration";
import { Card, Text } from "@/components/ui";

export function BrandCard({ title, caption }: { title: string; caption: string }) {
  return (
    <Card alignItems="center" gap={2} paddingVertical={20} backgroundColor="$peach">
      <ShelfIllustration maxWidth={200} />
      <Text variant="heading" role="heading" textAlign="center" marginTop={10}>
        {title}
      </Text>
      <Text variant="secondary" color="$text" textAlign="center">
        {caption}
      </Text>
    </Card>
  );
}
