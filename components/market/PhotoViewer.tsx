// Photos on a black screen, one at a time, above a strip of thumbnails.
import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ZoomablePhoto } from "./ZoomablePhoto";

import { resolveApiUrl } from "@/api/address";
import { getThumbnailUrl } from "@/api/media";
import { IconButton, Text, Touchable, XStack, YStack } from "@/components/ui";
import { PAGE_MARGIN } from "@/tamagui.config";

interface PhotoViewerProps {
  photoUrls: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({ photoUrls, index, onIndexChange, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const url = photoUrls[index];

  function showAdjacentPhoto(step: number) {
    if (photoUrls[index + step]) onIndexChange(index + step);
  }

  return (
    <Modal
      animationType="fade"
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's root view, so gestures need their own. */}
      <GestureHandlerRootView style={styles.root}>
        <YStack
          flex={1}
          gap="$card"
          paddingTop={insets.top + 6}
          paddingBottom={insets.bottom + PAGE_MARGIN}
          backgroundColor="$black"
        >
          <XStack alignItems="center" justifyContent="space-between" paddingHorizontal="$gutter">
            <Text bold numeric color="$white">
              {t("market.gallery.position", { position: index + 1, total: photoUrls.length })}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </XStack>
          {url && (
            <ZoomablePhoto
              key={url}
              url={url}
              label={t("common.photos.photo", { position: index + 1 })}
              onSwipe={showAdjacentPhoto}
            />
          )}
          <XStack role="radiogroup" justifyContent="center" gap={4}>
            {photoUrls.map((photoUrl, photoIndex) => (
              <Touchable
                key={photoUrl}
                role="radio"
                aria-checked={photoIndex === index}
                aria-label={t("common.photos.photo", { position: photoIndex + 1 })}
                onPress={() => onIndexChange(photoIndex)}
                padding={2}
                borderWidth={2}
                borderRadius={10}
                borderColor={photoIndex === index ? "$white" : "transparent"}
              >
                <Image
                  source={resolveApiUrl(getThumbnailUrl(photoUrl))}
                  accessibilityLabel=""
                  style={styles.thumbnail}
                />
              </Touchable>
            ))}
          </XStack>
        </YStack>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  thumbnail: { width: 40, height: 40, borderRadius: 6 },
});
