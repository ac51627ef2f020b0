// The camera permission: asked for on first use, and read again on return from the settings.
import { useQuery } from "@tanstack/react-query";

import { useDevice } from "@/device/context";
import type { CameraPermission } from "@/device/types";

interface CameraPermissionState {
  /** Undefined until the device has answered. */
  permission: CameraPermission | undefined;
  requestPermission: () => Promise<void>;
}

export function useCameraPermission(isEnabled: boolean): CameraPermissionState {
  const { camera } = useDevice();
  const { data, isError, refetch } = useQuery({
    queryKey: ["cameraPermission"],
    async queryFn() {
      const permission = await camera.getPermission();
      return permission === "undetermined" ? camera.requestPermission() : permission;
    },
    enabled: isEnabled,
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission() {
    await camera.requestPermission();
    await refetch();
  }

  return { permission: isError ? "blocked" : data, requestPermission };
}
