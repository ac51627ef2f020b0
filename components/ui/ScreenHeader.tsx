// The top of a screen: a large title for a tab, or a back button and a centred title.
import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ICON_BUTTON_SIZE, IconButton } from "./IconButton";
import { Text } from "./Text";

import { MAX_TITLE_FONT_SCALE } from "@/constants/limits";

export interface ScreenHeaderProps {
  title?: string;
  hasLargeTitle?: boolean;
  /** IconButtons, on the right. */
  actions?: ReactNode;
  /** Replaces the title, as a search field does. */
  headerContent?: ReactNode;
}

export function ScreenHeader({ title, hasLargeTitle, actions, headerContent }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleStyle = hasLargeTitle
    ? ({ variant: "title" } as const)
    : ({ variant: "heading", fontSize: 17, lineHeight: 21, textAlign: "center" } as const);
  return (
    <XStack
      alignItems="center"
      gap={8}
      minHeight={58}
      paddingHorizontal="$gutter"
      paddingTop={6}
      paddingBottom={8}
    >
      {!hasLargeTitle && (
        <IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
      )}
      <YStack flex={1}>
        {headerContent}
        {title && !headerContent ? (
          <Text
            role="heading"
            aria-level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            {...titleStyle}
          >
            {title}
          </Text>
        ) : null}
      </YStack>
      {(actions || !headerContent) && (
        <XStack gap={8} minWidth={ICON_BUTTON_SIZE} justifyContent="flex-end">
          {actions}
        </XStack>
      )}
    </XStack>
  );
}
