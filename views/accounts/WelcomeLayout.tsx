// The peach welcome page, with a form on a sheet at its bottom.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ShelfIllustration } from "@/components/ShelfIllustration";
import { Text, YStack } from "@/components/ui";

// Keeps the submit button above the keyboard along with the focused field.
const KEYBOARD_MARGIN = 96;
// In a shorter window, the illustration would push the buttons off the screen.
const MIN_HEIGHT_WITH_ILLUSTRATION = 700;

export function WelcomeLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasIllustration = useWindowDimensions().height >= MIN_HEIGHT_WITH_ILLUSTRATION;
  return (
    <YStack flex={1} paddingTop={insets.top} backgroundColor="$peach">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_MARGIN}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <YStack
          flexGrow={1}
          alignItems="center"
          justifyContent="center"
          gap={6}
          padding={hasIllustration ? 24 : 12}
        >
          {hasIllustration && <ShelfIllustration />}
          <Text variant="total" role="heading" marginTop={hasIllustration ? 14 : 0}>
            Vitrine
          </Text>
          <Text textAlign="center" maxWidth={310}>
            {t("accounts.tagline")}
          </Text>
        </YStack>
        <YStack
          gap={14}
          padding={20}
          paddingTop={24}
          paddingBottom={insets.bottom + 8}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$surface"
        >
          {children}
        </YStack>
      </KeyboardAwareScrollView>
    </YStack>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
