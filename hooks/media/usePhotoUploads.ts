// The photos of a form. Each one is uploaded as soon as it is added, and can be retried.
import { useState } from "react";

import { uploadPhoto } from "@/api/media";
import { useDevice } from "@/device/context";
import type { LocalFile } from "@/device/types";
import { transferClient } from "@/stores/api";

interface PhotoUpload {
  uri: string;
  status: "ready" | "uploading" | "failed";
  file?: LocalFile;
  url?: string;
}

export function usePhotoUploads(initialUrls: string[] = []) {
  const { files } = useDevice();
  const [photos, setPhotos] = useState<PhotoUpload[]>(() =>
    initialUrls.map((url) => ({ uri: url, url, status: "ready" })),
  );

  function updatePhoto(uri: string, changes: Partial<PhotoUpload>) {
    setPhotos((current) =>
      current.map((photo) => (photo.uri === uri ? { ...photo, ...changes } : photo)),
    );
  }

  async function uploadFile(file: LocalFile) {
    updatePhoto(file.uri, { status: "uploading" });
    try {
      const url = await uploadPhoto(transferClient, await files.openFile(file));
      updatePhoto(file.uri, { status: "ready", url });
    } catch {
      updatePhoto(file.uri, { status: "failed" });
    }
  }

  function addFiles(newFiles: LocalFile[]) {
    const newPhotos = newFiles.map((file): PhotoUpload => ({
      uri: file.uri,
      file,
      status: "uploading",
    }));
    setPhotos((current) => [...current, ...newPhotos]);
    newFiles.forEach(uploadFile);
  }

  function retryUpload(uri: string) {
    const file = photos.find((photo) => photo.uri === uri)?.file;
    if (file) void uploadFile(file);
  }

  function removePhoto(uri: string) {
    setPhotos((current) => current.filter((photo) => photo.uri !== uri));
  }

  return {
    /** Spread into PhotoGridPicker. */
    pickerProps: { photos, onAdd: addFiles, onRemove: removePhoto, onRetry: retryUpload },
    /** The uploaded photos, in order. */
    urls: photos.flatMap((photo) => photo.url ?? []),
    /** False while an upload is running or has failed: the form should wait. */
    isComplete: photos.every((photo) => photo.status === "ready"),
    isDirty: photos.map((photo) => photo.uri).join() !== initialUrls.join(),
  };
}
