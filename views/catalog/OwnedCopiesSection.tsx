// The user's copies of the game on screen.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ConditionTag } from "@/components/ConditionTag";
import { Row, RowGroup, SectionHeader, XStack } from "@/components/ui";
import { ValueLabel } from "@/components/ValueLabel";
import { useFormat } from "@/locales/useFormat";
import type { OwnedCopy } from "@/sync/types";

// The Collection tab lists the rest.
const MAX_COPY_COUNT = 10;

export function OwnedCopiesSection({ copies }: { copies: OwnedCopy[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t("catalog.game.ownedCopies", { count: copies.length })} />
      <RowGroup>
        {copies.slice(0, MAX_COPY_COUNT).map((copy) => (
          <Row
            key={copy.id}
            title={t("catalog.game.addedOn", { date: formatDate(copy.createdAt) })}
            trailing={<ValueLabel cents={copy.value} />}
            onPress={() => navigation.navigate("CopyDetail", { copyId: copy.id })}
          >
            <XStack marginTop={2}>
              <ConditionTag {...copy} />
            </XStack>
          </Row>
        ))}
      </RowGroup>
    </>
  );
}
