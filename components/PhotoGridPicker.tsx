// A three-column grid of photos, with tiles to add one, remove one, or retry a failed upload.
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  ActionMenu,
  Icon,
  IconButton,
  Spinner,
  Text,
  Touchable,
  useAnnouncement,
  XStack,
  YStack,
} from "./ui";

import { resolveApiUrl } from "@/api/address";
import { useDevice } from "@/device/context";
import type { LocalFile } from "@/device/types";
import { showErrorToast, showToast } from "@/stores/toast";

const CELL_LAYOUT = { width: "33.33%", aspectRatio: 1, padding: 4 } as const;
const CENTERED = { alignItems: "center", justifyContent: "center" } as const;
const COVERING = {
  ...CENTERED,
  position: "absolute",
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  backgroundColor: "$scrim",
} as const;

interface GridPhoto {
  /** A media path or a local file's URI. It identifies the photo. */
  uri: string;
  status: "ready" | "uploading" | "failed";
}

interface PhotoGridPickerProps {
  photos: GridPhoto[];
  maxCount: number;
  onAdd: (files: LocalFile[]) => void;
  onRemove: (uri: string) => void;
  onRetry?: (uri: string) => void;
}

export function PhotoGridPicker({
  photos,
  maxCount,
  onAdd,
  onRemove,
  onRetry,
}: PhotoGridPickerProps) {
  const { t } = useTranslation();
  const hasFailure = photos.some((photo) => photo.status === "failed");
  useAnnouncement(hasFailure && t("common.photos.uploadFailed"));
  return (
    <YStack gap={10}>
      <XStack flexWrap="wrap" margin={-4}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.uri}
            photo={photo}
            position={index + 1}
            onRemove={() => onRemove(photo.uri)}
            onRetry={() => onRetry?.(photo.uri)}
          />
        ))}
        {photos.length < maxCount && (
          <AddPhotoTile photoCount={photos.length} maxCount={maxCount} onAdd={onAdd} />
        )}
      </XStack>
      {hasFailure && (
        <Text variant="secondary" role="alert" color="$loss">
          {t("common.photos.uploadFailed")}
        </Text>
      )}
    </YStack>
  );
}

interface PhotoTileProps {
  photo: GridPhoto;
  position: number;
  onRemove: () => void;
  onRetry: () => void;
}

function PhotoTile({ photo, position, onRemove, onRetry }: PhotoTileProps) {
  const { t } = useTranslation();
  return (
    <YStack {...CELL_LAYOUT}>
      <YStack flex={1} overflow="hidden" borderRadius="$control" backgroundColor="$field">
        <Image
          source={resolveApiUrl(photo.uri)}
          accessible
          accessibilityLabel={t("common.photos.photo", { position })}
          style={StyleSheet.absoluteFill}
        />
        {photo.status === "uploading" && (
          <YStack {...COVERING}>
            <Spinner color="white" />
          </YStack>
        )}
        {photo.status === "failed" && (
          <Touchable
            aria-label={t("common.photos.retry", { position })}
            onPress={onRetry}
            {...COVERING}
          >
            <Icon name="refresh" size={28} color="white" />
          </Touchable>
        )}
        <IconButton
          icon="close"
          label={t("common.photos.remove", { position })}
          onPress={onRemove}
          position="absolute"
          top={6}
          right={6}
          width={28}
          height={28}
          hitSlop={8}
        />
      </YStack>
    </YStack>
  );
}

function AddPhotoTile({
  photoCount,
  maxCount,
  onAdd,
}: { photoCount: number } & Pick<PhotoGridPickerProps, "maxCount" | "onAdd">) {
  const { t } = useTranslation();
  const device = useDevice();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function capturePhoto(): Promise<LocalFile[]> {
    if ((await device.camera.requestPermission()) === "granted")
      return device.photos.capturePhoto();
    const action = { label: t("common.openSettings"), onPress: device.openSettings };
    showToast(t("common.photos.cameraDenied"), { tone: "info", action });
    return [];
  }

  function addPhotos(selection: Promise<LocalFile[]>) {
    selection.then(onAdd, showErrorToast);
  }

  return (
    <YStack {...CELL_LAYOUT}>
      <Touchable
        aria-label={t("common.photos.add")}
        onPress={() => setIsMenuOpen(true)}
        flex={1}
        gap={2}
        borderRadius="$control"
        backgroundColor="$field"
        {...CENTERED}
      >
        <Icon name="camera-outline" size={28} />
        <Text variant="secondary" numeric>
          {photoCount} / {maxCount}
        </Text>
      </Touchable>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t("common.photos.add")}
        actions={[
          {
            label: t("common.photos.capture"),
            icon: "camera-outline",
            onPress: () => addPhotos(capturePhoto()),
          },
          {
            label: t("common.photos.pick"),
            icon: "images-outline",
            onPress: () => addPhotos(device.photos.pickPhotos(maxCount - photoCount)),
          },
        ]}
      />
    </YStack>
  );
}
