import TcpSocket from "react-native-tcp-socket";

import type { SocketAddress } from "adapters/DeviceAdapters";
import { TransportError } from "helpers/TransportError";
import { type ByteStream, createByteStream } from "helpers/byteStream";
import { decodeBase64, encodeBase64 } from "helpers/bytes";

const LOOPBACK_HOST = "127.0.0.1";

export interface LoopbackRelay {
  address: SocketAddress;
  /** Relays the connection that comes from `sourcePort`, and closes the listener and all others. */
  admitConnection: (sourcePort: number) => void;
  /** Closes the listener and every connection that was not admitted. Idempotent. */
  stopListening: () => void;
}

/** Wraps an accepted socket. Closing the stream destroys the socket after its pending writes. */
const wrapAcceptedSocket = (socket: TcpSocket.Socket): ByteStream => {
  let pendingWriteCount = 0;
  let isClosing = false;

  const destroyWhenFlushed = (): void => {
    if (isClosing && pendingWriteCount === 0) {
      socket.destroy();
    }
  };
  const { stream, emitData, emitClose } = createByteStream({
    write: (bytes) => {
      pendingWriteCount += 1;
      socket.write(encodeBase64(bytes), "base64", () => {
        pendingWriteCount -= 1;
        destroyWhenFlushed();
      });
    },
    close: () => {
      isClosing = true;
      destroyWhenFlushed();
    },
  });

  socket.setEncoding("base64");
  socket.on("data", (base64) => emitData(decodeBase64(String(base64))));
  socket.on("error", () => emitClose());
  socket.on("end", () => emitClose());
  socket.on("close", () => emitClose());
  return stream;
};

const pipeStream = (source: ByteStream, destination: ByteStream): void =>
  source.setListener({ onData: destination.write, onClose: destination.close });

/**
 * Exposes `carrier` on a loopback port, because the native TLS stacks run only on real sockets.
 * Any app on the device can reach that port, so no byte is relayed before `admitConnection`.
 */
export const startLoopbackRelay = (carrier: ByteStream): Promise<LoopbackRelay> =>
  new Promise((resolve, reject) => {
    const waitingStreams = new Map<number, ByteStream>();
    let admittedPort: number | undefined;

    const stopListening = (): void => {
      waitingStreams.forEach((stream) => stream.close());
      waitingStreams.clear();
      if (server.listening) {
        server.close();
      }
    };

    // The accepting side and the connecting side report the connection in either order.
    const relayAdmittedStream = (): void => {
      const stream = admittedPort === undefined ? undefined : waitingStreams.get(admittedPort);
      if (admittedPort !== undefined && stream) {
        waitingStreams.delete(admittedPort);
        stopListening();
        pipeStream(carrier, stream);
        pipeStream(stream, carrier);
      }
    };

    const server = TcpSocket.createServer({ noDelay: true }, (socket) => {
      const { remoteAddress, remotePort = 0 } = socket;
      if (!server.listening || remoteAddress !== LOOPBACK_HOST) {
        socket.destroy();
        return;
      }
      waitingStreams.get(remotePort)?.close();
      waitingStreams.set(remotePort, wrapAcceptedSocket(socket));
      relayAdmittedStream();
    });

    server.on("error", (error) =>
      reject(new TransportError("connectionClosed", `loopback listener failed: ${error.message}`)),
    );
    server.listen({ host: LOOPBACK_HOST, port: 0 }, () =>
      resolve({
        address: { host: LOOPBACK_HOST, port: server.address()?.port ?? 0 },
        admitConnection: (sourcePort) => {
          admittedPort = sourcePort;
          relayAdmittedStream();
        },
        stopListening,
      }),
    );
  });
