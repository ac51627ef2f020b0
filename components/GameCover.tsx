// A game's cover, fitted inside a box. It keeps its proportions and is never cropped.
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, useColors } from "./ui";

import { resolveApiUrl } from "@/api/address";
import { TRANSITION_DURATION_MS } from "@/tamagui.config";

interface GameCoverProps {
  /** `thumbnailUrl` in lists, `coverUrl` for a large cover; null when the game is unknown. */
  url: string | null | undefined;
  width: number;
  height?: number;
  /** `bottom` stands the cover on a shelf. */
  align?: "center" | "bottom";
  /** Fades a game that the user does not own. */
  isDimmed?: boolean;
  /** Without it the cover is decorative, as beside its title. */
  label?: string;
}

export function GameCover({
  url,
  width,
  height = width,
  align = "center",
  isDimmed,
  label,
}: GameCoverProps) {
  const colors = useColors();
  const [loadedImage, setLoadedImage] = useState<{ url: string; aspectRatio: number } | null>(null);
  // A recycled list cell still holds the previous game's state.
  const isLoaded = loadedImage !== null && loadedImage.url === url;
  const aspectRatio = isLoaded ? loadedImage.aspectRatio : width / height;
  const coverWidth = Math.min(width, height * aspectRatio);
  const coverStyle = { width: coverWidth, height: coverWidth / aspectRatio, borderRadius: 4 };

  return (
    <View style={[styles.centered, align === "bottom" && styles.bottom, { width, height }]}>
      <View
        style={[
          styles.centered,
          coverStyle,
          isLoaded ? styles.shadow : { backgroundColor: colors.track },
          isDimmed && styles.dimmed,
        ]}
      >
        {!isLoaded && (
          <Icon
            name="game-controller-outline"
            size={Math.min(coverWidth / 2.6, 40)}
            color="textSecondary"
          />
        )}
        {url ? (
          <Image
            source={resolveApiUrl(url)}
            recyclingKey={url}
            accessibilityLabel={label ?? ""}
            accessible={label !== undefined}
            contentFit="contain"
            cachePolicy="memory-disk"
            transition={TRANSITION_DURATION_MS}
            // Android decodes again at each resize, and reports a slightly different ratio.
            onLoad={({ source }) => {
              if (!isLoaded) setLoadedImage({ url, aspectRatio: source.width / source.height });
            }}
            style={[coverStyle, styles.image]}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  bottom: { justifyContent: "flex-end" },
  shadow: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.22)" },
  dimmed: { opacity: 0.4, filter: "grayscale(1)" },
  image: { position: "absolute" },
});
