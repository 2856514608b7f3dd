import { webcrypto } from "node:crypto";

import { type ByteStream, createByteStream } from "helpers/byteStream";
import { type ByteString, EMPTY_BYTES, asBytes, toUint8Array } from "helpers/bytes";
import { digestBytes, fromArrayBuffer } from "helpers/cryptoBytes";
import type { CryptoKeyPair, WebCrypto } from "helpers/webCrypto";
import type { SshPrivateKey } from "ssh/keys/importSshPrivateKey";
import { createPublicKey } from "ssh/keys/publicKey";
import { SIGNATURE_ALGORITHMS, signData } from "ssh/keys/signatures";
import { MessageType, encodeMessage } from "ssh/messages";
import { PacketStream } from "ssh/transport/PacketStream";
import { StreamReader } from "ssh/transport/StreamReader";
import { CIPHER_ALGORITHMS } from "ssh/transport/algorithms";
import { readServerIdentification } from "ssh/transport/identification";
import { createPacketCipher } from "ssh/transport/sessionKeys";
import {
  concatBytes,
  encodeBoolean,
  encodeMpint,
  encodeString,
  encodeText,
  encodeUint32,
} from "ssh/wire";

const crypto: WebCrypto = webcrypto;
const IDENTIFICATION = asBytes("SSH-2.0-Scripted");
const X25519 = { name: "X25519" };
const [CIPHER] = CIPHER_ALGORITHMS;

export interface ExchangeScript {
  hostKey: SshPrivateKey;
  /** The name of the signature algorithm to offer. */
  offeredAlgorithm?: string;
  /** The name of the signature algorithm to sign with. Defaults to `offeredAlgorithm`. */
  signingAlgorithm?: string;
  /** Sends a first packet for a method that the client does not support. */
  hasWrongGuess?: boolean;
  /** Replaces the server's X25519 public key in the reply. */
  serverPoint?: ByteString;
}

export const generateHostKey = async (keyType: "Ed25519" | "RSA"): Promise<SshPrivateKey> => {
  const rsaParameters = {
    name: "RSASSA-PKCS1-v1_5",
    hash: "SHA-256" as const,
    modulusLength: 2048,
    publicExponent: Uint8Array.of(1, 0, 1),
  };
  const parameters = keyType === "RSA" ? rsaParameters : { name: keyType };
  const { privateKey } = (await crypto.subtle.generateKey(parameters, true, [
    "sign",
  ])) as CryptoKeyPair;
  return {
    pkcs8: fromArrayBuffer(await crypto.subtle.exportKey("pkcs8", privateKey)),
    publicKey: createPublicKey(await crypto.subtle.exportKey("jwk", privateKey)),
  };
};

const encodeServerKexInit = (hostKeyAlgorithm: string, hasWrongGuess: boolean): ByteString => {
  const kexNames = hasWrongGuess ? "unknown-method,curve25519-sha256" : "curve25519-sha256";
  const directionLists = [CIPHER.name, "", "none", ""].flatMap((names) => [names, names]);
  return encodeMessage(
    MessageType.KEXINIT,
    asBytes("\0".repeat(16)),
    ...[kexNames, hostKeyAlgorithm, ...directionLists].map(encodeText),
    encodeBoolean(hasWrongGuess),
    encodeUint32(0),
  );
};

const computeAgreement = async (clientPoint: ByteString) => {
  const { subtle } = crypto;
  const keyPair = (await subtle.generateKey(X25519, true, ["deriveBits"])) as CryptoKeyPair;
  const clientKey = await subtle.importKey("raw", toUint8Array(clientPoint), X25519, true, []);
  const secret = await subtle.deriveBits({ ...X25519, public: clientKey }, keyPair.privateKey, 256);
  return {
    point: fromArrayBuffer(await subtle.exportKey("raw", keyPair.publicKey)),
    sharedSecret: encodeMpint(fromArrayBuffer(secret)),
  };
};

/** The server side of the transport layer, in memory, for behaviour that real servers never show. */
export class ScriptedSshPeer {
  readonly clientStream: ByteStream;
  readonly packets: PacketStream;
  private readonly reader: StreamReader;
  private clientIdentification = EMPTY_BYTES;
  private sessionId = EMPTY_BYTES;

  constructor() {
    const client = createByteStream({ write: (bytes) => server.emitData(bytes), close: () => {} });
    const server = createByteStream({ write: client.emitData, close: () => {} });
    this.clientStream = client.stream;
    this.reader = new StreamReader(server.stream);
    this.packets = new PacketStream(crypto, server.stream, this.reader);
    server.stream.write(asBytes(`${IDENTIFICATION}\r\n`));
  }

  /** Stays pending when the client abandons the exchange. */
  async runExchange(script: ExchangeScript): Promise<void> {
    const { hostKey, offeredAlgorithm = "ssh-ed25519", hasWrongGuess = false } = script;
    const { signingAlgorithm = offeredAlgorithm } = script;
    const { packets } = this;
    this.clientIdentification ||= await readServerIdentification(this.reader);

    const serverKexInit = encodeServerKexInit(offeredAlgorithm, hasWrongGuess);
    packets.write(serverKexInit);
    if (hasWrongGuess) {
      packets.write(encodeMessage(MessageType.KEX_ECDH_REPLY));
    }
    const clientKexInit = (await packets.read()).payload;
    const clientPoint = (await packets.read()).fields.readString();
    const { point, sharedSecret } = await computeAgreement(clientPoint);

    const { blob } = hostKey.publicKey;
    const serverPoint = script.serverPoint ?? point;
    const transcript = [
      ...[this.clientIdentification, IDENTIFICATION, clientKexInit, serverKexInit],
      ...[blob, clientPoint, serverPoint],
    ].map(encodeString);
    const hashInput = concatBytes(...transcript, sharedSecret);
    const exchangeHash = await digestBytes(crypto, "SHA-256", hashInput);
    const [algorithm] = SIGNATURE_ALGORITHMS.filter(({ name }) => name === signingAlgorithm);
    const signature = await signData(crypto, algorithm, hostKey.pkcs8, exchangeHash);
    const replyFields = [blob, serverPoint, signature].map(encodeString);
    packets.write(encodeMessage(MessageType.KEX_ECDH_REPLY, ...replyFields));

    this.sessionId ||= exchangeHash;
    const material = { sharedSecret, exchangeHash, sessionId: this.sessionId };
    const createCipher = (clientDirection: "incoming" | "outgoing") =>
      createPacketCipher(crypto, material, clientDirection, { cipher: CIPHER, mac: undefined });
    packets.write(encodeMessage(MessageType.NEWKEYS));
    packets.outgoing.replaceCipher(await createCipher("incoming"), false);
    await packets.read();
    packets.incoming.replaceCipher(await createCipher("outgoing"), false);
  }
}
