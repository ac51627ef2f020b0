// What the app needs from the phone. The entry point hands an implementation to `App`.
import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** A file on the device. Plain data, so it can be kept in the offline queue. */
export interface LocalFile {
  uri: string;
  name: string;
}

/** `blocked` means that only the system settings can grant the permission. */
export type CameraPermission = "granted" | "undetermined" | "denied" | "blocked";

export interface CameraHandle {
  /** Resolves to an upright JPEG of at most MAX_PHOTO_SIDE pixels. */
  takePhoto(): Promise<LocalFile>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn?: boolean;
  /** Called for every frame that shows a barcode. Omit it while framing a photo. */
  onBarcodeScanned?: (barcode: string) => void;
  /** Called when the camera cannot start, as when another app holds it. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /**
   * Holds the camera while mounted: unmount it when its screen loses focus.
   * In the background, both platforms release the camera and the torch by themselves.
   */
  Preview: ComponentType<CameraPreviewProps>;
}

/** Photos are upright JPEGs of at most MAX_PHOTO_SIDE pixels. Cancelling gives an empty array. */
export interface Photos {
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
  /** Opens the system camera. The caller obtains the camera permission first. */
  capturePhoto(): Promise<LocalFile[]>;
}

export interface Files {
  /** Returns the file as a part for `buildMultipartOptions`. */
  openFile(file: LocalFile): Promise<Blob>;
  /** Copies a file out of the cache directory, which the system may purge. */
  persistFile(file: LocalFile): Promise<LocalFile>;
  /** Gives the current URI of a persisted file: iOS moves the app's container at each update. */
  locatePersistedFile(file: LocalFile): LocalFile;
  /** Deletes a file that `persistFile` returned. A missing file is not an error. */
  deleteFile(file: LocalFile): Promise<void>;
  pickDocument(mimeTypes: string[]): Promise<(LocalFile & { size: number | null }) | null>;
}

export interface Sharing {
  shareFile(file: { name: string; mimeType: string; content: Uint8Array }): Promise<void>;
  shareLink(link: { title: string; url: string }): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface OidcRequest {
  authorizationEndpoint: string;
  clientId: string;
  scopes: string[];
  nonce: string;
  /** The provider asks for credentials again when its last sign-in is older than this. */
  maxAgeSeconds?: number;
  /** Set when the provider requires its own redirect URI. */
  redirectUri?: string | null;
}

export interface OidcAuthorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface Browser {
  openUrl(url: string): Promise<void>;
  /** Returns the URL that opens the app at `path`, such as `vitrine://orders/1`. */
  createReturnUrl(path: string): string;
  /** Resolves to the URL that the page redirected to, or null when the user closed it. */
  openSession(url: string, returnUrl: string): Promise<string | null>;
  /** Runs the authorization code flow with PKCE. Resolves to null when the user cancels. */
  authorize(request: OidcRequest): Promise<OidcAuthorization | null>;
}

export interface CalendarProps {
  value: Date;
  maximumDate?: Date;
  /** A BCP 47 tag, such as "fr-FR". */
  locale: string;
  onChange: (date: Date) => void;
}

/** Android shows its own dialog; iOS gives a view that the app places in a sheet. */
export type DatePicker =
  | { kind: "dialog"; open(props: Omit<CalendarProps, "locale">): void }
  | { kind: "inline"; Calendar: ComponentType<CalendarProps> };

export interface Accessibility {
  /** The factor by which the phone's text size setting scales text. */
  getFontScale(): number;
  /** Calls `listener` when the font scale may have changed. Returns the unsubscribe function. */
  watchFontScale(listener: () => void): () => void;
  /** Has the screen reader speak `message`, after what it is already saying. */
  announceMessage(message: string): void;
}

export interface Device {
  tokenStorage: TokenStorage;
  camera: Camera;
  photos: Photos;
  files: Files;
  sharing: Sharing;
  browser: Browser;
  datePicker: DatePicker;
  accessibility: Accessibility;
  playHaptic(kind: "light" | "success" | "error"): void;
  openSettings(): Promise<void>;
  /** Reports the connection state now and at each change. Returns the unsubscribe function. */
  watchConnection(probeUrl: string, listener: (isOnline: boolean) => void): () => void;
}
