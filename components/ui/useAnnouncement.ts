// Tells screen readers of a message that appears away from their focus.
import { useEffect } from "react";

import { useDevice } from "@/device/context";

/** Speaks each new `message`. On a phone `role="alert"` is silent, and iOS ignores `aria-live`. */
export function useAnnouncement(message: string | false | null | undefined): void {
  const { accessibility } = useDevice();
  useEffect(() => {
    if (message) accessibility.announceMessage(message);
  }, [accessibility, message]);
}
