// A strip of photos. A press opens the full-screen viewer.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { getThumbnailUrl } from "@/api/media";
import { GameCover } from "@/components/GameCover";
import { PhotoViewer } from "@/components/market/PhotoViewer";
import { Touchable } from "@/components/ui";

export function EvidencePhotos({ photoUrls, size = 96 }: { photoUrls: string[]; size?: number }) {
  const { t } = useTranslation();
  const [enlargedIndex, setEnlargedIndex] = useState<number | null>(null);
  if (photoUrls.length === 0) return null;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {photoUrls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t("common.photos.photo", { position: index + 1 })}
            onPress={() => setEnlargedIndex(index)}
            padding={6}
            borderRadius="$control"
            backgroundColor="$tile"
          >
            <GameCover url={getThumbnailUrl(url)} width={size} />
          </Touchable>
        ))}
      </ScrollView>
      {enlargedIndex !== null && (
        <PhotoViewer
          photoUrls={photoUrls}
          index={enlargedIndex}
          onIndexChange={setEnlargedIndex}
          onClose={() => setEnlargedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, content: { gap: 8 } });
