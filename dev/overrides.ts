// Settings that a browser test defines before the app loads.
export interface DevOverrides {
  apiUrl?: string;
  /** Hides the controls that exist only in development, for screenshots. */
  hidesDevControls?: boolean;
}

declare global {
  var vitrineDevOverrides: DevOverrides | undefined;
}

export const devOverrides: DevOverrides = globalThis.vitrineDevOverrides ?? {};
