// A tinted message inside a screen: information, a warning, or the error of a form.
import { XStack, YStack } from "@tamagui/stacks";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextLink } from "./TextLink";
import { TONE_COLORS, type Tone } from "./tones";
import { useAnnouncement } from "./useAnnouncement";

import { getErrorMessage } from "@/locales/errorMessages";

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
}

export function Notice({
  message,
  title,
  tone = "orange",
  icon = "information-circle-outline",
  action,
  secondaryAction,
}: NoticeProps) {
  const isError = tone === "red";
  useAnnouncement(isError && message);
  return (
    <XStack gap={10} padding={12} borderRadius="$control" backgroundColor={TONE_COLORS[tone]}>
      <Icon name={icon} />
      <YStack flex={1} gap={4}>
        {title ? <Text bold>{title}</Text> : null}
        <Text fontSize={14} lineHeight={20} role={isError ? "alert" : undefined}>
          {message}
        </Text>
        {action && (
          <XStack flexWrap="wrap" columnGap={26} rowGap={12}>
            <TextLink {...action} />
            {secondaryAction && <TextLink {...secondaryAction} />}
          </XStack>
        )}
      </YStack>
    </XStack>
  );
}

/** Shows a mutation's error in the user's words, and nothing while there is none. */
export function ErrorNotice({ error }: { error: unknown }) {
  if (!error) return null;
  return <Notice tone="red" icon="alert-circle-outline" message={getErrorMessage(error)} />;
}
