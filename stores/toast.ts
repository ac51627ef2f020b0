// The short message shown over every screen.
import { create } from "zustand";

import { getErrorMessage } from "@/locales/errorMessages";

interface Toast {
  message: string;
  tone: "success" | "error" | "info";
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options?: Partial<Omit<Toast, "message">>): void {
  useToastStore.setState({ toast: { message, tone: "success", ...options } });
}

/** Usable as a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "error" });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
