// A labelled button. A screen has one `primary` or `success` button at most.
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { useIsTextLarge } from "./useIsTextLarge";

const VARIANTS = {
  primary: { background: "$primary", color: "text" },
  success: { background: "$greenTint", color: "text" },
  secondary: { background: "$field", color: "text" },
  danger: { background: "$redTint", color: "loss" },
  plain: { background: "transparent", color: "text" },
  plainDanger: { background: "transparent", color: "loss" },
} as const;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  size?: "regular" | "small";
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  size = "regular",
  isLoading = false,
  disabled = false,
  ...touchableProps
}: ButtonProps) {
  const { background, color } = VARIANTS[variant];
  const isSmall = size === "small";
  // A large label needs the width that the icon would take.
  const hasIcon = !useIsTextLarge() && !isLoading;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={isSmall ? 6 : 8}
      minHeight={isSmall ? 36 : "$control"}
      hitSlop={isSmall ? 4 : 0}
      paddingHorizontal={isSmall ? 12 : 16}
      paddingVertical={6}
      borderRadius={isSmall ? "$control" : "$button"}
      backgroundColor={background}
      opacity={disabled ? 0.45 : 1}
      {...touchableProps}
    >
      {isLoading && <Spinner color={color} />}
      {icon && hasIcon && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
      <Text bold color={`$${color}`} fontSize={isSmall ? 14 : 16} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
