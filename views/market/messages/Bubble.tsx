// One message as an outlined bubble, and the skeleton of a conversation.
import { useTranslation } from "react-i18next";

import { Skeleton, Text, YStack } from "@/components/ui";

const RADIUS = 18;
const TAIL_RADIUS = 6;

interface BubbleProps {
  text: string;
  /** Absent on the user's own messages. */
  senderName?: string;
  hasFailed?: boolean;
}

export function Bubble({ text, senderName, hasFailed }: BubbleProps) {
  const { t } = useTranslation();
  const isOwn = senderName === undefined;
  // A screen reader cannot tell the sender from the bubble's side.
  const label = isOwn
    ? t("market.threads.ownMessage", { text })
    : t("market.threads.peerMessage", { name: senderName, text });
  const outlineColor = isOwn ? "$primary" : "$track";
  return (
    <YStack
      alignSelf={isOwn ? "flex-end" : "flex-start"}
      maxWidth="82%"
      paddingHorizontal={13}
      paddingVertical={9}
      borderWidth={1}
      borderRadius={RADIUS}
      borderBottomRightRadius={isOwn ? TAIL_RADIUS : RADIUS}
      borderBottomLeftRadius={isOwn ? RADIUS : TAIL_RADIUS}
      borderColor={hasFailed ? "$loss" : outlineColor}
      backgroundColor={isOwn ? "$orangeTint" : "$surface"}
    >
      <Text userSelect="text" aria-label={label}>
        {text}
      </Text>
    </YStack>
  );
}

export function BubbleSkeletons() {
  return (["70%", "55%", "45%", "65%"] as const).map((width, index) => (
    <Skeleton
      key={width}
      width={width}
      height={52}
      borderRadius={RADIUS}
      alignSelf={index % 2 === 0 ? "flex-end" : "flex-start"}
    />
  ));
}
