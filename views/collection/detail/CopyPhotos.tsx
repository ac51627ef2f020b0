// A copy's photos as thumbnails. A press shows them full screen.
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MAX_PHOTO_COUNT } from "../form/copyFormSchema";

import { resolveApiUrl } from "@/api/address";
import { PhotoViewer } from "@/components/market/PhotoViewer";
import { Touchable, XStack, YStack } from "@/components/ui";

export function CopyPhotos({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const [shownIndex, setShownIndex] = useState<number | null>(null);
  return (
    <XStack marginHorizontal={-4}>
      {urls.map((url, index) => (
        <YStack key={url} width={`${100 / MAX_PHOTO_COUNT}%`} paddingHorizontal={4}>
          <Touchable
            aria-label={t("common.photos.photo", { position: index + 1 })}
            onPress={() => setShownIndex(index)}
            aspectRatio={1}
            overflow="hidden"
            borderRadius="$control"
            backgroundColor="$field"
          >
            <Image source={resolveApiUrl(url)} accessibilityLabel="" style={styles.thumbnail} />
          </Touchable>
        </YStack>
      ))}
      {shownIndex !== null && (
        <PhotoViewer
          photoUrls={urls}
          index={shownIndex}
          onIndexChange={setShownIndex}
          onClose={() => setShownIndex(null)}
        />
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({ thumbnail: { flex: 1 } });
