// Explains why the camera is needed, and offers the ways to identify a game without it.
import { useTranslation } from "react-i18next";

import { EmptyState, Row, RowGroup, Screen, SectionHeader } from "@/components/ui";
import { useDevice } from "@/device/context";
import { useIsOnline } from "@/stores/connection";

interface CameraPermissionViewProps {
  /** Given when the system can still show its own dialog. */
  onRequestPermission?: () => void;
  onTypeBarcode: () => void;
  onPickPhoto: () => void;
  onSearch: () => void;
}

export function CameraPermissionView({ onRequestPermission, ...props }: CameraPermissionViewProps) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const isOnline = useIsOnline();
  return (
    <Screen title={t("common.tabs.ScanTab")} hasLargeTitle>
      <EmptyState
        icon="camera-outline"
        title={t("scans.permission.title")}
        message={t("scans.permission.message")}
        action={{ label: t("common.openSettings"), onPress: openSettings }}
        secondaryAction={
          onRequestPermission && {
            label: t("scans.permission.allow"),
            onPress: onRequestPermission,
          }
        }
      />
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
      </RowGroup>
    </Screen>
  );
}
