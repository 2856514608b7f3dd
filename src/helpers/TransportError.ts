import { AppError } from "helpers/AppError";

export type TransportErrorCode =
  | "noNetwork"
  | "hostNotFound"
  | "connectionRefused"
  | "hostUnreachable"
  | "connectTimeout"
  | "connectionClosed"
  | "aborted"
  | "certificateExpired"
  | "certificateSelfSigned"
  | "certificateNameMismatch"
  | "certificateUnknownAuthority"
  | "certificateLifetimeTooLong"
  | "clientCertificateRequired"
  | "clientCertificateRejected"
  | "invalidTlsSettings"
  | "tlsNotSupported"
  | "tlsHandshakeFailed";

/** A failure of the network, TCP or TLS. */
export class TransportError extends AppError<TransportErrorCode> {
  readonly domain = "transport";
}
