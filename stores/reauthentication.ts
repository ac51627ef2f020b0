// Asks the user to prove their identity again when the server requires it for a sensitive action.
import { create } from "zustand";

import { hasErrorCode } from "@/api/errors";

interface ReauthenticationState {
  /** Set while an action waits for the user. */
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useReauthenticationStore = create<ReauthenticationState>(() => ({ resolve: null }));

export function finishReauthentication(isConfirmed: boolean): void {
  useReauthenticationStore.getState().resolve?.(isConfirmed);
  useReauthenticationStore.setState({ resolve: null });
}

/**
 * Runs `request`, and runs it again after the user has confirmed their identity if the server asks
 * for that. If they decline, it rejects with the server's `reauthentication_required` error.
 */
export async function runWithReauthentication<Result>(
  request: () => Promise<Result>,
): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (!hasErrorCode(error, "reauthentication_required")) throw error;
    finishReauthentication(false);
    const isConfirmed = await new Promise<boolean>((resolve) =>
      useReauthenticationStore.setState({ resolve }),
    );
    if (!isConfirmed) throw error;
    return request();
  }
}
