import { ECPrivateKey, id_ecPublicKey } from "@peculiar/asn1-ecc";
import { PrivateKeyInfo } from "@peculiar/asn1-pkcs8";
import { AsnConvert } from "@peculiar/asn1-schema";
import type TcpSocket from "react-native-tcp-socket";

import type { TlsOptions } from "adapters/DeviceAdapters";
import { encodeBase64, toUint8Array } from "helpers/bytes";
import { fromArrayBuffer } from "helpers/cryptoBytes";
import { findPrivateKeyBlock } from "helpers/keys/pemPrivateKey";

type NativeTlsOptions = Omit<Parameters<typeof TcpSocket.connectTLS>[0], "host" | "port">;

/** Unwraps PKCS#8, which iOS cannot import: PKCS#1 for an RSA key, the scalar for an EC key. */
const extractRawKey = (pkcs8Pem: string): string => {
  try {
    const der = toUint8Array(findPrivateKeyBlock(pkcs8Pem).content);
    const { privateKeyAlgorithm, privateKey } = AsnConvert.parse(der, PrivateKeyInfo);
    const rawKey =
      privateKeyAlgorithm.algorithm === id_ecPublicKey
        ? AsnConvert.parse(privateKey, ECPrivateKey).privateKey
        : privateKey;
    return encodeBase64(fromArrayBuffer(rawKey.buffer));
  } catch {
    throw new Error("Failed to parse clientIdentity.privateKey as PKCS#8");
  }
};

export const toNativeTlsOptions = (tls: TlsOptions): NativeTlsOptions => ({
  servername: tls.serverName,
  rejectUnauthorized: tls.verifyCertificate,
  ...(tls.caBundle ? { ca: tls.caBundle } : {}),
  ...(tls.clientIdentity && {
    cert: tls.clientIdentity.certificate,
    key: tls.clientIdentity.privateKey,
    rawKey: extractRawKey(tls.clientIdentity.privateKey),
  }),
});
