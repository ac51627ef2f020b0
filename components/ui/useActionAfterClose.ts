// Defers an action until its sheet has closed, when iOS lets it present a dialog or a picker.
import { useRef } from "react";

/** Pass `onClosed` to the sheet. */
export function useActionAfterClose(onClose: () => void) {
  const pendingAction = useRef<(() => void) | null>(null);

  function closeWithAction(action: () => void) {
    pendingAction.current = action;
    onClose();
  }

  function runPendingAction() {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  return { closeWithAction, onClosed: runPendingAction };
}
