// The result panel while it has no game to show: the wait, or what went wrong and what to do.
import { ResultBody } from "./ResultPanel";

import {
  Button,
  IconCircle,
  Skeleton,
  SkeletonGroup,
  Text,
  useAnnouncement,
  XStack,
  YStack,
  type IconName,
} from "@/components/ui";
import type { ButtonProps } from "@/components/ui/Button";
import { CONDITIONS } from "@/constants/conditions";

interface ResultMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function ResultMessage({ icon, title, message, ...props }: ResultMessageProps) {
  useAnnouncement(title);
  const actions = (
    <>
      <Button {...props.action} />
      {props.secondaryAction && <Button variant="plain" {...props.secondaryAction} />}
    </>
  );
  return (
    <ResultBody actions={actions}>
      <YStack alignItems="center" gap={6} paddingHorizontal={8} paddingBottom={6}>
        <IconCircle icon={icon} size={52} />
        <Text variant="heading" role="heading" textAlign="center">
          {title}
        </Text>
        <Text color="$textSecondary" textAlign="center">
          {message}
        </Text>
      </YStack>
    </ResultBody>
  );
}

/** Has the shape of a found game, so that the result takes its place without a jump. */
export function ResultPending({ label, action }: { label: string; action: ButtonProps }) {
  const actions = (
    <>
      <Button variant="secondary" label={label} isLoading />
      <Button variant="plain" {...action} />
    </>
  );
  return (
    <ResultBody actions={actions}>
      <SkeletonGroup>
        <XStack alignItems="center" gap={12}>
          <Skeleton width={74} height={74} borderRadius={8} />
          <YStack flex={1} gap={10}>
            <Skeleton width="70%" height={18} />
            <Skeleton width="45%" height={12} />
          </YStack>
        </XStack>
        <XStack gap={7}>
          {CONDITIONS.map((condition) => (
            <Skeleton key={condition} flex={1} height={60} borderRadius="$control" />
          ))}
        </XStack>
      </SkeletonGroup>
    </ResultBody>
  );
}
