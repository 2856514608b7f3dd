import type { SocketAddress, TlsOptions } from "adapters/DeviceAdapters";
import type { ErrorDetails } from "helpers/AppError";
import type { TransportErrorCode } from "helpers/TransportError";

// One WebSocket carries one socket, as JSON messages. `base64` holds stream data. After
// "startTls", the "carrier" messages hold the TLS records of the stream that the browser owns.

export const SOCKET_PROXY_PATH = "/socket";

export interface SerializedError {
  code: TransportErrorCode;
  message: string;
  details: ErrorDetails;
}

export type OpenRequest =
  | { type: "connect"; address: SocketAddress; tls: TlsOptions | undefined }
  | { type: "startTls"; tls: TlsOptions };

export type BrowserMessage =
  | OpenRequest
  | { type: "abort" }
  | { type: "data"; base64: string }
  | { type: "carrierData"; base64: string }
  | { type: "carrierClose" };

export type ProxyMessage =
  | { type: "open" }
  | { type: "data"; base64: string }
  | { type: "carrierData"; base64: string }
  | { type: "close"; error: SerializedError | undefined };
