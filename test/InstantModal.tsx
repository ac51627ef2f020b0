// react-native-modal without its animations, which would outlive the test that starts them.
import { useEffect, useRef, type ReactNode } from "react";
import { Modal, Platform } from "react-native";

interface InstantModalProps {
  isVisible: boolean;
  onModalHide?: () => void;
  onDismiss?: () => void;
  children: ReactNode;
}

export function InstantModal({ isVisible, onModalHide, onDismiss, children }: InstantModalProps) {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    if (wasVisible.current && !isVisible) {
      onModalHide?.();
      if (Platform.OS === "ios") onDismiss?.();
    }
    wasVisible.current = isVisible;
  }, [isVisible, onModalHide, onDismiss]);
  return isVisible ? <Modal>{children}</Modal> : null;
}
