// The heading above a card, with an optional link on the right.
import { XStack } from "@tamagui/stacks";

import { Text } from "./Text";
import { TextLink } from "./TextLink";
import { useIsTextLarge } from "./useIsTextLarge";

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      flexWrap={isTextLarge ? "wrap" : "nowrap"}
      columnGap={12}
      marginTop={2}
      marginBottom={-4}
    >
      <Text variant="heading" role="heading" flexShrink={1}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </XStack>
  );
}
