// The Scanner tab: the camera, or why it is unavailable, under the result of the last scan.
import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { BarcodeEntrySheet } from "./BarcodeEntrySheet";
import { BatchBar } from "./BatchBar";
import { CameraUnavailableView } from "./CameraUnavailableView";
import { ResultPanel } from "./ResultPanel";
import { ScanOutcome } from "./ScanOutcome";
import { Viewfinder } from "./Viewfinder";

import { Touchable, YStack } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useDevice } from "@/device/context";
import { useCameraStatus } from "@/hooks/scans/useCameraStatus";
import { useScan, type ScanInput, type ScanMode } from "@/hooks/scans/useScan";
import { useBatchScanner, useScanBatch } from "@/hooks/scans/useScanBatch";
import { showErrorToast } from "@/stores/toast";

export function ScanScreen({ navigation }: ScreenProps<"ScanTab">) {
  const { t } = useTranslation();
  const { photos, playHaptic } = useDevice();
  const isFocused = useIsFocused();
  const camera = useCameraStatus(isFocused);
  const scan = useScan();
  const batchScanner = useBatchScanner();
  const hasBatchEntries = useScanBatch().entries.length > 0;
  const searchedBarcodes = useRef(new Set<string>());
  const [mode, setMode] = useState<ScanMode>("barcode");
  const [isBatchMode, setIsBatchMode] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);
  const input = scan.variables;
  const isCameraAvailable = camera.status === "available";

  function openSearch(barcode?: string) {
    scan.reset();
    navigation.navigate("CatalogSearch", { barcode });
  }

  // Once per barcode: the box is often still in view when the user comes back from the search.
  function searchUnknownBarcode(barcode: string) {
    if (searchedBarcodes.current.has(barcode)) return;
    searchedBarcodes.current.add(barcode);
    openSearch(barcode);
  }

  function scanOnce(newInput: ScanInput) {
    scan.mutate(newInput, {
      onSuccess({ id, candidates }) {
        playHaptic(candidates.length > 0 ? "light" : "error");
        const isUnknownToServer = id !== null && candidates.length === 0;
        if (newInput.kind === "barcode" && isUnknownToServer)
          searchUnknownBarcode(newInput.barcode);
      },
    });
  }

  const handleInput = isBatchMode && isCameraAvailable ? batchScanner.scanIntoBatch : scanOnce;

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
      {isCameraAvailable && isFocused && (
        <Viewfinder
          {...fallbackActions}
          mode={mode}
          shownInput={input}
          isRecognizing={scan.isPending}
          panelHeight={panelHeight}
          isPaused={isTyping}
          isBatchMode={isBatchMode}
          onChangeMode={changeMode}
          onToggleBatchMode={toggleBatchMode}
          onInput={handleInput}
          onDismiss={scan.reset}
          onCameraError={camera.reportFailure}
          batchBar={
            (isBatchMode || hasBatchEntries) && (
              <BatchBar scanner={batchScanner} isBatchMode={isBatchMode} />
            )
          }
        />
      )}
      {camera.status !== undefined && camera.status !== "available" && (
        <CameraUnavailableView {...fallbackActions} reason={camera.status} onRetry={camera.retry} />
      )}
      {input && !isCameraAvailable && (
        <Touchable
          aria-label={t("scans.result.close")}
          position="absolute"
          inset={0}
          backgroundColor="$scrim"
          onPress={scan.reset}
        />
      )}
      {input && (
        <ResultPanel onDismiss={scan.reset} onHeightChange={setPanelHeight}>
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
