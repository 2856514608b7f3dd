import net from "node:net";

import type { SocketAdapter } from "adapters/DeviceAdapters";
import { TransportError } from "helpers/TransportError";
import { type ByteStream, createByteStream } from "helpers/byteStream";
import { asBytes } from "helpers/bytes";

export const wrapNodeSocket = (socket: net.Socket): ByteStream => {
  const { stream, emitData, emitClose } = createByteStream({
    write: (bytes) => socket.write(bytes, "latin1"),
    close: () => socket.destroy(),
  });
  socket.setNoDelay(true);
  socket.on("data", (data: Buffer) => emitData(asBytes(data.toString("latin1"))));
  socket.on("error", (error) => emitClose(new TransportError("connectionClosed", error.message)));
  socket.on("close", () => emitClose());
  return stream;
};

/** The socket adapter for tests, benchmarks and the preview's proxy. */
export const nodeSockets: SocketAdapter = {
  connect: (address, tls, signal) =>
    new Promise((resolve, reject) => {
      if (tls) {
        throw new TransportError("tlsNotSupported", "nodeSockets has no TLS");
      }
      const socket = net.connect(address, () => {
        signal.removeEventListener("abort", abortConnect);
        resolve(wrapNodeSocket(socket));
      });
      const abortConnect = (): void => void socket.destroy(new Error("connect aborted"));
      signal.addEventListener("abort", abortConnect);
      socket.once("error", (error) =>
        reject(new TransportError("connectionRefused", error.message, { ...address })),
      );
    }),
  startTls: () => Promise.reject(new TransportError("tlsNotSupported", "nodeSockets has no TLS")),
};
