/** Message numbers (RFC 4250 section 4.1.2, RFC 4256 section 5, RFC 5656 section 7.1). */
import type { ByteString } from "helpers/bytes";
import { type SshError, createProtocolError } from "ssh/SshError";
import { WireReader, concatBytes, encodeByte } from "ssh/wire";

export const MessageType = {
  DISCONNECT: 1,
  IGNORE: 2,
  UNIMPLEMENTED: 3,
  DEBUG: 4,
  SERVICE_REQUEST: 5,
  SERVICE_ACCEPT: 6,
  KEXINIT: 20,
  NEWKEYS: 21,
  KEX_ECDH_INIT: 30,
  KEX_ECDH_REPLY: 31,
  USERAUTH_REQUEST: 50,
  USERAUTH_FAILURE: 51,
  USERAUTH_SUCCESS: 52,
  USERAUTH_BANNER: 53,
  USERAUTH_PASSWD_CHANGEREQ: 60,
  USERAUTH_INFO_REQUEST: 60,
  USERAUTH_INFO_RESPONSE: 61,
  GLOBAL_REQUEST: 80,
  REQUEST_SUCCESS: 81,
  REQUEST_FAILURE: 82,
  CHANNEL_OPEN: 90,
  CHANNEL_OPEN_CONFIRMATION: 91,
  CHANNEL_OPEN_FAILURE: 92,
  CHANNEL_WINDOW_ADJUST: 93,
  CHANNEL_DATA: 94,
  CHANNEL_EXTENDED_DATA: 95,
  CHANNEL_EOF: 96,
  CHANNEL_CLOSE: 97,
  CHANNEL_REQUEST: 98,
  CHANNEL_FAILURE: 100,
} as const;

export interface Message {
  type: number;
  /** Positioned after the type. */
  fields: WireReader;
  payload: ByteString;
  sequenceNumber: number;
}

export const encodeMessage = (type: number, ...fields: ByteString[]): ByteString =>
  concatBytes(encodeByte(type), ...fields);

export const parseMessage = (payload: ByteString, sequenceNumber: number): Message => {
  const fields = new WireReader(payload);
  return { type: fields.readByte(), fields, payload, sequenceNumber };
};

export const createUnexpectedMessageError = ({ type }: Message, phase: string): SshError =>
  createProtocolError(`message type ${type} is unexpected during ${phase}`);
