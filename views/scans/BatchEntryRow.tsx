// One scan of a batch: its game, or what is known of it while it is not identified.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OwnershipTags } from "./OwnershipTags";

import { GameRow } from "@/components/GameRow";
import type { BatchEntry } from "@/stores/scanBatch";
import { formatBarcode } from "@/utils/barcodes";

interface BatchEntryRowProps {
  entry: BatchEntry;
  trailing: ReactNode;
  /** Shown after the ownership tags. */
  children: ReactNode;
}

export function BatchEntryRow({ entry, trailing, children }: BatchEntryRowProps) {
  const { t } = useTranslation();
  const { game, barcode, suggestions } = entry;
  if (game) {
    const tags = (
      <>
        <OwnershipTags release={{ game }} />
        {children}
      </>
    );
    return <GameRow game={game} tags={tags} trailing={trailing} />;
  }
  return (
    <GameRow
      game={{ title: t("scans.batch.unidentified"), thumbnailUrl: null }}
      subtitle={
        barcode
          ? t("scans.batch.unknownBarcode", { barcode: formatBarcode(barcode) })
          : t("scans.batch.uncertainPhoto", { title: suggestions[0]?.title ?? "" })
      }
      tags={children}
      trailing={trailing}
    />
  );
}
