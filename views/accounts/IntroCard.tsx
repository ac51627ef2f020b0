// Opens a settings screen: what it changes, and what follows from the change.
import { Card, Icon, Text, useIsTextLarge, YStack, type IconName } from "@/components/ui";

interface IntroCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function IntroCard({ icon, title, message }: IntroCardProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card flexDirection="row" alignItems="center" gap={14} backgroundColor="$cream">
      {!isTextLarge && (
        <YStack padding={13} borderRadius="$card" rotate="-5deg" backgroundColor="$surface">
          <Icon name={icon} size={26} color="link" />
        </YStack>
      )}
      <YStack flex={1} gap={2}>
        <Text bold role="heading">
          {title}
        </Text>
        <Text variant="secondary" color="$text">
          {message}
        </Text>
      </YStack>
    </Card>
  );
}
