import type { AnimationObject } from 'lottie-react-native';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (statement: string, parameters: SqlValue[]) => Promise<unknown[][]>;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
}

export interface CryptoService {
  /** A random UUID from a cryptographic source. */
  generateId: () => string;
  /** The SHA-256 digest of `text`, in lower-case hexadecimal. */
  hashText: (text: string) => Promise<string>;
}

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  contents: string;
}

export interface AnimationPlayerProps {
  /** A bundled Lottie document. It plays once, on mount. */
  source: AnimationObject;
  resizeMode: 'contain' | 'cover';
  style: StyleProp<ViewStyle>;
}

/** The capabilities of the device. An entry point builds them and passes them to `App`. */
export interface Services {
  apiUrl: string;
  openConnection: () => Promise<SqlConnection>;
  secureStore: KeyValueStore;
  settingsStore: KeyValueStore;
  clock: Clock;
  crypto: CryptoService;
  network: NetworkMonitor;
  getTimeZone: () => string;
  playHaptic: (effect: HapticEffect) => void;
  speakText: (text: string) => void;
  copyText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes what `shareFile` has left in the app's cache. */
  deleteSharedFiles: () => void;
  /** Prevents the screen from locking until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Makes Android's Back button call `listener` instead of navigating. */
  interceptBackButton: (listener: () => void) => Unsubscribe;
  AnimationPlayer: ComponentType<AnimationPlayerProps>;
}
