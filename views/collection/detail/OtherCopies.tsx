// The owner's other copies of the same game, each with what tells it apart.
import { useTranslation } from "react-i18next";

import { StatusTag } from "../CopyRow";

import { ConditionTag } from "@/components/ConditionTag";
import { Row, RowGroup, SectionHeader, XStack } from "@/components/ui";
import { ValueLabel } from "@/components/ValueLabel";
import { useOwnership } from "@/hooks/collection/useOwnedCopies";
import { useFormat } from "@/locales/useFormat";
import type { OwnedCopy } from "@/sync/types";
import { joinDetails } from "@/utils/text";

const MAX_ROW_COUNT = 10;

interface OtherCopiesProps {
  copy: OwnedCopy;
  onOpen: (copyId: string) => void;
}

export function OtherCopies({ copy, onOpen }: OtherCopiesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const otherCopies = useOwnership(copy.game).copies.filter(({ id }) => id !== copy.id);
  if (otherCopies.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("collection.detail.otherCopies")} />
      <RowGroup>
        {otherCopies.slice(0, MAX_ROW_COUNT).map((other) => (
          <Row
            key={other.id}
            title={joinDetails(
              other.region,
              other.edition,
              other.wearGrade && t(`collection.wearGrades.${other.wearGrade}`),
            )}
            subtitle={`${t("collection.detail.addedOn")} ${formatDate(other.createdAt)}`}
            trailing={<ValueLabel cents={other.value} />}
            onPress={() => onOpen(other.id)}
          >
            <XStack flexWrap="wrap" gap={4} marginTop={4}>
              <ConditionTag {...other} />
              <StatusTag copy={other} />
            </XStack>
          </Row>
        ))}
      </RowGroup>
    </>
  );
}
