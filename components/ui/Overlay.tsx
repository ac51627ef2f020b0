// The dimmed modal under sheets and dialogs.
import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "./useColors";

import { TRANSITION_DURATION_MS } from "@/tamagui.config";

interface OverlayProps {
  isOpen: boolean;
  placement: "bottom" | "center";
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
}

export function Overlay({ isOpen, placement, onClose, onClosed, children }: OverlayProps) {
  const backgroundColor = useColors().scrim;
  const isMotionReduced = useReducedMotion();
  const isSliding = placement === "bottom" && !isMotionReduced;
  // On iOS `onModalHide` precedes the view controller's dismissal, which would also dismiss a
  // picker presented from it. `onDismiss` follows the dismissal, and exists on iOS only.
  const closedHandler = Platform.OS === "ios" ? { onDismiss: onClosed } : { onModalHide: onClosed };
  return (
    <Modal
      isVisible={isOpen}
      style={styles[placement]}
      animationIn={isSliding ? "slideInUp" : "fadeIn"}
      animationOut={isSliding ? "slideOutDown" : "fadeOut"}
      animationInTiming={TRANSITION_DURATION_MS}
      animationOutTiming={TRANSITION_DURATION_MS}
      backdropTransitionInTiming={TRANSITION_DURATION_MS}
      backdropTransitionOutTiming={TRANSITION_DURATION_MS}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { backgroundColor }]}
        />
      }
      onBackButtonPress={onClose}
      {...closedHandler}
      statusBarTranslucent
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  bottom: { margin: 0, justifyContent: "flex-end" },
  center: { margin: 24, alignItems: "center" },
  backdrop: { flex: 1 },
});
