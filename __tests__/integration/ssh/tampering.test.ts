import fc from "fast-check";
import { webcrypto } from "node:crypto";

import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { setUpSshClient } from "__tests__/support/ssh";
import { waitUntil } from "__tests__/support/waitUntil";
import { KEEPALIVE_INTERVAL_MS } from "config/limits";
import { type SshServer, startOpensshServer } from "dev/servers/opensshServer";
import { type SshKeyType, generateSshKey } from "dev/servers/sshKeys";
import { type ByteStream, createByteStream } from "helpers/byteStream";
import { type ByteString, asBytes } from "helpers/bytes";
import { SshError } from "ssh/SshError";
import { MessageType, encodeMessage } from "ssh/messages";
import { SshTransport } from "ssh/transport/SshTransport";
import { PLAINTEXT_CIPHER, addPadding } from "ssh/transport/packet";
import { WireReader, encodeString, encodeText } from "ssh/wire";

const redis = setUpRedisServer();
const { logIn, openRedisClient, stopAfterTest } = setUpSshClient();
const key = generateSshKey();
let server: SshServer;

beforeAll(async () => {
  server = await startOpensshServer({ authorizedKeys: [key] });
});
afterAll(() => server.stop());

const flipByte = (bytes: string, index: number) =>
  asBytes(
    bytes.slice(0, index) +
      String.fromCharCode(bytes.charCodeAt(index) ^ 1) +
      bytes.slice(index + 1),
  );

/** Returns a stream wrapper that passes each chunk from the server through `transform`. */
const transformChunks =
  (transform: (chunk: ByteString) => string) =>
  (stream: ByteStream): ByteStream => ({
    ...stream,
    setListener: (listener) =>
      stream.setListener({
        ...listener,
        onData: (chunk) => listener.onData(asBytes(transform(chunk))),
      }),
  });

/** Returns a stream wrapper that passes each packet before the server's NEWKEYS through `transform`. */
const transformPlaintextPackets = (transform: (packet: ByteString, type: number) => string) => {
  let phase: "identification" | "plaintext" | "encrypted" = "identification";
  let buffer = "";
  const getUnitLength = () => {
    if (phase === "plaintext") {
      return buffer.length < 4 ? 0 : 4 + new WireReader(asBytes(buffer)).readUint32();
    }
    return phase === "identification" ? buffer.indexOf("\n") + 1 : buffer.length;
  };
  return transformChunks((chunk) => {
    let output = "";
    buffer += chunk;
    for (
      let length = getUnitLength();
      length > 0 && length <= buffer.length;
      length = getUnitLength()
    ) {
      const unit = asBytes(buffer.slice(0, length));
      const type = unit.charCodeAt(5);
      buffer = buffer.slice(length);
      output += phase === "plaintext" ? transform(unit, type) : unit;
      if (phase !== "encrypted") {
        phase = phase === "plaintext" && type === MessageType.NEWKEYS ? "encrypted" : "plaintext";
      }
    }
    return output;
  });
};

