import { once } from "node:events";
import net from "node:net";

import { waitUntil } from "__tests__/support/waitUntil";
import type { SocketAdapter, SocketAddress, TlsOptions } from "adapters/DeviceAdapters";
import {
  TLS_SERVER_NAME,
  type TestCertificates,
  generateCertificates,
} from "dev/servers/certificates";
import { LOOPBACK_HOST, findFreePort, listenOnLoopback } from "dev/servers/processes";
import { type TlsRedisServerOptions, startTlsRedisServer } from "dev/servers/tlsRedisServer";
import { type ByteStream, createByteStream } from "helpers/byteStream";
import { asBytes, fromUint8Array } from "helpers/bytes";
import { RedisClient } from "redis/RedisClient";
import { StatusReply } from "redis/reply";

type OpenTls = (
  address: SocketAddress,
  tls: TlsOptions,
  signal?: AbortSignal,
) => Promise<ByteStream>;

const PONG = new StatusReply(asBytes("PONG"));

const createSignal = () => new AbortController().signal;

const waitForCloseError = async (opening: Promise<ByteStream>) => {
  const stream = await opening;
  return new Promise((onClose) => stream.setListener({ onData: () => undefined, onClose }));
};

/** Declares the tests that every `SocketAdapter` must pass against real servers. */
export const describeSocketAdapter = (sockets: SocketAdapter) => {
  const cleanups: (() => unknown)[] = [];
  let certificates: TestCertificates;

  beforeAll(async () => {
    certificates = await generateCertificates();
  });
  afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));
  afterAll(() => certificates.remove());

  const startServer = async (options?: TlsRedisServerOptions) => {
    const server = await startTlsRedisServer(certificates, options);
    cleanups.push(server.stop);
    return { ...server, plaintextAddress: { host: server.host, port: server.plaintextPort } };
  };

  /** Starts a server that never answers. `acceptedSockets` holds its ends of the connections. */
  const startSilentServer = async () => {
    const acceptedSockets: net.Socket[] = [];
    const server = net.createServer((socket) => acceptedSockets.push(socket.resume()));
    cleanups.push(() => server.close());
    return { host: LOOPBACK_HOST, port: await listenOnLoopback(server), acceptedSockets };
  };

  const createClient = (stream: ByteStream) => {
    const client = new RedisClient(stream);
    cleanups.push(() => client.close());
    return client;
  };

  const sendPing = async (opening: Promise<ByteStream>) =>
    createClient(await opening).send(["PING"]);

  const buildTls = (overrides?: Partial<TlsOptions>): TlsOptions => ({
    serverName: TLS_SERVER_NAME,
    verifyCertificate: true,
    caBundle: certificates.authority.certificate,
    ...overrides,
  });

  const connectTcp = (address: SocketAddress) =>
    sockets.connect(address, undefined, createSignal());

  describe("TCP", () => {
    it("carries every byte value of a large payload unchanged", async () => {
      const client = createClient(await connectTcp((await startServer()).plaintextAddress));
      const payload = fromUint8Array(Uint8Array.from({ length: 500_000 }, (_, index) => index));

      expect((await client.send(["ECHO", payload])) === payload).toBe(true);
    });

    it("reports a refused connection with its address", async () => {
      const address = { host: LOOPBACK_HOST, port: await findFreePort() };

      await expect(connectTcp(address)).rejects.toMatchObject({
        code: "connectionRefused",
        details: address,
      });
    });

    it("rejects when the signal has already aborted", async () => {
      const opening = sockets.connect(await startSilentServer(), undefined, AbortSignal.abort());

      await expect(opening).rejects.toMatchObject({ code: "aborted" });
    });

    it("reports that the server closed the connection", async () => {
      const client = createClient(await connectTcp((await startServer()).plaintextAddress));
      await client.send(["QUIT"]);

      await expect(client.send(["PING"])).rejects.toMatchObject({ code: "connectionClosed" });
    });

    it("frees the socket on close, and ignores a later write", async () => {
      const server = await startSilentServer();
      const stream = await connectTcp(server);

      stream.close();
      stream.write(asBytes("late"));

      await waitUntil(() => server.acceptedSockets[0]?.closed);
      expect(server.acceptedSockets[0]?.bytesRead).toBe(0);
    });

    it("fails a plaintext command on a TLS port", async () => {
      await expect(sendPing(connectTcp(await startServer()))).rejects.toMatchObject({
        code: expect.stringMatching(/^(connectionClosed|tlsRequired)$/),
      });
    });
  });

  const openDirectTls: OpenTls = (address, tls, signal = createSignal()) =>
    sockets.connect(address, tls, signal);
  const openNestedTls: OpenTls = async (address, tls, signal = createSignal()) =>
    sockets.startTls(await connectTcp(address), tls, signal);

  describe.each([
    ["TLS", openDirectTls],
    ["TLS inside a stream", openNestedTls],
  ])("%s", (_title, openTls) => {
    it("verifies the certificate against serverName, not the address", async () => {
      const server = await startServer({ certificateName: "nameOnly" });

      await expect(sendPing(openTls(server, buildTls()))).resolves.toEqual(PONG);
    });

    it("refuses a certificate that names the address but not serverName", async () => {
      const opening = openTls(await startServer(), buildTls({ serverName: "other.keyloft.test" }));

      await expect(opening).rejects.toMatchObject({ code: "certificateNameMismatch" });
    });

    it("accepts an IP address as serverName", async () => {
      const opening = openTls(await startServer(), buildTls({ serverName: LOOPBACK_HOST }));

      await expect(sendPing(opening)).resolves.toEqual(PONG);
    });

    it.each([
      ["expired", "certificateExpired"],
      ["selfSigned", "certificateSelfSigned"],
      ["wrongName", "certificateNameMismatch"],
      ["unknownAuthority", "certificateUnknownAuthority"],
    ] as const)("refuses the %s certificate with %s", async (certificateName, code) => {
      const opening = openTls(await startServer({ certificateName }), buildTls());

      await expect(opening).rejects.toMatchObject({ code });
    });

    it("does not trust a private CA without caBundle", async () => {
      const opening = openTls(await startServer(), buildTls({ caBundle: undefined }));

      await expect(opening).rejects.toMatchObject({ code: "certificateUnknownAuthority" });
    });

    it("trusts the last certificate of caBundle", async () => {
      const caBundle = certificates.otherAuthority.certificate + certificates.authority.certificate;

      const opening = openTls(await startServer(), buildTls({ caBundle }));

      await expect(sendPing(opening)).resolves.toEqual(PONG);
    });

    it("accepts any certificate when verifyCertificate is false", async () => {
      const server = await startServer({ certificateName: "selfSigned" });

      const opening = openTls(server, buildTls({ verifyCertificate: false }));

      await expect(sendPing(opening)).resolves.toEqual(PONG);
    });

    it.each(["client", "ecClient"] as const)("authenticates with the %s identity", async (name) => {
      const server = await startServer({ requiresClientCertificate: true });

      const opening = openTls(server, buildTls({ clientIdentity: certificates[name] }));

      await expect(sendPing(opening)).resolves.toEqual(PONG);
    });

    it("reports a missing client certificate", async () => {
      const opening = openTls(await startServer({ requiresClientCertificate: true }), buildTls());

      expect(await waitForCloseError(opening)).toMatchObject({ code: "clientCertificateRequired" });
    });

    it("reports a client certificate that the server does not trust", async () => {
      const server = await startServer({ requiresClientCertificate: true });

      const opening = openTls(server, buildTls({ clientIdentity: certificates.untrustedClient }));

      expect(await waitForCloseError(opening)).toMatchObject({ code: "clientCertificateRejected" });
    });

    it("delivers the last reply, then reports that the server closed the connection", async () => {
      const client = createClient(await openTls(await startServer(), buildTls()));

      await expect(client.send(["QUIT"])).resolves.toEqual(new StatusReply(asBytes("OK")));

      await waitUntil(() => client.isClosed);
    });

    it("reports a server that is killed", async () => {
      const server = await startServer();
      const client = createClient(await openTls(server, buildTls()));
      await client.send(["PING"]);

      await server.stop();

      await expect(client.send(["PING"])).rejects.toMatchObject({ code: "connectionClosed" });
    });

    it("reports a server that answers in plaintext", async () => {
      const server = await startSilentServer();
      const opening = openTls(server, buildTls());
      await waitUntil(() => server.acceptedSockets[0]?.bytesRead);

      server.acceptedSockets[0]?.write("HTTP/1.1 400 Bad Request\r\n\r\n");

      await expect(opening).rejects.toMatchObject({ code: "tlsNotSupported" });
    });

    it("reports an unanswered handshake, and frees the socket, when the signal aborts", async () => {
      const server = await startSilentServer();
      const abortController = new AbortController();
      const opening = openTls(server, buildTls(), abortController.signal);
      await waitUntil(() => server.acceptedSockets[0]?.bytesRead);
      const closing = once(server.acceptedSockets[0]!, "close");

      abortController.abort();

      await expect(opening).rejects.toMatchObject({ code: "tlsNotSupported" });
      await closing;
    });
  });

  describe("connect", () => {
    it("reports a missing client certificate to the first command", async () => {
      const server = await startServer({ requiresClientCertificate: true });

      await expect(sendPing(openDirectTls(server, buildTls()))).rejects.toMatchObject({
        code: "clientCertificateRequired",
      });
    });
  });

  describe("startTls", () => {
    it("rejects with the error of the stream that carries it", async () => {
      const carrierError = new Error("tunnel failed");
      const carrier = createByteStream({
        write: () => carrier.emitClose(carrierError),
        close: () => undefined,
      });

      const opening = sockets.startTls(carrier.stream, buildTls(), createSignal());

      await expect(opening).rejects.toBe(carrierError);
    });

    it("closes the stream that carries it", async () => {
      const server = await startServer();
      const administrator = await server.connectClient();
      const countClients = async () =>
        String(await administrator.send(["CLIENT", "LIST"])).match(/^id=/gm)?.length;
      const client = createClient(await openNestedTls(server, buildTls()));
      await client.send(["PING"]);
      expect(await countClients()).toBe(2);

      client.close();

      await waitUntil(async () => (await countClients()) === 1);
    });
  });
};
