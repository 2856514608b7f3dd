import type { ComponentType, ReactElement } from "react";

import type { ByteStream } from "helpers/byteStream";
import type { WebCrypto } from "helpers/webCrypto";

export interface TlsOptions {
  /** The name sent as SNI and, when `verifyCertificate` is set, matched against the certificate. */
  serverName: string;
  verifyCertificate: boolean;
  /** PEM certificates that replace the system's trusted authorities. */
  caBundle?: string | undefined;
  /** A PEM certificate chain and its unencrypted PEM private key. */
  clientIdentity?: { certificate: string; privateKey: string } | undefined;
}

export interface SocketAddress {
  host: string;
  port: number;
}

/** Both methods reject with a `TransportError`, and free their sockets when `signal` aborts. */
export interface SocketAdapter {
  /** Opens a TCP socket and, when `tls` is given, completes the TLS handshake on it. */
  connect: (
    address: SocketAddress,
    tls: TlsOptions | undefined,
    signal: AbortSignal,
  ) => Promise<ByteStream>;
  /** Runs TLS inside `stream`, and takes ownership of it. */
  startTls: (stream: ByteStream, tls: TlsOptions, signal: AbortSignal) => Promise<ByteStream>;
}

/** A persistent map of strings. Every method rejects when the store is unavailable. */
export interface KeyValueStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
}

export interface NetworkAdapter {
  /** Resolves true only when the device is known to have no network. */
  isOffline: () => Promise<boolean>;
}

export interface AppStateAdapter {
  /** Calls `listener` on each move to or from the background. Returns the unsubscribe function. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}

export interface ClipboardAdapter {
  readText: () => Promise<string>;
  writeText: (text: string) => void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileSharingAdapter {
  /** Offers `file` in the share sheet, and removes it from the device afterwards. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Removes any file that an interrupted `shareFile` left behind. */
  removeSharedFiles: () => Promise<void>;
}

export interface ContextMenuAction {
  title: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface ContextMenuProps {
  actions: readonly ContextMenuAction[];
  colorScheme: "dark" | "light";
  /** Renders the element that opens the menu. It must pass on `onLongPress`. */
  renderTrigger: (onLongPress: () => void) => ReactElement;
}

/** Everything that only a device provides. Each entry point passes its own to `<App>`. */
export interface DeviceAdapters {
  sockets: SocketAdapter;
  crypto: WebCrypto;
  /** Hardware-backed. The only store that may hold a secret. Values are never empty. */
  secrets: KeyValueStore;
  storage: KeyValueStore;
  network: NetworkAdapter;
  appState: AppStateAdapter;
  clipboard: ClipboardAdapter;
  fileSharing: FileSharingAdapter;
  ContextMenu: ComponentType<ContextMenuProps>;
  hideSplashScreen: () => Promise<void>;
}
