/**
 * OpenBSD's bcrypt_pbkdf, which OpenSSH's PROTOCOL.key section 2 names. The library's own loop
 * blocks Hermes for seconds, so this one calls the library's hash and yields between rounds.
 */
import { HASHSIZE, hash as computeBcryptHash } from "bcrypt-pbkdf";

import { type ByteString, fromUint8Array, toUint8Array } from "helpers/bytes";
import { CredentialError } from "helpers/keys/CredentialError";
import type { WebCrypto } from "helpers/webCrypto";
import { yieldToEventLoop } from "helpers/yieldToEventLoop";
import { concatBytes, encodeUint32 } from "ssh/wire";

export interface DerivationControls {
  /** Called after each round with the finished share of the work, from 0 to 1. */
  onProgress?: ((fraction: number) => void) | undefined;
  signal?: AbortSignal | undefined;
}

export interface BcryptParameters {
  passphrase: ByteString;
  salt: ByteString;
  roundCount: number;
  keyLength: number;
}

export const deriveBcryptKey = async (
  { subtle }: WebCrypto,
  { passphrase, salt, roundCount, keyLength }: BcryptParameters,
  { onProgress, signal }: DerivationControls,
): Promise<ByteString> => {
  const digestSha512 = async (data: Uint8Array<ArrayBuffer>): Promise<Uint8Array> =>
    new Uint8Array(await subtle.digest("SHA-512", data));

  const passphraseDigest = await digestSha512(toUint8Array(passphrase));
  const blockCount = Math.ceil(keyLength / HASHSIZE);
  const key = new Uint8Array(blockCount * HASHSIZE);

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex += 1) {
    let roundInput = toUint8Array(concatBytes(salt, encodeUint32(blockIndex + 1)));
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw new CredentialError("cancelled", "signal aborted the key derivation");
      }
      const roundOutput = new Uint8Array(HASHSIZE);
      computeBcryptHash(passphraseDigest, await digestSha512(roundInput), roundOutput);
      // Unlike PBKDF2, the blocks are interleaved byte by byte.
      roundOutput.forEach((byte, byteIndex) => {
        const keyIndex = byteIndex * blockCount + blockIndex;
        key[keyIndex] = (key[keyIndex] ?? 0) ^ byte;
      });
      roundInput = roundOutput;
      onProgress?.((blockIndex * roundCount + roundIndex + 1) / (blockCount * roundCount));
    }
  }
  return fromUint8Array(key.subarray(0, keyLength));
};
