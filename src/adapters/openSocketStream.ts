import type { TlsOptions } from "adapters/DeviceAdapters";
import type { ErrorDetails } from "helpers/AppError";
import { TransportError, type TransportErrorCode } from "helpers/TransportError";
import { type ByteStream, createByteStream } from "helpers/byteStream";
import type { ByteString } from "helpers/bytes";

/** The first pattern that matches a platform's error description gives the error its code. */
export type ErrorPatterns = readonly (readonly [TransportErrorCode, RegExp])[];

/** What a platform's socket reports. Events after the first error or close are ignored. */
export interface SocketEvents {
  onTcpConnect: () => void;
  onTlsConnect: () => void;
  onData: (bytes: ByteString) => void;
  onError: (description: string) => void;
  onClose: () => void;
}

export interface SocketRequest {
  tls: TlsOptions | undefined;
  signal: AbortSignal;
  errorDetails: ErrorDetails;
  errorPatterns: ErrorPatterns;
  /** Starts connecting. It must not report an event before it returns, except `onTcpConnect`. */
  createSocket: (events: SocketEvents) => Pick<ByteStream, "write" | "close">;
}

/** Under TLS 1.3 a server checks the client certificate in "awaitingData", after the handshake. */
type Phase = "connecting" | "handshaking" | "awaitingData" | "open";

const selectErrorCode = (
  phase: Phase,
  matchedCode: TransportErrorCode | undefined,
  tls: TlsOptions | undefined,
): TransportErrorCode => {
  const isClientRefused =
    matchedCode === "clientCertificateRequired" ||
    // The reset that follows the server's alert can fail a write before the alert is read.
    (phase === "awaitingData" && matchedCode === "connectionClosed");
  if (isClientRefused) {
    return tls?.clientIdentity ? "clientCertificateRejected" : "clientCertificateRequired";
  }
  if (phase === "connecting") {
    return matchedCode ?? "hostUnreachable";
  }
  if (phase === "handshaking") {
    return matchedCode && matchedCode !== "connectionClosed" ? matchedCode : "tlsHandshakeFailed";
  }
  return "connectionClosed";
};

/**
 * Turns a platform's socket into a `ByteStream`, and its failures into `TransportError`s. It
 * resolves only after the TLS handshake when `tls` is given, so no byte is written before that.
 */
export const openSocketStream = (request: SocketRequest): Promise<ByteStream> =>
  new Promise((resolve, reject) => {
    const { tls, signal, errorDetails, errorPatterns, createSocket } = request;
    let phase: Phase = "connecting";
    let socket: Pick<ByteStream, "write" | "close"> | undefined;

    const { stream, emitData, emitClose } = createByteStream({
      write: (bytes) => socket?.write(bytes),
      close: () => socket?.close(),
    });

    const createError = (code: TransportErrorCode, reason: string): TransportError =>
      new TransportError(code, reason, { ...errorDetails, reason });

    const classifyError = (description: string): TransportError => {
      const matchedCode = errorPatterns.find(([, pattern]) => pattern.test(description))?.[0];
      return createError(selectErrorCode(phase, matchedCode, tls), description);
    };

    const endSocket = (error?: Error): void => {
      signal.removeEventListener("abort", abortSocket);
      reject(error ?? classifyError("peer closed the connection"));
      emitClose(error);
    };

    // A plaintext Redis server never answers a ClientHello, so the caller's timeout ends the wait.
    const abortSocket = (): void =>
      endSocket(
        phase === "handshaking"
          ? createError("tlsNotSupported", "signal aborted before the TLS handshake completed")
          : createError("aborted", "signal aborted before the socket connected"),
      );

    const resolveStream = (nextPhase: Phase): void => {
      phase = nextPhase;
      signal.removeEventListener("abort", abortSocket);
      resolve(stream);
    };

    if (signal.aborted) {
      abortSocket();
      return;
    }
    signal.addEventListener("abort", abortSocket);
    try {
      socket = createSocket({
        onTcpConnect: () => {
          if (!tls) {
            resolveStream("open");
          } else if (phase === "connecting") {
            phase = "handshaking";
          }
        },
        onTlsConnect: () => resolveStream("awaitingData"),
        onData: (bytes) => {
          phase = "open";
          emitData(bytes);
        },
        onError: (description) => endSocket(classifyError(description)),
        onClose: () => endSocket(),
      });
    } catch (error) {
      endSocket(classifyError(String(error)));
    }
  });
