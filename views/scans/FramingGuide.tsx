// The frame that shows where to hold the box, with a hint. After a scan it holds what was read.
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ScanSweep } from "./ScanSweep";

import { Icon, Text, XStack, YStack, useColors, type IconName } from "@/components/ui";
import type { ScanInput, ScanMode } from "@/hooks/scans/useScan";
import { useIsOnline } from "@/stores/connection";
import { formatBarcode } from "@/utils/barcodes";

const MIN_HEIGHT = 72;
const MAX_HEIGHTS = { photo: 400, barcode: 170 };
const OFFLINE_HINTS = {
  photo: "scans.camera.offlinePhoto",
  barcode: "scans.camera.offlineBarcode",
} as const;

interface FramingGuideProps {
  mode: ScanMode;
  shownInput: ScanInput | undefined;
  isRecognizing: boolean;
  /** False when the batch's own card gives the instructions. */
  hasHint: boolean;
}

/** White text that stays legible over any picture. */
function Caption({ icon, children }: { icon?: IconName; children: ReactNode }) {
  return (
    <XStack
      alignItems="center"
      gap={8}
      paddingHorizontal={14}
      paddingVertical={8}
      borderRadius="$control"
      backgroundColor="$scrim"
    >
      {icon && <Icon name={icon} size={18} color="white" />}
      <Text
        numeric
        color="$white"
        fontSize={14}
        flexShrink={1}
        textAlign={icon ? "left" : "center"}
      >
        {children}
      </Text>
    </XStack>
  );
}

function FrameContent({ mode, shownInput, isRecognizing }: FramingGuideProps) {
  const { t } = useTranslation();
  if (shownInput?.kind === "photo") {
    return (
      <View style={styles.photo}>
        <Image
          source={shownInput.photo.uri}
          accessibilityLabel={t("scans.camera.scannedPhoto")}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
        {isRecognizing && <ScanSweep />}
      </View>
    );
  }
  if (shownInput)
    return <Caption icon="barcode-outline">{formatBarcode(shownInput.barcode)}</Caption>;
  if (mode === "photo") return null;
  return (
    <YStack opacity={0.45}>
      <Icon name="barcode-outline" size={64} color="white" />
    </YStack>
  );
}

export function FramingGuide(props: FramingGuideProps) {
  const { mode, shownInput, hasHint } = props;
  const { t } = useTranslation();
  const borderColor = useColors().white;
  const isOnline = useIsOnline();
  const frameStyle = [
    styles.frame,
    shownInput?.kind === "photo" && styles.photoFrame,
    { maxHeight: MAX_HEIGHTS[mode], borderColor },
  ];

  return (
    <YStack
      flex={1}
      minHeight={MIN_HEIGHT}
      alignItems="center"
      justifyContent="center"
      gap="$card"
      paddingHorizontal="$gutter"
    >
      <View style={frameStyle}>
        <FrameContent {...props} />
      </View>
      {!shownInput && !isOnline && (
        <Caption icon="cloud-offline-outline">{t(OFFLINE_HINTS[mode])}</Caption>
      )}
      {!shownInput && isOnline && hasHint && <Caption>{t(`scans.camera.hints.${mode}`)}</Caption>}
    </YStack>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    width: "86%",
    maxWidth: 400,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: 22,
    // Dims the picture around the frame, which keeps the white controls legible.
    boxShadow: "0 0 0 1000px rgba(0, 0, 0, 0.55)",
  },
  photoFrame: { boxShadow: "0 0 0 1000px #000000" },
  photo: { position: "absolute", inset: 0, overflow: "hidden", borderRadius: 19 },
});
