// Whether the camera can run. Its permission is asked for on first use, and read again on return
// from the settings.
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useDevice } from "@/device/context";

/** `denied` can be asked for again; `blocked` needs the settings; `failed` did not start. */
export type CameraProblem = "denied" | "blocked" | "failed";

interface CameraStatus {
  /** Undefined until the device has answered. */
  status: "available" | CameraProblem | undefined;
  reportFailure: () => void;
  retry: () => Promise<void>;
}

const STATUS_BY_PERMISSION = {
  granted: "available",
  undetermined: "denied",
  denied: "denied",
  blocked: "blocked",
} as const;

export function useCameraStatus(isEnabled: boolean): CameraStatus {
  const { camera } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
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

  async function retry() {
    setHasFailed(false);
    if (data !== "granted") await camera.requestPermission();
    await refetch();
  }

  return {
    status: hasFailed || isError ? "failed" : data && STATUS_BY_PERMISSION[data],
    reportFailure: () => setHasFailed(true),
    retry,
  };
}
