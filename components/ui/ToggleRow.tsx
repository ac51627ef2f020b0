// A row that is on or off, drawn as a switch or a checkbox. The whole row is the control.
import { YStack } from "@tamagui/stacks";

import { Icon } from "./Icon";
import { ROW_LAYOUT } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

export interface ToggleRowProps {
  label: string;
  hint?: string;
  /** Replaces the hint, in the error colour. */
  error?: string;
  kind?: "switch" | "checkbox";
  disabled?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

function SwitchMark({ isOn }: { isOn: boolean }) {
  return (
    <YStack
      width={48}
      padding={2}
      alignItems={isOn ? "flex-end" : "flex-start"}
      borderRadius="$round"
      backgroundColor={isOn ? "$gain" : "$track"}
    >
      <YStack
        width={25}
        height={25}
        borderRadius="$round"
        backgroundColor="$white"
        boxShadow="0 1px 3px rgba(0, 0, 0, 0.25)"
      />
    </YStack>
  );
}

function CheckMark({ isOn }: { isOn: boolean }) {
  return (
    <Icon
      name={isOn ? "checkmark-circle" : "ellipse-outline"}
      size={26}
      color={isOn ? "gain" : "textSecondary"}
    />
  );
}

export function ToggleRow({
  label,
  hint,
  error,
  kind = "switch",
  disabled,
  value,
  onChange,
}: ToggleRowProps) {
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <Touchable
      role={kind}
      aria-checked={value}
      aria-label={label}
      accessibilityHint={note}
      disabled={disabled}
      onPress={() => onChange(!value)}
      flexDirection="row"
      opacity={disabled ? 0.45 : 1}
      {...ROW_LAYOUT}
    >
      <YStack flex={1}>
        <Text>{label}</Text>
        {note ? (
          <Text variant="secondary" color={error ? "$loss" : "$textSecondary"}>
            {note}
          </Text>
        ) : null}
      </YStack>
      {kind === "switch" ? <SwitchMark isOn={value} /> : <CheckMark isOn={value} />}
    </Touchable>
  );
}
