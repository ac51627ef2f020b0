// Picks a collection file and sends it, for a preview or for a description of its columns.
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";

import { storeImport } from "./useImports";

import { readData } from "@/api/client";
import { ApiError } from "@/api/errors";
import { buildMultipartOptions } from "@/api/multipart";
import type { Schemas } from "@/api/types";
import { useDevice } from "@/device/context";
import type { Files, LocalFile } from "@/device/types";
import { transferClient } from "@/stores/api";

export type ReadingHints = Partial<Schemas["ReadingHints"]>;

const MAX_FILE_BYTES = 10 * 1024 * 1024;

// Android's providers label a CSV file with any of these types.
const MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

async function buildUpload(files: Files, file: LocalFile, hints: ReadingHints) {
  return buildMultipartOptions({ file: await files.openFile(file), hints: JSON.stringify(hints) });
}

/** Resolves to null when the user cancels. */
export function usePickImportFile() {
  const { files } = useDevice();
  return useMutation({
    async mutationFn(): Promise<LocalFile | null> {
      const pickedFile = await files.pickDocument(MIME_TYPES);
      if (pickedFile?.size && pickedFile.size > MAX_FILE_BYTES) {
        throw new ApiError("import_too_large", null, `The file has ${pickedFile.size} bytes`);
      }
      return pickedFile && { uri: pickedFile.uri, name: pickedFile.name };
    },
  });
}

export function useCreateImport() {
  const { files } = useDevice();
  return useMutation({
    mutationFn: async ({ file, hints = {} }: { file: LocalFile; hints?: ReadingHints }) =>
      readData(transferClient.POST("/imports", await buildUpload(files, file, hints))),
    onSuccess: storeImport,
  });
}

export function useFileInspection(file: LocalFile, hints: ReadingHints) {
  const { files } = useDevice();
  return useQuery({
    queryKey: ["post", "/imports/inspection", file, hints],
    queryFn: async () =>
      readData(transferClient.POST("/imports/inspection", await buildUpload(files, file, hints))),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
