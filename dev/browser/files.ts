// Browser stand-ins for files. A persisted file is a data URL, so it survives a reload.
import type { Files, Sharing } from "@/device/types";
import { files as expoFiles } from "@/device/native/files";
import { sharing as expoSharing } from "@/device/native/sharing";
import { showToast } from "@/stores/toast";

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files: Files = {
  async openFile({ uri, name }) {
    const blob = await fetchBlob(uri);
    return new File([blob], name, { type: blob.type });
  },
  persistFile: async ({ uri, name }) => ({ uri: await encodeDataUrl(await fetchBlob(uri)), name }),
  locatePersistedFile: (file) => file,
  deleteFile: async () => {},
  pickDocument: expoFiles.pickDocument,
};

export const sharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    link.download = name;
    link.click();
  },
  shareLink: async ({ url }) => showToast(`Share sheet: ${url}`, { tone: "info" }),
  copyText: expoSharing.copyText,
};
