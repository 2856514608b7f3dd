import fc from "fast-check";
import { webcrypto } from "node:crypto";

import { createByteStream } from "helpers/byteStream";
import { type ByteString, asBytes } from "helpers/bytes";
import { SshError } from "ssh/SshError";
import { MAX_BUFFERED_LENGTH, StreamReader } from "ssh/transport/StreamReader";
import { CIPHER_ALGORITHMS, MAC_ALGORITHMS } from "ssh/transport/algorithms";
import { readServerIdentification } from "ssh/transport/identification";
import type { DirectionAlgorithms } from "ssh/transport/negotiation";
import {
  MAX_PACKET_LENGTH,
  PLAINTEXT_CIPHER,
  addPadding,
  incrementCounter,
  removePadding,
} from "ssh/transport/packet";
import { createPacketCipher } from "ssh/transport/sessionKeys";
import { encodeMpint, encodeUint32 } from "ssh/wire";

const [GCM, , CTR] = CIPHER_ALGORITHMS;
const SUITES: [string, DirectionAlgorithms][] = [
  [GCM.name, { cipher: GCM, mac: undefined }],
  ...MAC_ALGORITHMS.map((mac): [string, DirectionAlgorithms] => [mac.name, { cipher: CTR, mac }]),
];
const PROPERTY_OPTIONS = { seed: 4, numRuns: 100 };
const bytesArbitrary = fc
  .uint8Array({ maxLength: 100 })
  .map((array) => asBytes(String.fromCharCode(...array)));

/** Returns a reader of a stream that delivers `chunks` and then ends. */
const createReader = (...chunks: string[]) => {
  const { stream, emitData, emitClose } = createByteStream({
    write: () => undefined,
    close: () => undefined,
  });
  const reader = new StreamReader(stream);
  chunks.forEach((chunk) => emitData(asBytes(chunk)));
  emitClose();
  return reader;
};

describe.each(SUITES)("packets under %s", (_, algorithms) => {
  const material = {
    sharedSecret: asBytes("K"),
    exchangeHash: asBytes("H"),
    sessionId: asBytes("H"),
  };
  const createCipher = () => createPacketCipher(webcrypto, material, "incoming", algorithms);
  const encodePayload = async (payload: ByteString) => {
    const cipher = await createCipher();
    return cipher.encodePacket(addPadding(webcrypto, payload, cipher.alignment), 0);
  };
  const decodePayload = async (...chunks: string[]) =>
    removePadding(await (await createCipher()).readPacket(createReader(...chunks), 0));

  it("decodes a packet that arrives one byte at a time", async () => {
    await fc.assert(
      fc.asyncProperty(bytesArbitrary, async (payload) => {
        expect(await decodePayload(...(await encodePayload(payload)))).toBe(payload);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("rejects a packet with any bit flipped", async () => {
    await fc.assert(
      fc.asyncProperty(bytesArbitrary, fc.nat(), fc.nat(7), async (payload, position, bitIndex) => {
        const packet = Buffer.from(await encodePayload(payload), "latin1");
        packet[position % packet.length] ^= 1 << bitIndex;
        await expect(decodePayload(packet.toString("latin1"))).rejects.toBeInstanceOf(SshError);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("rejects a truncated packet", async () => {
    await fc.assert(
      fc.asyncProperty(bytesArbitrary, fc.nat(), async (payload, position) => {
        const packet = await encodePayload(payload);
        await expect(
          decodePayload(packet.slice(0, position % packet.length)),
        ).rejects.toMatchObject({ code: "connectionLost" });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("rejects a replayed packet", async () => {
    const packet = await encodePayload(asBytes("payload"));
    const reader = createReader(packet, packet);
    const cipher = await createCipher();
    await cipher.readPacket(reader, 0);
    await expect(cipher.readPacket(reader, 1)).rejects.toBeInstanceOf(SshError);
  });

  const getMaxPayloadLength = async () => {
    const { includesLengthField } = (await createCipher()).alignment;
    const overheadLength = 5;
    return MAX_PACKET_LENGTH - overheadLength - (includesLengthField ? 4 : 0);
  };

  it("accepts the largest packet within 256 KB", async () => {
    const payload = asBytes("x".repeat(await getMaxPayloadLength()));
    expect(await decodePayload(await encodePayload(payload))).toHaveLength(payload.length);
  });

  it("rejects a packet past 256 KB from its header alone", async () => {
    const packet = await encodePayload(asBytes("x".repeat((await getMaxPayloadLength()) + 1)));
    await expect(decodePayload(packet.slice(0, 16))).rejects.toMatchObject({
      code: "packetTooLarge",
    });
  });
});

describe("plaintext packets", () => {
  it.each([
    ["padding longer than the packet", "protocolError", `${encodeUint32(12)}\x0c${"x".repeat(11)}`],
    [
      "fewer than four bytes of padding",
      "protocolError",
      `${encodeUint32(12)}\x03${"x".repeat(11)}`,
    ],
    ["a length that is not aligned", "corruptedPacket", encodeUint32(13)],
    ["a length of 4 GB", "packetTooLarge", encodeUint32(0xfffffffc)],
  ])("reports %s as %s", async (_, code, packet) => {
    await expect(
      PLAINTEXT_CIPHER.readPacket(createReader(packet), 0).then(removePadding),
    ).rejects.toMatchObject({ code });
  });
});

describe("readServerIdentification", () => {
  it("skips the lines before the identification", async () => {
    const reader = createReader("Authorised use only\r\n", "SSH-2.0-Test comment\r\n");
    expect(await readServerIdentification(reader)).toBe("SSH-2.0-Test comment");
  });

  it.each([
    ["an SSH 1 server", "SSH-1.5-Old\n"],
    ["an HTTP server", "HTTP/1.1 400 Bad Request\r\n"],
    ["an endless preamble", "x".repeat(20_000)],
  ])("refuses %s", async (_, text) => {
    await expect(readServerIdentification(createReader(text))).rejects.toMatchObject({
      code: "notSshServer",
    });
  });
});

it("stops buffering a stream that nothing reads", async () => {
  const reader = createReader("x".repeat(MAX_BUFFERED_LENGTH), "x");
  await expect(reader.read(1)).rejects.toMatchObject({ code: "protocolError" });
});

it("reads the largest packet when each byte arrives in its own chunk", async () => {
  const { stream, emitData } = createByteStream({ write: () => undefined, close: () => undefined });
  const reading = new StreamReader(stream).read(MAX_PACKET_LENGTH);
  for (let byteCount = 0; byteCount < MAX_PACKET_LENGTH; byteCount += 1) {
    emitData(asBytes("x"));
  }
  expect(await reading).toHaveLength(MAX_PACKET_LENGTH);
});

it("carries a counter across bytes and wraps it at its width", () => {
  const counter = Uint8Array.of(0xff, 0xff, 0xfe);
  incrementCounter(counter, 0x103);
  expect([...counter]).toEqual([0, 1, 1]);
});

it.each([
  ["\0\0", "\0\0\0\0"],
  ["\0\x7f", "\0\0\0\x01\x7f"],
  ["\0\0\x80", "\0\0\0\x02\0\x80"],
])("encodes the magnitude %j as the shortest positive mpint", (magnitude, mpint) => {
  expect(encodeMpint(asBytes(magnitude))).toBe(mpint);
});
