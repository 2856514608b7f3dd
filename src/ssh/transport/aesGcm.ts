/** AES-GCM packets (RFC 5647 section 7, negotiated as in OpenSSH's PROTOCOL section 1.6). */
import { type ByteString, toUint8Array } from "helpers/bytes";
import { AES_BLOCK_LENGTH, fromArrayBuffer, importRawKey } from "helpers/cryptoBytes";
import type { CryptoAlgorithm, WebCrypto } from "helpers/webCrypto";
import { SshError } from "ssh/SshError";
import { type PacketCipher, incrementCounter, parsePacketLength } from "ssh/transport/packet";
import { UINT32_LENGTH, concatBytes, encodeUint32 } from "ssh/wire";

/** The start of the IV, which precedes the invocation counter. */
const FIXED_FIELD_LENGTH = 4;
const TAG_LENGTH = 16;

export const createAesGcmCipher = async (
  crypto: WebCrypto,
  key: ByteString,
  initialIv: ByteString,
): Promise<PacketCipher> => {
  const cryptoKey = await importRawKey(crypto, key, { name: "AES-GCM" }, ["encrypt", "decrypt"]);
  const alignment = { blockLength: AES_BLOCK_LENGTH, includesLengthField: false };
  const nextIv = toUint8Array(initialIv);

  const takeParameters = (header: ByteString): CryptoAlgorithm => {
    const iv = Uint8Array.from(nextIv);
    incrementCounter(nextIv.subarray(FIXED_FIELD_LENGTH), 1);
    return { name: "AES-GCM", iv, additionalData: toUint8Array(header) };
  };

  return {
    alignment,
    encodePacket: async (body) => {
      const header = encodeUint32(body.length);
      const ciphertext = await crypto.subtle.encrypt(
        takeParameters(header),
        cryptoKey,
        toUint8Array(body),
      );
      return concatBytes(header, fromArrayBuffer(ciphertext));
    },
    readPacket: async (reader, sequenceNumber) => {
      const header = await reader.read(UINT32_LENGTH);
      const ciphertext = await reader.read(parsePacketLength(header, alignment) + TAG_LENGTH);
      try {
        return fromArrayBuffer(
          await crypto.subtle.decrypt(takeParameters(header), cryptoKey, toUint8Array(ciphertext)),
        );
      } catch {
        throw new SshError("corruptedPacket", `GCM tag of packet ${sequenceNumber} is wrong`);
      }
    },
  };
};
