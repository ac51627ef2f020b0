// Uploads a photo, and derives the thumbnail of an uploaded one.
import { readData, type ApiClient } from "./client";
import { buildMultipartOptions } from "./multipart";

/** Resolves to the photo's root-relative URL. */
export async function uploadPhoto(client: ApiClient, file: Blob): Promise<string> {
  const { url } = await readData(client.POST("/media", buildMultipartOptions({ file })));
  return url;
}

/** A file on the device has no thumbnail, so its URI is returned as is. */
export function getThumbnailUrl(photoUrl: string): string {
  return photoUrl.startsWith("file:") ? photoUrl : photoUrl.replace(/\.jpg$/, ".thumbnail.jpg");
}
