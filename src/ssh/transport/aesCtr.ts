/**
 * AES-CTR packets (RFC 4344 section 4) with HMAC-SHA2 (RFC 6668), computed over the plaintext
 * (RFC 4253 section 6.4) or over the ciphertext (OpenSSH's PROTOCOL section 1.5).
 */
import { type ByteString, toUint8Array } from "helpers/bytes";
import { AES_BLOCK_LENGTH, fromArrayBuffer, importRawKey } from "helpers/cryptoBytes";
import type { WebCrypto } from "helpers/webCrypto";
import { SshError } from "ssh/SshError";
import type { MacAlgorithm } from "ssh/transport/algorithms";
import { type PacketCipher, incrementCounter, parsePacketLength } from "ssh/transport/packet";
import { UINT32_LENGTH, concatBytes, encodeString, encodeUint32, sliceBytes } from "ssh/wire";

export interface AesCtrKeys {
  key: ByteString;
  iv: ByteString;
  macKey: ByteString;
}

const createKeystream = async (crypto: WebCrypto, { key, iv }: AesCtrKeys) => {
  const cryptoKey = await importRawKey(crypto, key, { name: "AES-CTR" }, ["encrypt"]);
  const nextCounter = toUint8Array(iv);

  /** Encrypts or decrypts `bytes`, which in CTR mode are the same, without advancing. */
  const peekBytes = async (bytes: ByteString): Promise<ByteString> => {
    const parameters = { name: "AES-CTR", counter: Uint8Array.from(nextCounter), length: 128 };
    return fromArrayBuffer(await crypto.subtle.encrypt(parameters, cryptoKey, toUint8Array(bytes)));
  };
  const transformBytes = async (bytes: ByteString): Promise<ByteString> => {
    const result = await peekBytes(bytes);
    incrementCounter(nextCounter, bytes.length / AES_BLOCK_LENGTH);
    return result;
  };
  return { peekBytes, transformBytes };
};

const createMac = async (crypto: WebCrypto, { hash }: MacAlgorithm, macKey: ByteString) => {
  const parameters = { name: "HMAC", hash };
  const cryptoKey = await importRawKey(crypto, macKey, parameters, ["sign", "verify"]);
  const encodeInput = (sequenceNumber: number, packet: ByteString) =>
    toUint8Array(concatBytes(encodeUint32(sequenceNumber), packet));

  return {
    computeTag: async (sequenceNumber: number, packet: ByteString): Promise<ByteString> =>
      fromArrayBuffer(
        await crypto.subtle.sign(parameters, cryptoKey, encodeInput(sequenceNumber, packet)),
      ),
    verifyTag: async (
      sequenceNumber: number,
      packet: ByteString,
      tag: ByteString,
    ): Promise<void> => {
      const input = encodeInput(sequenceNumber, packet);
      if (!(await crypto.subtle.verify(parameters, cryptoKey, toUint8Array(tag), input))) {
        throw new SshError("corruptedPacket", `MAC of packet ${sequenceNumber} is wrong`);
      }
    },
  };
};

export const createAesCtrCipher = async (
  crypto: WebCrypto,
  macAlgorithm: MacAlgorithm,
  keys: AesCtrKeys,
): Promise<PacketCipher> => {
  const keystream = await createKeystream(crypto, keys);
  const mac = await createMac(crypto, macAlgorithm, keys.macKey);
  const { isEncryptThenMac, digestLength } = macAlgorithm;
  const alignment = { blockLength: AES_BLOCK_LENGTH, includesLengthField: !isEncryptThenMac };

  if (isEncryptThenMac) {
    return {
      alignment,
      encodePacket: async (body, sequenceNumber) => {
        const packet = encodeString(await keystream.transformBytes(body));
        return concatBytes(packet, await mac.computeTag(sequenceNumber, packet));
      },
      readPacket: async (reader, sequenceNumber) => {
        const header = await reader.read(UINT32_LENGTH);
        const ciphertext = await reader.read(parsePacketLength(header, alignment));
        const tag = await reader.read(digestLength);
        await mac.verifyTag(sequenceNumber, concatBytes(header, ciphertext), tag);
        return keystream.transformBytes(ciphertext);
      },
    };
  }

  return {
    alignment,
    encodePacket: async (body, sequenceNumber) => {
      const packet = encodeString(body);
      return concatBytes(
        await keystream.transformBytes(packet),
        await mac.computeTag(sequenceNumber, packet),
      );
    },
    readPacket: async (reader, sequenceNumber) => {
      const firstBlock = await reader.read(AES_BLOCK_LENGTH);
      const packetLength = parsePacketLength(await keystream.peekBytes(firstBlock), alignment);
      const otherBlocks = await reader.read(UINT32_LENGTH + packetLength - AES_BLOCK_LENGTH);
      const packet = await keystream.transformBytes(concatBytes(firstBlock, otherBlocks));
      await mac.verifyTag(sequenceNumber, packet, await reader.read(digestLength));
      return sliceBytes(packet, UINT32_LENGTH);
    },
  };
};
