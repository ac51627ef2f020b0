// Reads, keeps and picks files with expo-file-system and expo-document-picker.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

import type { Files } from "../types";

function getPersistentDirectory(): Directory {
  return new Directory(Paths.document, "pending-files");
}

export const files: Files = {
  async openFile({ uri }) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`File ${uri} does not exist`);
    return file;
  },
  async persistFile({ uri, name }) {
    const directory = getPersistentDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, name);
    if (!destination.exists) await new File(uri).copy(destination);
    return { uri: destination.uri, name };
  },
  locatePersistedFile: ({ name }) => ({ uri: new File(getPersistentDirectory(), name).uri, name }),

  async deleteFile({ name }) {
    const file = new File(getPersistentDirectory(), name);
    if (file.exists) file.delete();
  },
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    return asset ? { uri: asset.uri, name: asset.name, size: asset.size ?? null } : null;
  },
};
