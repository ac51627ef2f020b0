// The user's photo, uncropped. It fills its parent, with a blurred copy of itself in the margins.
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { YStack } from "@/components/ui";

export function ScanPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  return (
    <YStack flex={1} borderRadius="$control" overflow="hidden" backgroundColor="$black">
      <Image source={uri} accessibilityLabel="" blurRadius={24} style={styles.backdrop} />
      <Image
        source={uri}
        accessibilityLabel={t("scans.camera.scannedPhoto")}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </YStack>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: -48, opacity: 0.8 },
});
