/** Binary packet framing (RFC 4253 section 6). */
import { KILOBYTE } from "config/limits";
import type { ByteString } from "helpers/bytes";
import { createRandomBytes } from "helpers/cryptoBytes";
import type { WebCrypto } from "helpers/webCrypto";
import { SshError, createProtocolError } from "ssh/SshError";
import type { StreamReader } from "ssh/transport/StreamReader";
import {
  UINT32_LENGTH,
  WireReader,
  concatBytes,
  encodeByte,
  encodeString,
  sliceBytes,
} from "ssh/wire";

export const MAX_PACKET_LENGTH = 256 * KILOBYTE;
const MIN_PADDING_LENGTH = 4;

export interface Alignment {
  blockLength: number;
  /** False when packet_length travels unencrypted beside the cipher's blocks. */
  includesLengthField: boolean;
}

/** Protects one direction. A body is a packet's padding_length, payload and padding. */
export interface PacketCipher {
  alignment: Alignment;
  encodePacket: (body: ByteString, sequenceNumber: number) => Promise<ByteString>;
  /** Returns the next body, only after its integrity has been verified. */
  readPacket: (reader: StreamReader, sequenceNumber: number) => Promise<ByteString>;
}

const getMisalignment = (packetLength: number, alignment: Alignment): number =>
  (packetLength + (alignment.includesLengthField ? UINT32_LENGTH : 0)) % alignment.blockLength;

/** Reads and validates the packet_length at the start of `header`. */
export const parsePacketLength = (header: ByteString, alignment: Alignment): number => {
  const packetLength = new WireReader(header).readUint32();
  if (packetLength > MAX_PACKET_LENGTH) {
    const message = `packetLength ${packetLength} exceeds MAX_PACKET_LENGTH ${MAX_PACKET_LENGTH}`;
    throw new SshError("packetTooLarge", message);
  }
  if (packetLength === 0 || getMisalignment(packetLength, alignment) !== 0) {
    const message = `packetLength ${packetLength} does not fit blockLength ${alignment.blockLength}`;
    throw new SshError("corruptedPacket", message);
  }
  return packetLength;
};

export const addPadding = (
  crypto: WebCrypto,
  payload: ByteString,
  alignment: Alignment,
): ByteString => {
  const misalignment = getMisalignment(1 + payload.length + MIN_PADDING_LENGTH, alignment);
  const paddingLength =
    MIN_PADDING_LENGTH + ((alignment.blockLength - misalignment) % alignment.blockLength);
  return concatBytes(encodeByte(paddingLength), payload, createRandomBytes(crypto, paddingLength));
};

export const removePadding = (body: ByteString): ByteString => {
  const paddingLength = body.charCodeAt(0);
  if (paddingLength < MIN_PADDING_LENGTH || paddingLength >= body.length) {
    throw createProtocolError(
      `paddingLength ${paddingLength} is invalid for packetLength ${body.length}`,
    );
  }
  return sliceBytes(body, 1, -paddingLength);
};

const PLAINTEXT_ALIGNMENT: Alignment = { blockLength: 8, includesLengthField: true };

/** Applies until the first NEWKEYS. */
export const PLAINTEXT_CIPHER: PacketCipher = {
  alignment: PLAINTEXT_ALIGNMENT,
  encodePacket: (body) => Promise.resolve(encodeString(body)),
  readPacket: async (reader) =>
    reader.read(parsePacketLength(await reader.read(UINT32_LENGTH), PLAINTEXT_ALIGNMENT)),
};

/** Adds `amount` to the big-endian integer `counter` in place, and discards the last carry. */
export const incrementCounter = (counter: Uint8Array, amount: number): void => {
  let carry = amount;
  for (let index = counter.length - 1; index >= 0 && carry > 0; index -= 1) {
    const sum = (counter[index] ?? 0) + carry;
    counter[index] = sum % 256;
    carry = Math.floor(sum / 256);
  }
};
