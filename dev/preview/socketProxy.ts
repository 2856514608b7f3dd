import type http from "node:http";
import { type WebSocket, WebSocketServer } from "ws";

import { nodeSockets } from "dev/adapters/nodeSockets";
import {
  type BrowserMessage,
  type ProxyMessage,
  SOCKET_PROXY_PATH,
  type SerializedError,
} from "dev/preview/socketProtocol";
import { toError } from "helpers/AppError";
import { TransportError } from "helpers/TransportError";
import { type ByteStream, createByteStream } from "helpers/byteStream";
import { decodeBase64, encodeBase64 } from "helpers/bytes";

const serializeError = (error: Error): SerializedError =>
  error instanceof TransportError
    ? { code: error.code, message: error.message, details: error.details }
    : { code: "connectionClosed", message: error.message, details: {} };

const serveWebSocket = (webSocket: WebSocket): void => {
  const abortController = new AbortController();
  let stream: ByteStream | undefined;

  const sendMessage = (message: ProxyMessage): void => webSocket.send(JSON.stringify(message));

  const closeWebSocket = (error?: Error): void => {
    sendMessage({ type: "close", error: error && serializeError(error) });
    webSocket.close();
  };

  const carrier = createByteStream({
    write: (bytes) => sendMessage({ type: "carrierData", base64: encodeBase64(bytes) }),
    close: () => undefined,
  });

  const relayStream = (openedStream: ByteStream): void => {
    stream = openedStream;
    sendMessage({ type: "open" });
    stream.setListener({
      onData: (bytes) => sendMessage({ type: "data", base64: encodeBase64(bytes) }),
      onClose: closeWebSocket,
    });
  };

  const handleMessage = async (json: string): Promise<void> => {
    const message = JSON.parse(json) as BrowserMessage;
    const { signal } = abortController;
    switch (message.type) {
      case "connect":
        relayStream(await nodeSockets.connect(message.address, message.tls, signal));
        break;
      case "startTls":
        relayStream(await nodeSockets.startTls(carrier.stream, message.tls, signal));
        break;
      case "abort":
        abortController.abort();
        break;
      case "data":
        stream?.write(decodeBase64(message.base64));
        break;
      case "carrierData":
        carrier.emitData(decodeBase64(message.base64));
        break;
      case "carrierClose":
        carrier.emitClose();
        break;
    }
  };

  webSocket.on("message", (data: Buffer) => {
    handleMessage(data.toString()).catch((error: unknown) => closeWebSocket(toError(error)));
  });
  webSocket.on("error", () => webSocket.terminate());
  webSocket.on("close", () => {
    abortController.abort();
    stream?.close();
  });
};

/**
 * Serves TCP and TLS sockets to `browserSockets` on `httpServer`. It refuses every origin except
 * `allowedOrigin`, because any page in the developer's browser can reach a loopback port.
 */
export const attachSocketProxy = (httpServer: http.Server, allowedOrigin: string): void => {
  const webSocketServer = new WebSocketServer({ noServer: true });
  httpServer.on("upgrade", (request, socket, head) => {
    if (request.url !== SOCKET_PROXY_PATH) {
      return;
    }
    if (request.headers.origin === allowedOrigin) {
      webSocketServer.handleUpgrade(request, socket, head, serveWebSocket);
    } else {
      socket.on("error", () => socket.destroy());
      socket.end("HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n");
    }
  });
};
