/** Opening a forwarded TCP connection (RFC 4254 sections 5.1 and 7.2). */
import type { ByteString } from "helpers/bytes";
import { SshError } from "ssh/SshError";
import { LOCAL_WINDOW_LENGTH, MAX_DATA_LENGTH } from "ssh/connection/Channel";
import { MessageType, encodeMessage } from "ssh/messages";
import { type WireReader, encodeText, encodeUint32 } from "ssh/wire";

export const OpenFailureReason = { ADMINISTRATIVELY_PROHIBITED: 1, CONNECT_FAILED: 2 } as const;

/** No local socket originates the channel, but the message requires an address. */
const ORIGINATOR = { host: "127.0.0.1", port: 0 };

/** An address as the SSH server resolves it. */
export interface ForwardTarget {
  host: string;
  port: number;
}

export const encodeChannelOpen = (localId: number, target: ForwardTarget): ByteString =>
  encodeMessage(
    MessageType.CHANNEL_OPEN,
    encodeText("direct-tcpip"),
    ...[localId, LOCAL_WINDOW_LENGTH, MAX_DATA_LENGTH].map(encodeUint32),
    ...[target, ORIGINATOR].flatMap(({ host, port }) => [encodeText(host), encodeUint32(port)]),
  );

/** `fields` holds CHANNEL_OPEN_FAILURE after the recipient channel. */
export const parseOpenFailure = (fields: WireReader, { host, port }: ForwardTarget): SshError => {
  const reasonCode = fields.readUint32();
  return new SshError(
    reasonCode === OpenFailureReason.CONNECT_FAILED ? "targetUnreachable" : "forwardingProhibited",
    `channel open failed with reasonCode ${reasonCode}: ${fields.readDisplayText()}`,
    { host, port },
  );
};
