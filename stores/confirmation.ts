// The question that the confirmation dialog is asking.
import { create } from "zustand";

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  confirmation: Confirmation | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  confirmation: null,
  resolve: null,
}));

/** Resolves to the user's answer. iOS cannot show the dialog while a sheet is open. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().resolve?.(false);
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation, resolve }));
}
