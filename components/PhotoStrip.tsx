// A wrapping row of photo thumbnails. Each one opens the full-screen viewer.
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhotoViewer } from "./market/PhotoViewer";
import { Touchable, XStack } from "./ui";

import { resolveApiUrl } from "@/api/address";
import { getThumbnailUrl } from "@/api/media";

/** A photo that waits in the offline queue has a local URI, and no thumbnail. */
function getImageSource(url: string) {
  return url.startsWith("/") ? resolveApiUrl(getThumbnailUrl(url)) : url;
}

export function PhotoStrip({ photoUrls }: { photoUrls: string[] }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoUrls.length === 0) return null;
  return (
    <XStack flexWrap="wrap" gap={8}>
      {photoUrls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t("market.gallery.enlarge", { position: index + 1 })}
          onPress={() => setOpenIndex(index)}
          overflow="hidden"
          borderRadius={10}
          backgroundColor="$tile"
        >
          <Image
            source={getImageSource(url)}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.thumbnail}
          />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photoUrls={photoUrls}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72 } });
