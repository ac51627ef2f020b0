// The Scanner tab: the camera, or why it is unavailable, under the result of the last scan.
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BarcodeEntrySheet } from "./BarcodeEntrySheet";
import { BatchBar } from "./BatchBar";
import { CameraPermissionView } from "./CameraPermissionView";
import { ResultPanel } from "./ResultPanel";
import { ScanOutcome } from "./ScanOutcome";
import { Viewfinder } from "./Viewfinder";

import { Touchable, YStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useDevice } from "@/device/context";
import { useCameraPermission } from "@/hooks/scans/useCameraPermission";
import { useScan, type ScanInput, type ScanMode } from "@/hooks/scans/useScan";
import { useBatchScanner, useScanBatch } from "@/hooks/scans/useScanBatch";
import { showErrorToast } from "@/stores/toast";

export function ScanScreen({ navigation }: ScreenProps<"ScanTab">) {
  const { t } = useTranslation();
  const { photos, playHaptic } = useDevice();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission(isFocused);
  const scan = useScan();
  const batchScanner = useBatchScanner();
  const hasBatchEntries = useScanBatch().entries.length > 0;
  const [mode, setMode] = useState<ScanMode>("barcode");
  const [isBatchMode, setIsBatchMode] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const input = scan.variables;

  function openSearch(barcode?: string) {
    scan.reset();
    navigation.navigate("CatalogSearch", { barcode });
  }

  function scanOnce(newInput: ScanInput) {
    scan.mutate(newInput, {
      onSuccess({ id, candidates }) {
        playHaptic(candidates.length > 0 ? "light" : "error");
        const isUnknownToServer = id !== null && candidates.length === 0;
        if (newInput.kind === "barcode" && isUnknownToServer) openSearch(newInput.barcode);
      },
    });
  }

  const handleInput = isBatchMode ? batchScanner.scanIntoBatch : scanOnce;

  async function pickPhoto() {
    const [photo] = await photos.pickPhotos(1);
    if (photo) await handleInput({ kind: "photo", photo });
  }

  function changeMode(newMode: ScanMode) {
    scan.reset();
    setMode(newMode);
  }

  function toggleBatchMode() {
    batchScanner.clearFeedback();
    setIsBatchMode(!isBatchMode);
  }

  const fallbackActions = {
    onTypeBarcode: () => setIsTyping(true),
    onPickPhoto: () => pickPhoto().catch(showErrorToast),
    onSearch: () => openSearch(),
  };
  return (
    <YStack flex={1} backgroundColor="$black">
      {permission === "granted" && isFocused && (
        <Viewfinder
          {...fallbackActions}
          mode={mode}
          shownInput={input}
          isPaused={isTyping}
          isBatchMode={isBatchMode}
          onChangeMode={changeMode}
          onToggleBatchMode={toggleBatchMode}
          onInput={handleInput}
          onDismiss={scan.reset}
          batchBar={
            (isBatchMode || hasBatchEntries) && (
              <BatchBar scanner={batchScanner} isBatchMode={isBatchMode} />
            )
          }
        />
      )}
      {permission !== undefined && permission !== "granted" && (
        <CameraPermissionView
          {...fallbackActions}
          onRequestPermission={permission === "blocked" ? undefined : requestPermission}
        />
      )}
      {input && permission !== "granted" && (
        <Touchable
          aria-label={t("scans.result.close")}
          position="absolute"
          inset={0}
          backgroundColor="$scrim"
          onPress={scan.reset}
        />
      )}
      {input && (
        <ResultPanel onDismiss={scan.reset}>
          <ScanOutcome
            key={scan.submittedAt}
            input={input}
            result={scan.data}
            error={scan.error}
            onRetry={() => scanOnce(input)}
            onSearch={openSearch}
            onDismiss={scan.reset}
          />
        </ResultPanel>
      )}
      <BarcodeEntrySheet
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        onSubmit={(barcode) => handleInput({ kind: "barcode", barcode })}
      />
    </YStack>
  );
}
