// The round button of screen headers, with an optional unread count.
import { YStack } from "@tamagui/stacks";
import { useTranslation } from "react-i18next";

import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

import type { ColorName } from "@/tamagui.config";

export const ICON_BUTTON_SIZE = 40;

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  iconColor?: ColorName;
  count?: number;
}

export function IconButton({
  icon,
  label,
  iconColor,
  count = 0,
  ...touchableProps
}: IconButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={count > 0 ? t("common.unreadLabel", { label, count }) : label}
      width={ICON_BUTTON_SIZE}
      height={ICON_BUTTON_SIZE}
      hitSlop={4}
      alignItems="center"
      justifyContent="center"
      borderRadius="$round"
      backgroundColor="$surface"
      opacity={touchableProps.disabled ? 0.45 : 1}
      {...touchableProps}
    >
      <Icon name={icon} color={iconColor} />
      <YStack position="absolute" top={-3} right={-3}>
        <CountBadge count={count} />
      </YStack>
    </Touchable>
  );
}
