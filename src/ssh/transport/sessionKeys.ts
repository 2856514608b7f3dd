/** Derivation of the keys for each direction (RFC 4253 section 7.2). */
import { type ByteString, asBytes } from "helpers/bytes";
import { AES_BLOCK_LENGTH, GCM_IV_LENGTH, digestBytes } from "helpers/cryptoBytes";
import type { WebCrypto } from "helpers/webCrypto";
import { createAesCtrCipher } from "ssh/transport/aesCtr";
import { createAesGcmCipher } from "ssh/transport/aesGcm";
import { KEX_HASH } from "ssh/transport/algorithms";
import type { DirectionAlgorithms } from "ssh/transport/negotiation";
import type { PacketCipher } from "ssh/transport/packet";
import { concatBytes, sliceBytes } from "ssh/wire";

const KEY_LETTERS = {
  outgoing: { iv: "A", key: "C", macKey: "E" },
  incoming: { iv: "B", key: "D", macKey: "F" },
};

export interface KeyMaterial {
  sharedSecret: ByteString;
  exchangeHash: ByteString;
  sessionId: ByteString;
}

export const createPacketCipher = async (
  crypto: WebCrypto,
  { sharedSecret, exchangeHash, sessionId }: KeyMaterial,
  direction: keyof typeof KEY_LETTERS,
  { cipher, mac }: DirectionAlgorithms,
): Promise<PacketCipher> => {
  const deriveKey = async (letter: string, length: number): Promise<ByteString> => {
    const digestWithSecret = (suffix: ByteString): Promise<ByteString> =>
      digestBytes(crypto, KEX_HASH, concatBytes(sharedSecret, exchangeHash, suffix));
    let key = await digestWithSecret(concatBytes(asBytes(letter), sessionId));
    while (key.length < length) {
      key = concatBytes(key, await digestWithSecret(key));
    }
    return sliceBytes(key, 0, length);
  };

  const letters = KEY_LETTERS[direction];
  const key = await deriveKey(letters.key, cipher.keyLength);
  if (!mac) {
    return createAesGcmCipher(crypto, key, await deriveKey(letters.iv, GCM_IV_LENGTH));
  }
  const iv = await deriveKey(letters.iv, AES_BLOCK_LENGTH);
  const macKey = await deriveKey(letters.macKey, mac.digestLength);
  return createAesCtrCipher(crypto, mac, { key, iv, macKey });
};
