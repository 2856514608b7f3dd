declare module "bcrypt-pbkdf" {
  export const HASHSIZE: number;
  /** Writes one round of the bcrypt hash of two SHA-512 digests to `output`. */
  export function hash(
    passwordDigest: Uint8Array,
    saltDigest: Uint8Array,
    output: Uint8Array,
  ): void;
}
