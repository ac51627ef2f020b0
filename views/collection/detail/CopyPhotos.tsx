// A copy's photos as thumbnails. A press shows them at full width.
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MAX_PHOTO_COUNT } from "../form/copyFormSchema";

import { resolveApiUrl } from "@/api/address";
import { Sheet, Touchable, XStack, YStack } from "@/components/ui";

export function CopyPhotos({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState({ index: 0, isOpen: false });
  const getLabel = (index: number) => t("common.photos.photo", { position: index + 1 });
  return (
    <XStack marginHorizontal={-4}>
      {urls.map((url, index) => (
        <YStack key={url} width={`${100 / MAX_PHOTO_COUNT}%`} paddingHorizontal={4}>
          <Touchable
            aria-label={getLabel(index)}
            onPress={() => setSelection({ index, isOpen: true })}
            aspectRatio={1}
            overflow="hidden"
            borderRadius="$field"
            backgroundColor="$field"
          >
            <Image source={resolveApiUrl(url)} accessibilityLabel="" style={styles.thumbnail} />
          </Touchable>
        </YStack>
      ))}
      <Sheet
        isOpen={selection.isOpen}
        onClose={() => setSelection({ ...selection, isOpen: false })}
        title={getLabel(selection.index)}
      >
        <Image
          source={resolveApiUrl(urls[selection.index] ?? "")}
          accessibilityLabel={getLabel(selection.index)}
          contentFit="contain"
          style={styles.photo}
        />
      </Sheet>
    </XStack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1 },
  photo: { width: "100%", aspectRatio: 3 / 4 },
});
