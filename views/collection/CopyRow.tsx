// A copy in a list, and the tags that describe its state.
import { useTranslation } from "react-i18next";

import { getChangeRatio } from "./copyValues";

import { ConditionTag } from "@/components/ConditionTag";
import { DuplicateTag } from "@/components/DuplicateTag";
import { GameRow } from "@/components/GameRow";
import { Tag } from "@/components/ui";
import { ValueLabel } from "@/components/ValueLabel";
import type { OwnedCopy } from "@/sync/types";
import { joinDetails } from "@/utils/text";

export interface CopyItemProps {
  copy: OwnedCopy;
  /** How many copies share this one's game and region. */
  duplicateCount?: number;
  onPress: () => void;
  onLongPress?: () => void;
}

/** The most urgent of: refused by the server, waiting in the queue, for sale. */
export function StatusTag({ copy }: { copy: OwnedCopy }) {
  const { t } = useTranslation();
  if (copy.queuedAdd?.failure) return <Tag label={t("collection.tags.failed")} tone="red" />;
  if (copy.queuedAdd) return <Tag label={t("collection.tags.pending")} icon="time-outline" />;
  return copy.listed ? <Tag label={t("collection.tags.listed")} tone="blue" /> : null;
}

export function CopyRow({ copy, duplicateCount, ...pressProps }: CopyItemProps) {
  return (
    <GameRow
      game={copy.game}
      subtitle={joinDetails(copy.game.console, copy.region, copy.edition)}
      tags={
        <>
          <ConditionTag {...copy} />
          <DuplicateTag count={duplicateCount} />
          <StatusTag copy={copy} />
        </>
      }
      trailing={<ValueLabel cents={copy.value} changeRatio={getChangeRatio(copy)} />}
      {...pressProps}
    />
  );
}
