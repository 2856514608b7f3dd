import type { SocketAdapter } from "adapters/DeviceAdapters";
import { openNestedStream } from "adapters/openNestedStream";
import {
  type BrowserMessage,
  type OpenRequest,
  type ProxyMessage,
  SOCKET_PROXY_PATH,
} from "dev/preview/socketProtocol";
import { TransportError } from "helpers/TransportError";
import { type ByteStream, createByteStream } from "helpers/byteStream";
import { decodeBase64, encodeBase64 } from "helpers/bytes";

/** Opens one socket through the proxy. `carrier` is the stream that "startTls" runs inside. */
const openProxiedStream = (
  webSocket: WebSocket,
  request: OpenRequest,
  signal: AbortSignal,
  carrier?: ByteStream,
): Promise<ByteStream> =>
  new Promise((resolve, reject) => {
    const sendMessage = (message: BrowserMessage): void => webSocket.send(JSON.stringify(message));

    const { stream, emitData, emitClose } = createByteStream({
      write: (bytes) => sendMessage({ type: "data", base64: encodeBase64(bytes) }),
      close: () => webSocket.close(),
    });

    const endStream = (error?: Error): void => {
      signal.removeEventListener("abort", abortRequest);
      reject(error ?? new TransportError("connectionClosed", "socket proxy closed the WebSocket"));
      emitClose(error);
    };

    // Only the proxy knows how far the handshake got, so it selects the error code.
    const abortRequest = (): void =>
      webSocket.readyState === webSocket.OPEN
        ? sendMessage({ type: "abort" })
        : endStream(new TransportError("aborted", "signal aborted before the WebSocket opened"));

    const handleMessage = (message: ProxyMessage): void => {
      switch (message.type) {
        case "open":
          signal.removeEventListener("abort", abortRequest);
          if (signal.aborted) {
            endStream(new TransportError("aborted", "signal aborted while the socket opened"));
          } else {
            resolve(stream);
          }
          break;
        case "data":
          emitData(decodeBase64(message.base64));
          break;
        case "carrierData":
          carrier?.write(decodeBase64(message.base64));
          break;
        case "close": {
          const { error } = message;
          endStream(error && new TransportError(error.code, error.message, error.details));
          break;
        }
      }
    };

    webSocket.onopen = () => {
      sendMessage(request);
      carrier?.setListener({
        onData: (bytes) => sendMessage({ type: "carrierData", base64: encodeBase64(bytes) }),
        onClose: () => sendMessage({ type: "carrierClose" }),
      });
    };
    webSocket.onmessage = (event: MessageEvent<string>) =>
      handleMessage(JSON.parse(event.data) as ProxyMessage);
    webSocket.onerror = () => endStream();
    webSocket.onclose = () => endStream();

    signal.addEventListener("abort", abortRequest);
    if (signal.aborted) {
      abortRequest();
    }
  });

export const createProxiedSockets = (openWebSocket: () => WebSocket): SocketAdapter => ({
  connect: ({ host, port }, tls, signal) =>
    openProxiedStream(openWebSocket(), { type: "connect", address: { host, port }, tls }, signal),
  startTls: (stream, tls, signal) =>
    openNestedStream(stream, (carrier) =>
      openProxiedStream(openWebSocket(), { type: "startTls", tls }, signal, carrier),
    ),
});

/** The preview's socket adapter. It reaches real servers through the page's own HTTP server. */
export const browserSockets = createProxiedSockets(
  () => new WebSocket(`ws://${location.host}${SOCKET_PROXY_PATH}`),
);
