// The field in which a message is written, and its send button. The draft is kept per thread.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { MAX_MESSAGE_LENGTH } from "../limits";

import { IconButton, useColors, XStack } from "@/components/ui";
import { MAX_FONT_SCALE } from "@/constants/limits";
import { useProfile } from "@/stores/profile";
import { getAccountStorage } from "@/stores/storage";
import { fontFamilies, MIN_TOUCH_SIZE } from "@/tamagui.config";

export function Composer({
  threadId,
  onSend,
}: {
  threadId: string;
  onSend: (text: string) => void;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const storage = getAccountStorage(useProfile().id);
  const draftKey = `draft.${threadId}`;
  // MMKV's hooks update asynchronously, which makes a controlled input revert each keystroke.
  const [text, setText] = useState(() => storage.getString(draftKey) ?? "");
  const placeholder = t("market.threads.placeholder");

  function changeText(newText: string) {
    setText(newText);
    if (newText) storage.set(draftKey, newText);
    else storage.remove(draftKey);
  }

  function sendText() {
    onSend(text.trim());
    changeText("");
  }

  return (
    <XStack alignItems="flex-end" gap={8}>
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        value={text}
        onChangeText={changeText}
        multiline
        numberOfLines={text === "" ? 1 : undefined}
        maxLength={MAX_MESSAGE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text, backgroundColor: colors.field }]}
      />
      <IconButton
        icon="arrow-up"
        iconColor="surface"
        label={t("market.threads.send")}
        disabled={text.trim() === ""}
        onPress={sendText}
        width="$touch"
        height="$touch"
        backgroundColor="$gain"
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: MIN_TOUCH_SIZE / 2,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
  },
});
