// Uploads a photo, and derives the thumbnail of an uploaded one.
import { readData, type ApiClient } from "./client";
import { buildMultipartOptions } from "./multipart";

/** Resolves to the photo's root-relative URL. */
export async function uploadPhoto(client: ApiClient, file: Blob): Promise<string> {
  const { url } = await readData(client.POST("/media", buildMultipartOptions({ file })));
  return url;
}

export function getThumbnailUrl(photoUrl: string): string {
  return photoUrl.replace(/\.jpg$/, ".thumbnail.jpg");
}
