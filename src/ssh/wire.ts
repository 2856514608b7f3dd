/** Data type representations (RFC 4251 section 5). */
import { type ByteString, asBytes, encodeUtf8 } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";
import { createProtocolError } from "ssh/SshError";

export const UINT32_LENGTH = 4;
const MAX_TEXT_LENGTH = 1024;

export const concatBytes = (...parts: ByteString[]): ByteString => asBytes(parts.join(""));

export const sliceBytes = (bytes: ByteString, startIndex: number, endIndex?: number): ByteString =>
  asBytes(bytes.slice(startIndex, endIndex));

export const stripLeadingZeros = (bytes: ByteString): ByteString =>
  asBytes(bytes.replace(/^\0+/, ""));

export const padWithZeros = (bytes: ByteString, length: number): ByteString =>
  asBytes(bytes.padStart(length, "\0"));

export const encodeByte = (value: number): ByteString => asBytes(String.fromCharCode(value));

export const encodeBoolean = (value: boolean): ByteString => encodeByte(value ? 1 : 0);

export const encodeUint32 = (value: number): ByteString =>
  asBytes(
    String.fromCharCode(value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff),
  );

export const encodeString = (bytes: ByteString): ByteString =>
  concatBytes(encodeUint32(bytes.length), bytes);

export const encodeText = (text: string): ByteString => encodeString(encodeUtf8(text));

export const encodeNameList = (names: readonly string[]): ByteString => encodeText(names.join(","));

/** Encodes the unsigned big-endian integer `magnitude`. */
export const encodeMpint = (magnitude: ByteString): ByteString => {
  const digits = stripLeadingZeros(magnitude);
  return encodeString(digits.charCodeAt(0) >= 0x80 ? concatBytes(encodeByte(0), digits) : digits);
};

/** Reads fields in order. A field that extends past the end throws a protocol error. */
export class WireReader {
  private index = 0;

  constructor(private readonly bytes: ByteString) {}

  readBytes(length: number): ByteString {
    const remainingLength = this.bytes.length - this.index;
    if (length > remainingLength) {
      throw createProtocolError(
        `field length ${length} exceeds remainingLength ${remainingLength}`,
      );
    }
    this.index += length;
    return sliceBytes(this.bytes, this.index - length, this.index);
  }

  readRemainingBytes(): ByteString {
    return this.readBytes(this.bytes.length - this.index);
  }

  readByte(): number {
    return this.readBytes(1).charCodeAt(0);
  }

  readBoolean(): boolean {
    return this.readByte() !== 0;
  }

  readUint32(): number {
    const bytes = this.readBytes(UINT32_LENGTH);
    return Array.from(bytes).reduce((value, byte) => value * 256 + byte.charCodeAt(0), 0);
  }

  readString(): ByteString {
    return this.readBytes(this.readUint32());
  }

  /** Reads an ASCII identifier, such as an algorithm name. */
  readName(): string {
    return this.readString();
  }

  readNameList(): string[] {
    return this.readString().split(",").filter(Boolean);
  }

  /** Reads text for the user: bounded, and without control characters other than line feeds. */
  readDisplayText(): string {
    const bytes = this.readString();
    const lines = bytes.slice(0, MAX_TEXT_LENGTH).split(/\r?\n/);
    return lines
      .map((line) => toDisplayText(asBytes(line)))
      .join("\n")
      .trim();
  }

  /** Returns the unsigned big-endian magnitude of a non-negative mpint. */
  readMpint(): ByteString {
    const bytes = this.readString();
    if (bytes.charCodeAt(0) >= 0x80) {
      throw createProtocolError("mpint is negative");
    }
    return stripLeadingZeros(bytes);
  }
}
