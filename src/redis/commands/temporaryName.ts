import { type ByteString, asBytes } from "helpers/bytes";

/** Returns bytes that no stored name or value equals. They need to be unique, not secret. */
export const createTemporaryName = (): ByteString =>
  asBytes(`keyloft-temporary-${Date.now()}-${Math.random().toString(36).slice(2)}`);
