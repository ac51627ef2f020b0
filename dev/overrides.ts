// Settings that a browser test defines before the app loads.
interface DevOverrides {
  apiUrl?: string;
  /** Hides the controls that exist only in development, for screenshots. */
  hidesDevControls?: boolean;
  /** Stands for the phone's text size setting. It is read again at each `resize` event. */
  fontScale?: number;
}

declare global {
  var vitrineDevOverrides: DevOverrides | undefined;
}

export const devOverrides: DevOverrides = globalThis.vitrineDevOverrides ?? {};