describe("the key exchange", () => {
  it.each<SshKeyType>(["Ed25519", "ECDSA P-256", "RSA 2048"])(
    "refuses a bad %s host signature before it asks about the key",
    async (keyType) => {
      const keyedServer = stopAfterTest(
        await startOpensshServer({ authorizedKeys: [key], hostKeys: [generateSshKey(keyType)] }),
      );
      const wrapStream = transformPlaintextPackets((packet, type) => {
        const lastPayloadIndex = packet.length - packet.charCodeAt(4) - 1;
        return type === MessageType.KEX_ECDH_REPLY ? flipByte(packet, lastPayloadIndex) : packet;
      });
      const verifyHostKey = () => Promise.reject(new Error("verifyHostKey was called"));
      await expect(logIn(keyedServer, key, { wrapStream, verifyHostKey })).rejects.toMatchObject({
        code: "badHostSignature",
      });
    },
  );

  it("detects that the server's algorithm list was altered", async () => {
    const wrapStream = transformPlaintextPackets((packet) =>
      packet.replace("kex-strict-s", "kex-strict-x"),
    );
    await expect(logIn(server, key, { wrapStream })).rejects.toMatchObject({
      code: "badHostSignature",
    });
  });

  it.each(["KEXINIT", "KEX_ECDH_REPLY", "NEWKEYS"] as const)(
    "refuses a packet inserted before %s",
    async (typeName) => {
      const payload = encodeMessage(MessageType.IGNORE, encodeText(""));
      const insertedPacket = encodeString(
        addPadding(webcrypto, payload, PLAINTEXT_CIPHER.alignment),
      );
      const wrapStream = transformPlaintextPackets((packet, type) =>
        type === MessageType[typeName] ? insertedPacket + packet : packet,
      );
      await expect(logIn(server, key, { wrapStream })).rejects.toMatchObject({
        code: "protocolError",
      });
    },
  );

  it("rejects any truncated or altered recording of a handshake with a typed error", async () => {
    let recording = "SSH-2.0-Recorded\r\n";
    const wrapStream = transformPlaintextPackets((packet) => {
      recording += packet;
      return packet;
    });
    await logIn(server, key, { wrapStream });

    const replayHandshake = (bytes: string) => {
      const source = createByteStream({ write: () => undefined, close: () => undefined });
      source.emitData(asBytes(bytes));
      source.emitClose();
      return new SshTransport(source.stream, {
        crypto: webcrypto,
        verifyHostKey: async () => undefined,
      }).connect();
    };
    const indexArbitrary = fc.noBias(fc.nat(recording.length - 1));
    await fc.assert(
      fc.asyncProperty(indexArbitrary, fc.boolean(), async (index, isTruncated) => {
        const bytes = isTruncated ? recording.slice(0, index) : flipByte(recording, index);
        await expect(replayHandshake(bytes)).rejects.toBeInstanceOf(SshError);
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  it("reports a Redis port as not an SSH server", async () => {
    await expect(logIn({ ...redis.server, user: server.user }, key)).rejects.toMatchObject({
      code: "notSshServer",
    });
  });
});

describe("an established connection", () => {
  /** Opens a tunnel to Redis. Later chunks from the server pass through `link.transform`. */
  const openTunnel = async (sshServer = server) => {
    const link = { transform: (chunk: ByteString): string => chunk, failures: [] as Error[] };
    const connection = await logIn(sshServer, key, {
      wrapStream: transformChunks((chunk) => link.transform(chunk)),
      onFailure: (error) => link.failures.push(error),
    });
    const client = await openRedisClient(connection, redis.server);
    await client.send(["PING"]);
    return { link, client, connection };
  };

  it.each([
    { configLines: ["Ciphers aes256-gcm@openssh.com"] },
    { configLines: ["Ciphers aes256-ctr", "MACs hmac-sha2-256"] },
    { configLines: ["Ciphers aes256-ctr", "MACs hmac-sha2-256-etm@openssh.com"] },
  ])("closes on a corrupted packet with $configLines", async ({ configLines }) => {
    const { link, client } = await openTunnel(
      stopAfterTest(await startOpensshServer({ authorizedKeys: [key], configLines })),
    );
    link.transform = (chunk) => flipByte(chunk, 20);
    await expect(client.send(["PING"])).rejects.toThrow();
    expect(link.failures).toMatchObject([{ code: "corruptedPacket" }]);
  });

  it("closes on a packet longer than 256 KB", async () => {
    const { link, client } = await openTunnel();
    link.transform = (chunk) => `\0\x04\0\x10${chunk.slice(4)}`;
    await expect(client.send(["PING"])).rejects.toThrow();
    expect(link.failures).toMatchObject([{ code: "packetTooLarge" }]);
  });

  it("stays open while the server answers keepalives", async () => {
    installFakeClock();
    const { link, client } = await openTunnel();
    for (let probeCount = 0; probeCount < 2; probeCount += 1) {
      let hasReply = false;
      link.transform = (chunk) => {
        hasReply = true;
        return chunk;
      };
      jest.advanceTimersByTime(2 * KEEPALIVE_INTERVAL_MS);
      await waitUntil(() => hasReply);
      await client.send(["PING"]);
    }
    expect(link.failures).toEqual([]);
  });

  it("fails when a keepalive gets no answer", async () => {
    installFakeClock();
    const { link } = await openTunnel();
    link.transform = () => "";
    await jest.advanceTimersByTimeAsync(3 * KEEPALIVE_INTERVAL_MS);
    expect(link.failures).toMatchObject([{ code: "keepaliveTimeout" }]);
  });
});
