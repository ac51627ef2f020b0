// Picks or takes photos, and converts them to JPEG because the server cannot decode HEIC.
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { LocalFile, Photos } from "../types";

import { MAX_PHOTO_SIDE } from "@/constants/limits";

const JPEG_QUALITY = 0.85;

export async function convertToJpeg(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE) {
    const isLandscape = image.width > image.height;
    context.resize(isLandscape ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
    image.release();
    image = await context.renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri: jpeg.uri, name: `${randomUUID()}.jpg` };
}

async function convertAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  // One at a time: a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of assets) files.push(await convertToJpeg(asset.uri));
  return files;
}

export const photos: Photos = {
  async pickPhotos(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return convertAssets(assets?.slice(0, maxCount) ?? []);
  },
  async capturePhoto() {
    const { assets } = await ImagePicker.launchCameraAsync();
    return convertAssets(assets ?? []);
  },
};
