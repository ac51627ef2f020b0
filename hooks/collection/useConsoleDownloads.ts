// The consoles that can be downloaded for offline use, and those that are on the device.
import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useOfflineData } from "./useOfflineData";

import { api } from "@/stores/api";
import { showErrorToast } from "@/stores/toast";

export function useDownloadableConsoles() {
  return api.useQuery("get", "/consoles/downloads");
}

export function useConsoleDownloads() {
  const { catalog } = useOfflineData();
  const { downloads, receivedCounts } = useStore(catalog.store);
  const { mutate } = useMutation({ mutationFn: catalog.downloadConsole, onError: showErrorToast });
  return {
    downloads,
    receivedCounts,
    downloadConsole: mutate,
    removeConsole: catalog.removeConsole,
  };
}
