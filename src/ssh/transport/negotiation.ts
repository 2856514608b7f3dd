/** Algorithm negotiation (RFC 4253 section 7.1) and strict key exchange (OpenSSH's PROTOCOL). */
import type { ByteString } from "helpers/bytes";
import { createRandomBytes } from "helpers/cryptoBytes";
import type { WebCrypto } from "helpers/webCrypto";
import { SshError } from "ssh/SshError";
import { SIGNATURE_ALGORITHMS, type SignatureAlgorithm } from "ssh/keys/signatures";
import { MessageType, encodeMessage } from "ssh/messages";
import {
  CIPHER_ALGORITHMS,
  type CipherAlgorithm,
  KEX_ALGORITHMS,
  type KexAlgorithm,
  MAC_ALGORITHMS,
  type MacAlgorithm,
} from "ssh/transport/algorithms";
import { type WireReader, encodeBoolean, encodeNameList, encodeUint32 } from "ssh/wire";

const COOKIE_LENGTH = 16;
const STRICT_KEX_CLIENT = "kex-strict-c-v00@openssh.com";
const STRICT_KEX_SERVER = "kex-strict-s-v00@openssh.com";
const COMPRESSION_ALGORITHMS = [{ name: "none" }];

export interface DirectionAlgorithms {
  cipher: CipherAlgorithm;
  /** Undefined when the cipher authenticates packets itself. */
  mac: MacAlgorithm | undefined;
}

export interface NegotiatedAlgorithms {
  kex: KexAlgorithm;
  hostKey: SignatureAlgorithm;
  outgoing: DirectionAlgorithms;
  incoming: DirectionAlgorithms;
  supportsStrictKex: boolean;
  /** True when the server's next packet belongs to a method that was not chosen. */
  hasWrongGuess: boolean;
}

const getNames = (algorithms: readonly { name: string }[]): string[] =>
  algorithms.map(({ name }) => name);

/** Puts the algorithms of `preferredKeyFormat` first, so that a known server shows its known key. */
export const orderHostKeyAlgorithms = (preferredKeyFormat?: string): SignatureAlgorithm[] => [
  ...SIGNATURE_ALGORITHMS.filter(({ keyFormat }) => keyFormat === preferredKeyFormat),
  ...SIGNATURE_ALGORITHMS.filter(({ keyFormat }) => keyFormat !== preferredKeyFormat),
];

export const encodeKexInit = (
  crypto: WebCrypto,
  hostKeyAlgorithms: readonly SignatureAlgorithm[],
): ByteString => {
  const bothDirections = [CIPHER_ALGORITHMS, MAC_ALGORITHMS, COMPRESSION_ALGORITHMS, []]
    .map((algorithms) => encodeNameList(getNames(algorithms)))
    .flatMap((nameList) => [nameList, nameList]);
  return encodeMessage(
    MessageType.KEXINIT,
    createRandomBytes(crypto, COOKIE_LENGTH),
    // Servers ignore the strict marker in every KEXINIT after the first.
    encodeNameList([...getNames(KEX_ALGORITHMS), STRICT_KEX_CLIENT]),
    encodeNameList(getNames(hostKeyAlgorithms)),
    ...bothDirections,
    encodeBoolean(false),
    encodeUint32(0),
  );
};

const chooseAlgorithm = <Algorithm extends { name: string }>(
  clientAlgorithms: readonly Algorithm[],
  serverNames: string[],
): Algorithm => {
  const algorithm = clientAlgorithms.find(({ name }) => serverNames.includes(name));
  if (!algorithm) {
    const supported = getNames(clientAlgorithms).join(", ");
    throw new SshError("noCommonAlgorithm", `server offers none of ${supported}`, { supported });
  }
  return algorithm;
};

const chooseDirection = (cipherNames: string[], macNames: string[]): DirectionAlgorithms => {
  const cipher = chooseAlgorithm(CIPHER_ALGORITHMS, cipherNames);
  return {
    cipher,
    mac: cipher.mode === "gcm" ? undefined : chooseAlgorithm(MAC_ALGORITHMS, macNames),
  };
};

/** Chooses each algorithm from the fields of the server's KEXINIT. */
export const negotiateAlgorithms = (
  fields: WireReader,
  hostKeyAlgorithms: readonly SignatureAlgorithm[],
): NegotiatedAlgorithms => {
  const readBothDirections = () => ({
    outgoing: fields.readNameList(),
    incoming: fields.readNameList(),
  });
  fields.readBytes(COOKIE_LENGTH);
  const kexNames = fields.readNameList();
  const hostKeyNames = fields.readNameList();
  const cipherNames = readBothDirections();
  const macNames = readBothDirections();
  const compressionNames = readBothDirections();
  readBothDirections(); // Languages.
  const hasGuess = fields.readBoolean();

  chooseAlgorithm(COMPRESSION_ALGORITHMS, compressionNames.outgoing);
  chooseAlgorithm(COMPRESSION_ALGORITHMS, compressionNames.incoming);
  const hasSamePreferences =
    kexNames[0] === KEX_ALGORITHMS[0]?.name && hostKeyNames[0] === hostKeyAlgorithms[0]?.name;
  return {
    kex: chooseAlgorithm(KEX_ALGORITHMS, kexNames),
    hostKey: chooseAlgorithm(hostKeyAlgorithms, hostKeyNames),
    outgoing: chooseDirection(cipherNames.outgoing, macNames.outgoing),
    incoming: chooseDirection(cipherNames.incoming, macNames.incoming),
    supportsStrictKex: kexNames.includes(STRICT_KEX_SERVER),
    hasWrongGuess: hasGuess && !hasSamePreferences,
  };
};
