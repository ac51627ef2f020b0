// The frame that shows where to hold the box, with a hint. After a capture it holds the photo.
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ScanPhoto } from "./ScanPhoto";

import { Icon, Text, XStack, YStack, useColors } from "@/components/ui";
import type { ScanInput, ScanMode } from "@/hooks/scans/useScan";
import { useIsOnline } from "@/stores/connection";
import { formatBarcode } from "@/utils/barcodes";

// Of the window's height: what stays visible above the result panel.
const RESULT_HEIGHT_RATIO = 0.3;
const BARCODE_OFFSET_RATIO = 0.08;
const MAX_HEIGHTS = { photo: 400, barcode: 170 };
const OFFLINE_HINTS = {
  photo: "scans.camera.offlinePhoto",
  barcode: "scans.camera.offlineBarcode",
} as const;

interface FramingGuideProps {
  mode: ScanMode;
  shownInput: ScanInput | undefined;
}

export function FramingGuide({ mode, shownInput }: FramingGuideProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const windowHeight = useWindowDimensions().height;
  const photo = shownInput?.kind === "photo" ? shownInput.photo : null;
  const barcode = shownInput?.kind === "barcode" ? shownInput.barcode : null;
  const maxHeight = Math.min(
    MAX_HEIGHTS[mode],
    shownInput ? windowHeight * RESULT_HEIGHT_RATIO : Infinity,
  );

  return (
    <YStack
      flex={1}
      alignItems="center"
      justifyContent={shownInput ? "flex-start" : "center"}
      gap={16}
      paddingHorizontal={40}
      paddingTop={barcode ? windowHeight * BARCODE_OFFSET_RATIO : 4}
    >
      <View
        style={[styles.frame, photo && styles.photoFrame, { maxHeight, borderColor: colors.white }]}
      >
        {photo && <ScanPhoto uri={photo.uri} borderRadius={19} />}
        {mode === "barcode" && (
          <YStack alignItems="center" opacity={barcode ? 1 : 0.45}>
            <Icon name="barcode-outline" size={72} color="white" />
            {barcode && (
              <Text bold numeric color="$white" letterSpacing={2}>
                {formatBarcode(barcode)}
              </Text>
            )}
          </YStack>
        )}
      </View>
      {!shownInput && (
        <XStack
          alignItems="center"
          gap={8}
          marginHorizontal={-24}
          paddingHorizontal={14}
          paddingVertical={8}
          borderRadius="$control"
          backgroundColor="$scrim"
        >
          {!isOnline && <Icon name="cloud-offline-outline" size={18} color="white" />}
          <Text
            color="$white"
            fontSize={14}
            flexShrink={1}
            textAlign={isOnline ? "center" : "left"}
          >
            {t(isOnline ? `scans.camera.hints.${mode}` : OFFLINE_HINTS[mode])}
          </Text>
        </XStack>
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    width: "100%",
    maxWidth: 400,
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: 22,
    // Dims the picture around the frame, which keeps the white controls legible.
    boxShadow: "0 0 0 1000px rgba(0, 0, 0, 0.35)",
  },
  photoFrame: { boxShadow: "0 0 0 1000px #000000" },
});
