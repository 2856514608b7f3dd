import { AppError } from "helpers/AppError";

export type SshErrorCode =
  | "notSshServer"
  | "protocolError"
  | "packetTooLarge"
  | "corruptedPacket"
  | "noCommonAlgorithm"
  | "badHostSignature"
  | "weakHostKey"
  | "hostKeyRejected"
  | "hostKeyChanged"
  | "incompleteLogin"
  | "passwordRejected"
  | "passwordExpired"
  | "keyRejected"
  | "answerRejected"
  | "loginCancelled"
  | "unsupportedLoginMethod"
  | "forwardingProhibited"
  | "targetUnreachable"
  | "disconnected"
  | "connectionLost"
  | "keepaliveTimeout";

/** A failure of the SSH tunnel. */
export class SshError extends AppError<SshErrorCode> {
  readonly domain = "ssh";
}

export const createProtocolError = (message: string): SshError =>
  new SshError("protocolError", message);
