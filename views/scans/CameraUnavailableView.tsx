// Explains why the camera is not running, and offers the ways to identify a game without it.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, Row, RowGroup, Screen, SectionHeader } from "@/components/ui";
import { useDevice } from "@/device/context";
import type { CameraProblem } from "@/hooks/scans/useCameraStatus";
import { useScanBatch } from "@/hooks/scans/useScanBatch";
import { useIsOnline } from "@/stores/connection";

interface ExplanationProps {
  reason: CameraProblem;
  onRetry: () => void;
}

interface CameraUnavailableViewProps extends ExplanationProps {
  onTypeBarcode: () => void;
  onPickPhoto: () => void;
  onSearch: () => void;
}

function Explanation({ reason, onRetry }: ExplanationProps) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  if (reason === "failed") {
    return (
      <EmptyState
        tone="plain"
        icon="camera-outline"
        title={t("scans.failure.title")}
        message={t("scans.failure.message")}
        action={{ icon: "refresh", label: t("common.retry"), onPress: onRetry }}
      />
    );
  }
  const settingsAction = { label: t("common.openSettings"), onPress: openSettings };
  const canAskAgain = reason === "denied";
  return (
    <EmptyState
      icon="camera-outline"
      title={t("scans.permission.title")}
      message={t("scans.permission.message")}
      action={
        canAskAgain ? { label: t("scans.permission.allow"), onPress: onRetry } : settingsAction
      }
      secondaryAction={canAskAgain ? settingsAction : undefined}
    />
  );
}

export function CameraUnavailableView({ reason, onRetry, ...props }: CameraUnavailableViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const entryCount = useScanBatch().entries.length;
  return (
    <Screen title={t("common.tabs.ScanTab")} hasLargeTitle>
      <Explanation reason={reason} onRetry={onRetry} />
      <SectionHeader title={t("scans.permission.alternatives")} />
      <RowGroup>
        <Row icon="search" title={t("scans.searchManually")} onPress={props.onSearch} />
        <Row icon="keypad-outline" title={t("scans.entry.title")} onPress={props.onTypeBarcode} />
        {isOnline && (
          <Row
            icon="images-outline"
            title={t("scans.permission.pickPhoto")}
            onPress={props.onPickPhoto}
          />
        )}
        {entryCount > 0 && (
          <Row
            icon="layers-outline"
            title={t("scans.batch.review", { count: entryCount })}
            onPress={() => navigation.navigate("ScanBatch")}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
