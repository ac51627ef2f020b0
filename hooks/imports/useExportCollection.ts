// Downloads the collection as CSV and opens the share sheet on it.
import { useMutation } from "@tanstack/react-query";

import { readData } from "@/api/client";
import { useDevice } from "@/device/context";
import { useLanguage } from "@/locales/useFormat";
import { transferClient } from "@/stores/api";
import { formatIsoDate } from "@/utils/dates";

export function getExportFileName(): string {
  return `vitrine-${formatIsoDate(new Date())}.csv`;
}

export function useExportCollection() {
  const { sharing } = useDevice();
  const language = useLanguage();
  return useMutation({
    async mutationFn() {
      // Read as bytes: decoding to text would drop the byte order mark that Excel needs.
      const bytes = await readData(
        transferClient.GET("/collection/export", {
          params: { query: { language } },
          parseAs: "arrayBuffer",
        }),
      );
      const content = new Uint8Array(bytes);
      await sharing.shareFile({ name: getExportFileName(), mimeType: "text/csv", content });
    },
  });
}
