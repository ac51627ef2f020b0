// The previews that can be resumed and the imports that can still be undone.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAddedLabel } from "./useAddedLabel";

import { IconCircle, Notice, Row, RowGroup, SectionHeader } from "@/components/ui";
import { useRecentImports } from "@/hooks/imports/useImports";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

const STATUS_ICONS = {
  preview: { icon: "hourglass-outline", tone: "orange" },
  confirmed: { icon: "checkmark", tone: "green" },
  undone: { icon: "arrow-undo-outline", tone: "neutral" },
} as const;

export function RecentImports() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const getAddedLabel = useAddedLabel();
  const { data, isError, refetch } = useRecentImports();

  if (!data && isError) {
    const action = { label: t("common.retry"), onPress: () => void refetch() };
    return <Notice tone="neutral" message={t("imports.recent.failed")} action={action} />;
  }
  if (!data?.items.length) return null;
  return (
    <>
      <SectionHeader title={t("imports.recent.title")} />
      <RowGroup>
        {data.items.map((item) => (
          <Row
            key={item.id}
            leading={<IconCircle {...STATUS_ICONS[item.status]} />}
            title={item.fileName}
            subtitle={joinDetails(
              formatDay(item.createdAt),
              item.status === "confirmed"
                ? getAddedLabel(item)
                : t(`imports.recent.${item.status}`),
            )}
            onPress={() => navigation.navigate("ImportDetail", { importId: item.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
