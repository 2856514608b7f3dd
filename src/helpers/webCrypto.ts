export type HashName = "SHA-1" | "SHA-256" | "SHA-384" | "SHA-512";
export type KeyUsage = "encrypt" | "decrypt" | "sign" | "verify" | "deriveBits";

type Bytes = Uint8Array<ArrayBuffer>;

/** An opaque handle to a key that the implementation holds. */
export interface CryptoKey {
  readonly type: string;
}

export interface CryptoKeyPair {
  publicKey: CryptoKey;
  privateKey: CryptoKey;
}

/** The members of RFC 7518 section 6 and RFC 8037 section 2. Numbers are base64url. */
export interface JsonWebKey {
  kty?: string;
  crv?: string;
  x?: string;
  y?: string;
  n?: string;
  e?: string;
  d?: string;
  p?: string;
  q?: string;
  dp?: string;
  dq?: string;
  qi?: string;
}

/** An algorithm name with whichever of the standard parameters that algorithm takes. */
export interface CryptoAlgorithm {
  name: string;
  hash?: HashName;
  namedCurve?: string;
  public?: CryptoKey;
  iv?: Bytes;
  additionalData?: Bytes;
  counter?: Bytes;
  length?: number;
  salt?: Bytes;
  iterations?: number;
}

export interface SubtleCrypto {
  digest(hash: HashName, data: Bytes): Promise<ArrayBuffer>;
  generateKey(
    algorithm: CryptoAlgorithm,
    isExtractable: boolean,
    usages: KeyUsage[],
  ): Promise<CryptoKey | CryptoKeyPair>;
  importKey(
    format: "raw" | "spki" | "pkcs8" | "jwk",
    key: Bytes | JsonWebKey,
    algorithm: CryptoAlgorithm,
    isExtractable: boolean,
    usages: KeyUsage[],
  ): Promise<CryptoKey>;
  exportKey(format: "jwk", key: CryptoKey): Promise<JsonWebKey>;
  exportKey(format: "raw" | "pkcs8", key: CryptoKey): Promise<ArrayBuffer>;
  deriveBits(algorithm: CryptoAlgorithm, key: CryptoKey, bitCount: number): Promise<ArrayBuffer>;
  encrypt(algorithm: CryptoAlgorithm, key: CryptoKey, data: Bytes): Promise<ArrayBuffer>;
  decrypt(algorithm: CryptoAlgorithm, key: CryptoKey, data: Bytes): Promise<ArrayBuffer>;
  sign(algorithm: CryptoAlgorithm, key: CryptoKey, data: Bytes): Promise<ArrayBuffer>;
  verify(
    algorithm: CryptoAlgorithm,
    key: CryptoKey,
    signature: Bytes,
    data: Bytes,
  ): Promise<boolean>;
}

/** The part of the standard WebCrypto API that the app calls. */
export interface WebCrypto {
  readonly subtle: SubtleCrypto;
  getRandomValues(array: Bytes): unknown;
  randomUUID(): string;
}
