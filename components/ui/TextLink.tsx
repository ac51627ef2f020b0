// A small action in the link colour, such as "Tout voir".
import { Text, type TextProps } from "./Text";
import { Touchable } from "./Touchable";

interface TextLinkProps {
  label: string;
  onPress: () => void;
  variant?: TextProps["variant"];
}

export function TextLink({ label, onPress, variant = "secondary" }: TextLinkProps) {
  return (
    <Touchable role="link" onPress={onPress} hitSlop={13} maxWidth="100%">
      <Text variant={variant} color="$link">
        {label}
      </Text>
    </Touchable>
  );
}
