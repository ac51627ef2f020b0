// The dimmed modal under sheets and dialogs.
import { createContext, useState, type ReactNode } from "react";
import { Keyboard, Platform, Pressable, StyleSheet } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "./useColors";

import { TRANSITION_DURATION_MS } from "@/tamagui.config";

/** Whether the overlay around a component has finished opening. Null outside an overlay. */
export const OverlayShownContext = createContext<boolean | null>(null);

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
  const [isShown, setIsShown] = useState(false);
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
      // Any other value makes the backdrop flash on closing: react-native-modal's issue 268.
      backdropTransitionOutTiming={0}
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
      onAccessibilityEscape={onClose}
      onModalWillShow={Keyboard.dismiss}
      onModalShow={() => setIsShown(true)}
      onModalWillHide={() => setIsShown(false)}
      {...closedHandler}
      statusBarTranslucent
    >
      <OverlayShownContext value={isShown}>{children}</OverlayShownContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bottom: { margin: 0, justifyContent: "flex-end" },
  center: { margin: 24, alignItems: "center" },
  backdrop: { flex: 1 },
});
