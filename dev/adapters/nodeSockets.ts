import net from "node:net";
import { Duplex } from "node:stream";
import nodeTls from "node:tls";

import type { SocketAdapter, TlsOptions } from "adapters/DeviceAdapters";
import { openNestedStream } from "adapters/openNestedStream";
import { type ErrorPatterns, type SocketEvents, openSocketStream } from "adapters/openSocketStream";
import type { ByteStream } from "helpers/byteStream";
import { type ByteString, asBytes } from "helpers/bytes";

const NODE_ERROR_PATTERNS: ErrorPatterns = [
  ["hostNotFound", /ENOTFOUND|EAI_/],
  ["connectionRefused", /ECONNREFUSED/],
  ["connectTimeout", /ETIMEDOUT/],
  ["connectionClosed", /ECONNRESET|EPIPE/],
  ["certificateExpired", /CERT_HAS_EXPIRED|CERT_NOT_YET_VALID/],
  ["certificateSelfSigned", /DEPTH_ZERO_SELF_SIGNED_CERT/],
  ["certificateNameMismatch", /ERR_TLS_CERT_ALTNAME_INVALID/],
  ["certificateUnknownAuthority", /SELF_SIGNED_CERT_IN_CHAIN|UNABLE_TO_(GET_ISSUER|VERIFY_LEAF)/],
  ["clientCertificateRequired", /alert (certificate|bad certificate|unknown ca)/],
  ["tlsNotSupported", /wrong version number|packet length too long/],
  ["invalidTlsSettings", /PEM routines|DECODER routines|asn1 encoding|key values mismatch/],
];

const toByteString = (data: Buffer): ByteString => asBytes(data.toString("latin1"));

const toNodeTlsOptions = (tls: TlsOptions): nodeTls.ConnectionOptions => ({
  // SNI cannot carry an IP address (RFC 6066 section 3).
  servername: net.isIP(tls.serverName) ? undefined : tls.serverName,
  checkServerIdentity: (_host, certificate) =>
    nodeTls.checkServerIdentity(tls.serverName, certificate),
  rejectUnauthorized: tls.verifyCertificate,
  ca: tls.caBundle,
  cert: tls.clientIdentity?.certificate,
  key: tls.clientIdentity?.privateKey,
});

const createSocketSink = (socket: net.Socket): Pick<ByteStream, "write" | "close"> => ({
  write: (bytes) => socket.write(bytes, "latin1"),
  close: () => socket.destroy(),
});

const forwardSocketEvents = (socket: net.Socket, events: SocketEvents): void => {
  socket.setNoDelay(true);
  socket.on("connect", events.onTcpConnect);
  socket.on("secureConnect", events.onTlsConnect);
  socket.on("data", (data: Buffer) => events.onData(toByteString(data)));
  socket.on("error", (error: NodeJS.ErrnoException) =>
    events.onError(`${error.code ?? error.name}: ${error.message}`),
  );
  socket.on("end", events.onClose);
  socket.on("close", events.onClose);
};

const toDuplex = (stream: ByteStream): Duplex => {
  const duplex = new Duplex({
    read: () => undefined,
    write: (data: Buffer, _encoding, onWritten) => {
      stream.write(toByteString(data));
      onWritten();
    },
  });
  stream.setListener({
    onData: (bytes) => duplex.push(bytes, "latin1"),
    onClose: () => duplex.push(null),
  });
  return duplex;
};

/** The socket adapter for tests, benchmarks and the preview's proxy. */
export const nodeSockets: SocketAdapter = {
  connect: ({ host, port }, tls, signal) =>
    openSocketStream({
      tls,
      signal,
      errorDetails: { host, port },
      errorPatterns: NODE_ERROR_PATTERNS,
      createSocket: (events) => {
        const socket = tls
          ? nodeTls.connect({ host, port, ...toNodeTlsOptions(tls) })
          : net.connect({ host, port });
        forwardSocketEvents(socket, events);
        return createSocketSink(socket);
      },
    }),

  startTls: (stream, tls, signal) =>
    openNestedStream(stream, (carrier) =>
      openSocketStream({
        tls,
        signal,
        errorDetails: { host: tls.serverName },
        errorPatterns: NODE_ERROR_PATTERNS,
        createSocket: (events) => {
          const socket = nodeTls.connect({ socket: toDuplex(carrier), ...toNodeTlsOptions(tls) });
          forwardSocketEvents(socket, events);
          events.onTcpConnect();
          return createSocketSink(socket);
        },
      }),
    ),
};
