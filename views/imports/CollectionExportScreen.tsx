// Exports the collection as a CSV file, through the share sheet.
import { useTranslation } from "react-i18next";

import { FactList } from "./FactList";
import { TransferButton } from "./TransferButton";

import { ShelfIllustration } from "@/components/ShelfIllustration";
import { Card, EmptyState, IconCircle, Notice, Screen, Text } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useIsCollectionLoaded, useOwnedCopies } from "@/hooks/collection/useOwnedCopies";
import { getExportFileName, useExportCollection } from "@/hooks/imports/useExportCollection";

const CONTENTS = [
  { key: "games", icon: "game-controller-outline", tone: "blue" },
  { key: "conditions", icon: "cube-outline", tone: "purple" },
  { key: "values", icon: "pricetag-outline", tone: "orange" },
] as const;

export function CollectionExportScreen({ navigation }: ScreenProps<"CollectionExport">) {
  const { t } = useTranslation();
  const isLoaded = useIsCollectionLoaded();
  const copies = useOwnedCopies();
  const exportCollection = useExportCollection();
  const unsentCount = copies.filter(({ queuedAdd }) => queuedAdd).length;

  if (isLoaded && copies.length === 0) {
    return (
      <Screen title={t("imports.export.title")}>
        <EmptyState
          illustration={<ShelfIllustration />}
          title={t("imports.export.emptyTitle")}
          message={t("imports.export.emptyMessage")}
          action={{
            label: t("imports.export.import"),
            onPress: () => navigation.replace("CollectionImport"),
          }}
        />
      </Screen>
    );
  }

  const footer = (
    <TransferButton
      label={t("imports.export.submit")}
      icon="share-outline"
      isLoading={exportCollection.isPending}
      error={exportCollection.error}
      offlineMessage={t("imports.export.offline")}
      onPress={() => exportCollection.mutate()}
    />
  );

  return (
    <Screen title={t("imports.export.title")} footer={footer}>
      <Card alignItems="center" gap={4} paddingVertical={24}>
        <IconCircle icon="document-text-outline" tone="green" size={72} />
        <Text variant="subtitle" textAlign="center" marginTop={8}>
          {isLoaded
            ? t("collection.gameCount", { count: copies.length - unsentCount })
            : t("imports.export.collection")}
        </Text>
        <Text variant="secondary">{getExportFileName()}</Text>
        <Text color="$textSecondary" textAlign="center" marginTop={8}>
          {t("imports.export.message")}
        </Text>
      </Card>
      {unsentCount > 0 && <Notice message={t("imports.export.unsent", { count: unsentCount })} />}
      <FactList
        title={t("imports.export.contentsTitle")}
        facts={CONTENTS.map(({ key, ...iconProps }) => ({
          ...iconProps,
          title: t(`imports.export.contents.${key}.title`),
          hint: t(`imports.export.contents.${key}.hint`),
        }))}
      />
      <Text variant="secondary">{t("imports.export.noPhotos")}</Text>
    </Screen>
  );
}
