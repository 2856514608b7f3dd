/** Protocol version exchange (RFC 4253 section 4.2). */
import { KILOBYTE } from "config/limits";
import { type ByteString, asBytes } from "helpers/bytes";
import { SshError } from "ssh/SshError";
import type { StreamReader } from "ssh/transport/StreamReader";

export const CLIENT_IDENTIFICATION = asBytes("SSH-2.0-Keyloft");

const MAX_PREAMBLE_LENGTH = 16 * KILOBYTE;
/** Section 5.1: a server that also speaks version 1 announces 1.99. */
const SUPPORTED_IDENTIFICATION = /^SSH-(2\.0|1\.99)-/;
/** A server may send text before its identification, but not these Redis and HTTP replies. */
const OTHER_PROTOCOL_LINE = /^(SSH-|HTTP\/\d|-(ERR|DENIED|NOAUTH) )/;

/** Returns the server's identification line without its line break. */
export const readServerIdentification = async (reader: StreamReader): Promise<ByteString> => {
  let line = "";
  for (let byteCount = 0; byteCount < MAX_PREAMBLE_LENGTH; byteCount += 1) {
    const byte = await reader.read(1);
    if (byte !== "\n") {
      line += byte;
    } else if (SUPPORTED_IDENTIFICATION.test(line)) {
      return asBytes(line.replace(/\r$/, ""));
    } else if (OTHER_PROTOCOL_LINE.test(line)) {
      throw new SshError("notSshServer", "server speaks another protocol or version");
    } else {
      line = "";
    }
  }
  const message = `no identification within MAX_PREAMBLE_LENGTH ${MAX_PREAMBLE_LENGTH}`;
  throw new SshError("notSshServer", message);
};
