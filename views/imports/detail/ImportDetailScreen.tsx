// One import: its summary and options before it is confirmed, and its result afterwards.
import { useTranslation } from "react-i18next";

import { ImportPreview } from "./ImportPreview";
import { ImportResult } from "./ImportResult";

import { QueryView, Screen, Skeleton, SkeletonRows } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useImport } from "@/hooks/imports/useImports";

const SKELETON = (
  <>
    <Skeleton height={200} borderRadius="$card" />
    <SkeletonRows count={4} />
  </>
);

export function ImportDetailScreen({ route }: ScreenProps<"ImportDetail">) {
  const { t } = useTranslation();
  const { importId, file } = route.params;
  const query = useImport(importId);

  if (query.data?.status === "preview") {
    return (
      <ImportPreview key={importId} preview={query.data} file={file} isStale={query.isFetching} />
    );
  }
  if (query.data) return <ImportResult result={query.data} />;
  return (
    <Screen title={t("imports.title")}>
      <QueryView query={query} skeleton={SKELETON}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
