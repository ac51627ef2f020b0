// A Pressable that takes Tamagui style props and dims while pressed.
import { useStyle, type StackStyle } from "@tamagui/core";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewStyle } from "react-native";

type ControlProps = Pick<
  PressableProps,
  | "role"
  | "aria-label"
  | "aria-checked"
  | "aria-selected"
  | "aria-busy"
  | "accessibilityHint"
  | "hitSlop"
  | "testID"
>;

export interface TouchableProps extends ControlProps, StackStyle {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

const PRESSED_STYLE = { opacity: 0.6 };

export function Touchable({
  role = "button",
  "aria-label": label,
  "aria-checked": isChecked,
  "aria-selected": isSelected,
  "aria-busy": isBusy,
  accessibilityHint,
  hitSlop,
  testID,
  onPress,
  onLongPress,
  disabled,
  children,
  ...styleProps
}: TouchableProps) {
  const style = useStyle(styleProps, { resolveValues: "value" }) as ViewStyle;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-selected={isSelected}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      hitSlop={hitSlop}
      testID={testID}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    >
      {children}
    </Pressable>
  );
}
