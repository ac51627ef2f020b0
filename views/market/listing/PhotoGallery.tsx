// A listing's photos, one per swipe. A press opens the full-screen viewer.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";

import type { PhotoTint } from "../photoTint";

import { GameCover } from "@/components/GameCover";
import { PhotoViewer } from "@/components/market/PhotoViewer";
import { Tag, Touchable, YStack } from "@/components/ui";
import { PAGE_MARGIN } from "@/tamagui.config";

const ASPECT_RATIO = 1.2;
const PHOTO_MARGIN = 20;

interface PhotoGalleryProps {
  photoUrls: string[];
  backgroundColor: PhotoTint;
}

export function PhotoGallery({ photoUrls, backgroundColor }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [enlargedIndex, setEnlargedIndex] = useState<number | null>(null);
  const width = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const height = Math.round(width / ASPECT_RATIO);
  return (
    <YStack
      height={height}
      overflow="hidden"
      borderRadius="$card"
      backgroundColor={backgroundColor}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photoUrls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t("market.gallery.enlarge", { position: index + 1 })}
            onPress={() => setEnlargedIndex(index)}
            padding={PHOTO_MARGIN}
          >
            <GameCover
              url={url}
              width={width - 2 * PHOTO_MARGIN}
              height={height - 2 * PHOTO_MARGIN}
            />
          </Touchable>
        ))}
      </ScrollView>
      {photoUrls.length > 1 && (
        <YStack position="absolute" right={10} bottom={10} pointerEvents="none">
          <Tag
            icon="expand-outline"
            label={t("market.gallery.position", {
              position: visibleIndex + 1,
              total: photoUrls.length,
            })}
          />
        </YStack>
      )}
      {enlargedIndex !== null && (
        <PhotoViewer
          photoUrls={photoUrls}
          index={enlargedIndex}
          onIndexChange={setEnlargedIndex}
          onClose={() => setEnlargedIndex(null)}
        />
      )}
    </YStack>
  );
}
