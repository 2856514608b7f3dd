import { createSinglebyteDecoder, createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js";

/**
 * Binary data as a string with one character (U+0000 to U+00FF) per byte. It is comparable with
 * `===`, usable as a `Map` key, and converts to and from base64 in one native call.
 */
export type ByteString = string & { readonly __brand: "ByteString" };

const NON_ASCII_CHARACTER = /[\x80-\uffff]/;

const encodeLatin1 = createSinglebyteEncoder("iso-8859-1");
const decodeLatin1 = createSinglebyteDecoder("iso-8859-1");

export const EMPTY_BYTES = "" as ByteString;

/** Brands `binary`, which must already hold one byte per character. */
export const asBytes = (binary: string): ByteString => binary as ByteString;

export const toUint8Array = (bytes: ByteString): Uint8Array<ArrayBuffer> => encodeLatin1(bytes);

export const fromUint8Array = (array: Uint8Array): ByteString => asBytes(decodeLatin1(array));

export const decodeBase64 = (base64: string): ByteString => asBytes(atob(base64));

export const encodeBase64 = (bytes: ByteString): string => btoa(bytes);

export const encodeUtf8 = (text: string): ByteString =>
  NON_ASCII_CHARACTER.test(text) ? fromUint8Array(utf8fromStringLoose(text)) : asBytes(text);

/** Returns the text that `bytes` encodes, or null when `bytes` is not valid UTF-8. */
export const decodeUtf8 = (bytes: ByteString): string | null => {
  if (!NON_ASCII_CHARACTER.test(bytes)) {
    return bytes;
  }
  try {
    return utf8toString(toUint8Array(bytes));
  } catch {
    return null;
  }
};
