/** Elliptic-curve Diffie-Hellman key exchange (RFC 5656 section 4, RFC 8731 section 3). */
import { type ByteString, toUint8Array } from "helpers/bytes";
import { digestBytes, fromArrayBuffer } from "helpers/cryptoBytes";
import type { CryptoKey, CryptoKeyPair, WebCrypto } from "helpers/webCrypto";
import { SshError, createProtocolError } from "ssh/SshError";
import { type PublicKey, RSA_KEY_FORMAT, getRsaBitCount, parsePublicKey } from "ssh/keys/publicKey";
import { verifySignature } from "ssh/keys/signatures";
import { MessageType, encodeMessage } from "ssh/messages";
import { KEX_HASH, type KexAlgorithm } from "ssh/transport/algorithms";
import { CLIENT_IDENTIFICATION } from "ssh/transport/identification";
import type { NegotiatedAlgorithms } from "ssh/transport/negotiation";
import {
  type WireReader,
  concatBytes,
  encodeMpint,
  encodeString,
  stripLeadingZeros,
} from "ssh/wire";

const SHARED_SECRET_BIT_COUNT = 256;
const MIN_RSA_BIT_COUNT = 2048;

export interface EcdhRequest {
  algorithms: NegotiatedAlgorithms;
  serverIdentification: ByteString;
  clientKexInit: ByteString;
  serverKexInit: ByteString;
  /** Sends KEX_ECDH_INIT, and resolves with the fields of KEX_ECDH_REPLY. */
  requestReply: (payload: ByteString) => Promise<WireReader>;
}

export interface EcdhResult {
  /** The server has proved that it holds this key. Whether to trust it is still open. */
  hostKey: PublicKey;
  /** K, encoded as an mpint. */
  sharedSecret: ByteString;
  exchangeHash: ByteString;
}

const deriveSharedSecret = async (
  { subtle }: WebCrypto,
  { name, parameters }: KexAlgorithm,
  privateKey: CryptoKey,
  serverPoint: ByteString,
): Promise<ByteString> => {
  let secret: ByteString;
  try {
    const serverKey = await subtle.importKey(
      "raw",
      toUint8Array(serverPoint),
      parameters,
      true,
      [],
    );
    const agreement = { name: parameters.name, public: serverKey };
    secret = fromArrayBuffer(
      await subtle.deriveBits(agreement, privateKey, SHARED_SECRET_BIT_COUNT),
    );
  } catch {
    throw createProtocolError(`server's ${name} point is invalid`);
  }
  if (stripLeadingZeros(secret).length === 0) {
    throw createProtocolError(`${name} shared secret is zero`);
  }
  return encodeMpint(secret);
};

const parseHostKey = (blob: ByteString): PublicKey => {
  const hostKey = parsePublicKey(blob);
  if (hostKey.format === RSA_KEY_FORMAT && getRsaBitCount(hostKey) < MIN_RSA_BIT_COUNT) {
    const bitCount = getRsaBitCount(hostKey);
    const message = `bitCount ${bitCount} is below MIN_RSA_BIT_COUNT ${MIN_RSA_BIT_COUNT}`;
    throw new SshError("weakHostKey", message, { bitCount });
  }
  return hostKey;
};

export const runEcdh = async (crypto: WebCrypto, request: EcdhRequest): Promise<EcdhResult> => {
  const { kex, hostKey: hostKeyAlgorithm } = request.algorithms;
  const keyPair = (await crypto.subtle.generateKey(kex.parameters, true, [
    "deriveBits",
  ])) as CryptoKeyPair;
  const clientPoint = fromArrayBuffer(await crypto.subtle.exportKey("raw", keyPair.publicKey));

  const reply = await request.requestReply(
    encodeMessage(MessageType.KEX_ECDH_INIT, encodeString(clientPoint)),
  );
  const hostKey = parseHostKey(reply.readString());
  const serverPoint = reply.readString();
  const signature = reply.readString();

  const sharedSecret = await deriveSharedSecret(crypto, kex, keyPair.privateKey, serverPoint);
  const transcript = [
    CLIENT_IDENTIFICATION,
    request.serverIdentification,
    request.clientKexInit,
    request.serverKexInit,
    hostKey.blob,
    clientPoint,
    serverPoint,
  ].map(encodeString);
  const exchangeHash = await digestBytes(
    crypto,
    KEX_HASH,
    concatBytes(...transcript, sharedSecret),
  );

  if (!(await verifySignature(crypto, hostKeyAlgorithm, hostKey, signature, exchangeHash))) {
    throw new SshError(
      "badHostSignature",
      `${hostKeyAlgorithm.name} signature of the exchange hash is wrong`,
    );
  }
  return { hostKey, sharedSecret, exchangeHash };
};
