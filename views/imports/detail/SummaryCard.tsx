// The headline of a preview: the file, how many games it would add, and a few of their covers.
import { useTranslation } from "react-i18next";

import { GameCover } from "@/components/GameCover";
import { Card, Tag, Text, XStack } from "@/components/ui";
import type { CollectionImport } from "@/hooks/imports/useImports";

const COVER_COUNT = 4;
const COVER_WIDTH = 52;

export function SummaryCard({ preview }: { preview: CollectionImport }) {
  const { t } = useTranslation();
  const { copyCount, wishCount } = preview;
  const hasOnlyWishes = copyCount === 0 && wishCount > 0;
  const coverUrls = new Set(
    preview.rows.flatMap(({ status, game }) =>
      status === "matched" && game ? game.thumbnailUrl : [],
    ),
  );

  function getCaption(): string {
    if (hasOnlyWishes) return t("imports.preview.toAddToWishlist");
    if (wishCount > 0) return t("imports.preview.toAddWithWishes", { count: wishCount });
    return t(copyCount > 0 ? "imports.preview.toAdd" : "imports.preview.nothingToAdd");
  }

  return (
    <Card gap={2}>
      <XStack alignItems="center" gap={8}>
        <Text variant="secondary" numberOfLines={1} flex={1}>
          {preview.fileName}
        </Text>
        <Tag tone="blue" label={t(`imports.formats.${preview.format}`)} />
      </XStack>
      <Text variant="total" numeric>
        {t("collection.gameCount", { count: hasOnlyWishes ? wishCount : copyCount })}
      </Text>
      <Text color="$textSecondary">{getCaption()}</Text>
      {coverUrls.size > 0 && (
        <XStack gap={8} marginTop={12} padding={10} borderRadius="$control" backgroundColor="$tile">
          {[...coverUrls].slice(0, COVER_COUNT).map((url) => (
            <XStack key={url} flex={1} justifyContent="center">
              <GameCover url={url} width={COVER_WIDTH} height={COVER_WIDTH} align="bottom" />
            </XStack>
          ))}
        </XStack>
      )}
    </Card>
  );
}
