// The live camera with its guide and controls. Unmounting it releases the camera and the torch.
import { StatusBar } from "expo-status-bar";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CameraButton, ShutterButton } from "./CameraButtons";
import { FramingGuide } from "./FramingGuide";

import { SegmentedControl, XStack, YStack } from "@/components/ui";
import { useDevice } from "@/device/context";
import type { CameraHandle } from "@/device/types";
import type { ScanInput, ScanMode } from "@/hooks/scans/useScan";
import { useIsOnline } from "@/stores/connection";
import { showToast } from "@/stores/toast";
import { CARD_GAP } from "@/tamagui.config";
import { createBarcodeFilter } from "@/utils/barcodeFilter";
import { normalizeBarcode } from "@/utils/barcodes";

const MODES = ["photo", "barcode"] as const;

interface ViewfinderProps {
  mode: ScanMode;
  /** The scan whose result panel is open. */
  shownInput: ScanInput | undefined;
  isRecognizing: boolean;
  /** The frame fits in the space that the open result panel leaves. */
  panelHeight: number;
  /** Ignores the barcodes in view, as while the user types one. */
  isPaused: boolean;
  isBatchMode: boolean;
  batchBar: ReactNode;
  onChangeMode: (mode: ScanMode) => void;
  onToggleBatchMode: () => void;
  onInput: (input: ScanInput) => void;
  onDismiss: () => void;
  onCameraError: () => void;
  onTypeBarcode: () => void;
  onPickPhoto: () => void;
  onSearch: () => void;
}

export function Viewfinder({ mode, shownInput, isPaused, onInput, ...props }: ViewfinderProps) {
  const { t } = useTranslation();
  const { Preview } = useDevice().camera;
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const camera = useRef<CameraHandle>(null);
  const [isNewlyShown] = useState(createBarcodeFilter);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  // Decoding goes on under a result, so that the next box replaces it without a tap.
  function handleBarcode(text: string) {
    const barcode = normalizeBarcode(text);
    if (!barcode || !isNewlyShown(barcode, Date.now())) return;
    const isAlreadyShown = shownInput?.kind === "barcode" && shownInput.barcode === barcode;
    if (!isAlreadyShown && !isPaused) onInput({ kind: "barcode", barcode });
  }

  async function capturePhoto() {
    setIsCapturing(true);
    const photo = await camera.current?.takePhoto().catch(() => undefined);
    setIsCapturing(false);
    if (photo) onInput({ kind: "photo", photo });
    else showToast(t("scans.camera.captureFailed"), { tone: "error" });
  }

  return (
    <YStack
      flex={1}
      paddingTop={insets.top + 12}
      paddingBottom={CARD_GAP + (shownInput ? props.panelHeight : 0)}
      gap="$card"
    >
      <StatusBar style="light" />
      <Preview
        ref={camera}
        isTorchOn={isTorchOn}
        onBarcodeScanned={mode === "barcode" ? handleBarcode : undefined}
        onError={props.onCameraError}
        style={StyleSheet.absoluteFill}
      />
      <XStack zIndex={1} alignItems="center" justifyContent="space-between" paddingHorizontal={12}>
        {shownInput ? (
          <CameraButton icon="close" label={t("scans.result.close")} onPress={props.onDismiss} />
        ) : (
          <CameraButton icon="search" label={t("scans.searchManually")} onPress={props.onSearch} />
        )}
        <YStack flex={1} maxWidth={230} marginHorizontal={8}>
          <SegmentedControl
            label={t("scans.camera.mode")}
            options={MODES.map((value) => ({ value, label: t(`scans.camera.modes.${value}`) }))}
            value={mode}
            onChange={props.onChangeMode}
          />
        </YStack>
        <CameraButton
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          label={t(isTorchOn ? "scans.camera.torchOff" : "scans.camera.torchOn")}
          isActive={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </XStack>

      <FramingGuide
        mode={mode}
        shownInput={shownInput}
        isRecognizing={props.isRecognizing}
        hasHint={!props.isBatchMode}
      />

      {!shownInput && (
        <YStack gap="$card" paddingHorizontal="$gutter">
          {props.batchBar}
          <XStack alignItems="center" justifyContent="space-evenly" minHeight={72}>
            {mode === "photo" ? (
              <>
                <CameraButton
                  hasCaption
                  icon="images-outline"
                  label={t("scans.camera.gallery")}
                  disabled={!isOnline}
                  onPress={props.onPickPhoto}
                />
                <ShutterButton disabled={!isOnline} isBusy={isCapturing} onPress={capturePhoto} />
              </>
            ) : (
              <CameraButton
                hasCaption
                icon="keypad-outline"
                label={t("scans.camera.type")}
                onPress={props.onTypeBarcode}
              />
            )}
            <CameraButton
              hasCaption
              icon={props.isBatchMode ? "layers" : "layers-outline"}
              label={t("scans.camera.batch")}
              role="switch"
              isActive={props.isBatchMode}
              onPress={props.onToggleBatchMode}
            />
          </XStack>
        </YStack>
      )}
    </YStack>
  );
}
