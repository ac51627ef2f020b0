// A text input on the grey field background. Forms use the labelled fields of ./fields.
import { XStack } from "@tamagui/stacks";
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { OverlayShownContext } from "./Overlay";
import { useColors } from "./useColors";

import { MAX_FONT_SCALE } from "@/constants/limits";
import { fontFamilies } from "@/tamagui.config";

export const FIELD_LAYOUT = {
  alignItems: "center",
  gap: 8,
  minHeight: "$control",
  paddingHorizontal: 12,
  borderWidth: 1.5,
  borderRadius: "$control",
  backgroundColor: "$field",
} as const;

export interface InputProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  isCompact?: boolean;
}

export function Input({
  ref,
  autoFocus,
  leading,
  trailing,
  isInvalid,
  isCompact,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? "$accent" : "transparent";
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);

  // On Android, an input that takes the focus while its modal opens gets no keyboard.
  const isOverlayShown = use(OverlayShownContext);
  useEffect(() => {
    if (autoFocus && isOverlayShown) input.current?.focus();
  }, [autoFocus, isOverlayShown]);

  return (
    <XStack
      {...FIELD_LAYOUT}
      minHeight={isCompact ? "$touch" : "$control"}
      borderColor={isInvalid ? "$loss" : focusColor}
    >
      {leading}
      <TextInput
        ref={input}
        autoFocus={autoFocus && isOverlayShown === null}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </XStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    // The field's border already shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: 12, textAlignVertical: "top" },
});
