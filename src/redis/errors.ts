import { AppError } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";

export type ClientErrorCode =
  | "commandTimeout"
  | "invalidReply"
  | "unexpectedReply"
  | "httpServer"
  | "sshServer"
  | "tlsRequired"
  | "elementLimit"
  | "depthLimit";

/** A timeout, or data from the server that violates the protocol or a limit. */
export class ClientError extends AppError<ClientErrorCode> {
  readonly domain = "client";
}

const REDIRECTION = /^(?:MOVED|ASK) \d+ (\S+)/;

/** The first matching pattern gives an error reply its code. */
const REPLY_ERROR_PATTERNS = [
  ["authenticationRequired", /^NOAUTH /],
  ["wrongPassword", /^WRONGPASS |^ERR invalid password/],
  ["passwordNotConfigured", /^ERR .*(without any password configured|no password is set)/],
  ["noPermission", /^NOPERM |^ERR .*(ACL failure in script|user executing the script can't)/],
  ["protectedMode", /^DENIED .*protected mode/],
  ["maxClients", /^ERR max number of clients/],
  ["loading", /^LOADING /],
  ["busy", /^BUSY /],
  ["persistenceFailed", /^(ERR .*-)?MISCONF /],
  ["primaryDown", /^MASTERDOWN /],
  ["moved", REDIRECTION],
  ["readOnlyReplica", /^(ERR .*-)?READONLY /],
  ["outOfMemory", /^(ERR .*-)?OOM /],
  ["wrongType", /^(ERR .*: )?WRONGTYPE /],
  ["invalidDatabase", /^ERR (DB index is out of range|invalid DB index|SELECT is not allowed)/],
  ["unknownCommand", /^ERR unknown (sub)?command/i],
] as const;

export type ReplyErrorCode = (typeof REPLY_ERROR_PATTERNS)[number][0] | "other";

/** An error reply. `message` is the server's text, and `bytes` is the same text unconverted. */
export class ReplyError extends AppError<ReplyErrorCode> {
  readonly domain = "reply";
  readonly bytes: ByteString;

  constructor(bytes: ByteString) {
    const serverText = toDisplayText(bytes);
    const code = REPLY_ERROR_PATTERNS.find(([, pattern]) => pattern.test(serverText))?.[0];
    const address = REDIRECTION.exec(serverText)?.[1] ?? "";
    super(code ?? "other", serverText, { serverText, address });
    this.bytes = bytes;
  }
}
