// The question that the confirmation dialog is asking.
import { Keyboard } from "react-native";
import { create } from "zustand";

export interface Confirmation {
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
  Keyboard.dismiss();
  useConfirmationStore.getState().resolve?.(false);
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation, resolve }));
}
