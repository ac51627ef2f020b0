// What a collector must know about a game at a glance, above all that they already own it.
import { useTranslation } from "react-i18next";

import { OwnedElsewhereTag } from "@/components/OwnedElsewhereTag";
import { OwnedTag } from "@/components/OwnedTag";
import { Tag } from "@/components/ui";
import type { Ownership } from "@/sync/ownedCopies";
import type { Game } from "@/sync/types";

export function GameTags({ game, ownership }: { game: Game; ownership: Ownership }) {
  const { t } = useTranslation();
  const { ownedCount, otherRegions } = ownership;
  return (
    <>
      <OwnedTag count={ownedCount} />
      {ownedCount === 0 && <OwnedElsewhereTag regions={otherRegions} />}
      {game.status !== "approved" && <Tag icon="lock-closed" label={t("catalog.tags.private")} />}
      {game.isDownloadOnly && <Tag label={t("catalog.tags.downloadOnly")} />}
    </>
  );
}
