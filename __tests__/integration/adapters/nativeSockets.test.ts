import { once } from "node:events";
import net from "node:net";
import TcpSocket from "react-native-tcp-socket";

import { describeSocketAdapter } from "__tests__/support/socketAdapterContract";
import { countEventListeners, openServers, openSockets } from "__tests__/support/tcpSocketsModule";
import { waitUntil } from "__tests__/support/waitUntil";
import { startLoopbackRelay } from "adapters/native/sockets/loopbackRelay";
import { nativeSockets } from "adapters/native/sockets/nativeSockets";
import { createByteStream } from "helpers/byteStream";

jest.mock(
  "react-native",
  () => jest.requireActual("__tests__/support/tcpSocketsModule").reactNativeModule,
);

// Every test must free its native sockets, its listening ports and its event listeners.
afterEach(() => waitUntil(() => openSockets.size + openServers.size + countEventListeners() === 0));

describe("nativeSockets, through the JavaScript of react-native-tcp-socket", () => {
  describeSocketAdapter(nativeSockets);

  it("has a library that refuses to ignore the tls option", () => {
    const options = { host: "127.0.0.1", port: 0, tls: true };

    expect(() => TcpSocket.createConnection(options, jest.fn())).toThrow("use connectTLS");
  });
});

describe("startLoopbackRelay", () => {
  const startRelay = async () => {
    const relayedChunks: string[] = [];
    const carrier = createByteStream({
      write: (bytes) => relayedChunks.push(bytes),
      close: () => undefined,
    });
    const relay = await startLoopbackRelay(carrier.stream);
    const sendText = async (text: string) => {
      const socket = net.connect(relay.address).on("error", () => undefined);
      await once(socket, "connect");
      socket.resume().write(text);
      return socket;
    };
    return { relay, relayedChunks, sendText };
  };

  it("relays only the admitted connection, and closes one that came first", async () => {
    const { relay, relayedChunks, sendText } = await startRelay();
    const otherSocket = await sendText("other app");
    const ownSocket = await sendText("own app");

    relay.admitConnection(ownSocket.localPort!);

    await waitUntil(() => otherSocket.closed && relayedChunks.length > 0);
    expect(relayedChunks).toEqual(["own app"]);
    ownSocket.destroy();
  });

  it("stops listening once it relays a connection", async () => {
    const { relay, relayedChunks, sendText } = await startRelay();
    const ownSocket = await sendText("own app");

    relay.admitConnection(ownSocket.localPort!);
    await waitUntil(() => relayedChunks.length > 0);

    await expect(sendText("late")).rejects.toMatchObject({ code: "ECONNREFUSED" });
    ownSocket.destroy();
  });
});
