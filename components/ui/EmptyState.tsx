// A card that says why there is nothing to show, and what to do next.
import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** A drawing shown instead of the icon. */
  illustration?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** `cream` invites the user to start; `plain` reports a failure or a search with no result. */
  tone?: "cream" | "plain";
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
  secondaryAction,
  tone = "cream",
}: EmptyStateProps) {
  const isCream = tone === "cream";
  return (
    <Card
      gap={8}
      paddingHorizontal={20}
      paddingTop={32}
      paddingBottom={secondaryAction ? 20 : 28}
      backgroundColor={isCream ? "$cream" : "$surface"}
    >
      <YStack alignItems="center" marginBottom={12}>
        {illustration}
        {icon && (
          <YStack
            padding={18}
            borderRadius={22}
            rotate="-5deg"
            backgroundColor={isCream ? "$surface" : "$orangeTint"}
          >
            <Icon name={icon} size={34} color="link" />
          </YStack>
        )}
      </YStack>
      <Text variant="heading" role="heading" textAlign="center">
        {title}
      </Text>
      {message ? (
        <Text color="$textSecondary" textAlign="center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          marginTop={14}
          backgroundColor={isCream ? "$primaryOnCream" : "$primary"}
          {...action}
        />
      )}
      {secondaryAction && <Button variant="plain" marginTop={-4} {...secondaryAction} />}
    </Card>
  );
}
