import type {ComponentType} from 'react';
import type {ImageStyle, StyleProp, View, ViewStyle} from 'react-native';

type Unsubscribe = () => void;

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Connectivity {
  /** True while the state is unknown, so that the first request is attempted. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Keystore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface LocaleSettings {
  /** BCP 47 tag of the device's first language, such as `es-AR`. */
  languageTag: string;
  /** ISO 3166 code of the device's region. */
  countryCode: string;
  /** IANA name. */
  timezone: string;
  uses24HourClock: boolean;
}

export interface Locale {
  getSettings(): LocaleSettings;
}

export interface Links {
  /** Opens `url` in the system browser. Rejects when the system cannot. */
  openUrl(url: string): Promise<void>;
  /**
   * Sends a request without credentials to `url`. Resolves to false only when
   * the connection fails; any HTTP response, or an abort, resolves to true.
   */
  canConnect(url: string, signal: AbortSignal): Promise<boolean>;
  openAppSettings(): Promise<void>;
}

/** WebAuthn options or credential in its JSON encoding. */
export type WebAuthnJson = Record<string, unknown>;

/** Both ceremonies resolve to null when the user cancels. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getAssertion(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}

export interface PickedFile {
  name: string;
  /** Null when the system does not report it. */
  byteCount: number | null;
  /** Returns a multipart body with the file in the field `file`. */
  toFormData(): FormData;
}

/** Each picker resolves to null when the user cancels. */
export interface Pickers {
  pickImage(): Promise<PickedFile | null>;
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface CardCapture {
  /**
   * Resolves to the URI of a PNG of exactly `size` pixels. `view` is laid out
   * at `size` divided by the pixel ratio, so the capture needs no resampling.
   */
  capturePng(
    view: View,
    size: {width: number; height: number},
  ): Promise<string>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Each method also resolves when the user dismisses the share sheet. */
export interface Sharing {
  shareStory(story: {imageUri: string; linkUrl: string}): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export interface PhotoLibrary {
  /** Requests add-only permission if needed. */
  saveImage(imageUri: string): Promise<'saved' | 'permissionDenied'>;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** Link path that a press opens, such as `/u/<id>`. */
  path: string;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotifications {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** `channelName` labels the channel in Android's notification settings. */
  display(notification: LocalNotification, channelName: string): Promise<void>;
  /** Path of the notification whose press launched the app, if one did. */
  getInitialPath(): Promise<string | null>;
  onPress(listener: (path: string) => void): Unsubscribe;
}

export interface BlurViewProps {
  style?: StyleProp<ViewStyle>;
  /** Blur radius in points. */
  amount: number;
}

export interface RemoteImageProps {
  uri: string;
  style?: StyleProp<ImageStyle>;
  onLoad?: () => void;
  onError?: () => void;
}

/** Mounted while the user picks: inline on iOS, a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
  /** Called when the picker closes itself, after a selection or a cancel. */
  onClose: () => void;
}

/** Everything that needs a phone's native code. An entry point hands one in. */
export interface Device {
  storage: Storage;
  connectivity: Connectivity;
  keystore: Keystore;
  locale: Locale;
  links: Links;
  passkeys: Passkeys;
  pickers: Pickers;
  cardCapture: CardCapture;
  sharing: Sharing;
  photoLibrary: PhotoLibrary;
  notifications: LocalNotifications;
  hideSplashScreen(): Promise<void>;
  BlurView: ComponentType<BlurViewProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
