// The button and the sheet that choose what the stand-in camera sees.
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { devOverrides } from "../overrides";
import { setCameraPermission, showBarcode, useCameraScene } from "./camera";

import { resolveApiUrl } from "@/api/address";
import { ActionMenu, Button, type MenuAction } from "@/components/ui";
import { photos } from "@/device/native/photos";

interface Samples {
  barcodes: { label: string; code: string }[];
  photos: { label: string; url: string }[];
}

async function fetchSamples(): Promise<Samples> {
  return (await fetch(resolveApiUrl("/dev/samples"))).json();
}

async function showFile(): Promise<void> {
  const [file] = await photos.pickPhotos(1);
  if (file) useCameraScene.setState({ photoUri: file.uri });
}

function denyPermission(): void {
  setCameraPermission("blocked");
  location.reload();
}

function listBarcodeActions(samples: Samples | undefined): MenuAction[] {
  return (samples?.barcodes ?? []).map(({ label, code }) => ({
    label,
    icon: "barcode-outline",
    onPress: () => showBarcode(code),
  }));
}

function listPhotoActions(samples: Samples | undefined): MenuAction[] {
  const sampleActions = (samples?.photos ?? []).map(({ label, url }): MenuAction => ({
    label,
    icon: "image-outline",
    onPress: () => useCameraScene.setState({ photoUri: resolveApiUrl(url) }),
  }));
  return [...sampleActions, { label: "Choose a file…", icon: "folder-outline", onPress: showFile }];
}

export function CameraControls() {
  const mode = useCameraScene((scene) => scene.mode);
  const [isOpen, setIsOpen] = useState(false);
  const { data: samples } = useQuery({
    queryKey: ["samples"],
    queryFn: fetchSamples,
    enabled: mode !== null,
  });
  if (mode === null || devOverrides.hidesDevControls) return null;
  return (
    <>
      <Button
        label="Samples"
        icon="flask-outline"
        size="small"
        variant="secondary"
        position="absolute"
        top="15%"
        right={8}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Show the camera…"
        actions={[
          ...(mode === "barcode" ? listBarcodeActions(samples) : listPhotoActions(samples)),
          {
            label: "Deny the camera permission",
            icon: "ban-outline",
            isDestructive: true,
            onPress: denyPermission,
          },
        ]}
      />
    </>
  );
}
