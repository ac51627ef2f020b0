// react-native-modal without its animations, which would outlive the test that starts them.
import { useEffect, useRef, type ReactNode } from "react";
import { Modal, Platform } from "react-native";

interface InstantModalProps {
  isVisible: boolean;
  onModalWillShow?: () => void;
  onModalShow?: () => void;
  onModalWillHide?: () => void;
  onModalHide?: () => void;
  onDismiss?: () => void;
  onBackButtonPress?: () => void;
  children: ReactNode;
}

export function InstantModal({ isVisible, children, ...handlers }: InstantModalProps) {
  const wasVisible = useRef(false);
  useEffect(() => {
    if (isVisible === wasVisible.current) return;
    wasVisible.current = isVisible;
    if (isVisible) {
      handlers.onModalWillShow?.();
      handlers.onModalShow?.();
    } else {
      handlers.onModalWillHide?.();
      handlers.onModalHide?.();
      if (Platform.OS === "ios") handlers.onDismiss?.();
    }
  });
  return isVisible ? <Modal onRequestClose={handlers.onBackButtonPress}>{children}</Modal> : null;
}
