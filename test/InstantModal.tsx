// react-native-modal without its animations, which would outlive the test that starts them.
import { useEffect, useRef, type ReactNode } from "react";
import { Modal } from "react-native";

interface InstantModalProps {
  isVisible: boolean;
  onModalHide?: () => void;
  children: ReactNode;
}

export function InstantModal({ isVisible, onModalHide, children }: InstantModalProps) {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    if (wasVisible.current && !isVisible) onModalHide?.();
    wasVisible.current = isVisible;
  }, [isVisible, onModalHide]);
  return isVisible ? <Modal>{children}</Modal> : null;
}
