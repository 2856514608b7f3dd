import type { ByteString } from "helpers/bytes";
import { findSecretIndex, maskReply } from "redis/cli/secrets";
import { toKeyword } from "redis/commandName";
import { ReplyError } from "redis/errors";
import { type Reply, StatusReply } from "redis/reply";

/** What the server remembers about the terminal's connection, and forgets when it closes. */
export interface ConnectionState {
  /** Undefined outside MULTI. */
  queuedCommands: readonly (readonly ByteString[])[] | undefined;
  isWatching: boolean;
  hasTypedLogin: boolean;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
  queuedCommands: undefined,
  isWatching: false,
  hasTypedLogin: false,
};

/** Returns `state` after the server has answered `command` with `reply`. */
export const getNextState = (
  state: ConnectionState,
  command: readonly ByteString[],
  reply: Reply,
): ConnectionState => {
  const name = toKeyword(command[0]);
  const isError = reply instanceof ReplyError;
  // Even an EXEC that fails ends the transaction.
  if (state.queuedCommands && (name === "exec" || (name === "discard" && !isError))) {
    return { ...state, queuedCommands: undefined, isWatching: false };
  }
  if (isError) {
    return state;
  }
  const isLogin = ["auth", "hello"].includes(name) && findSecretIndex(command) !== undefined;
  const hasTypedLogin = state.hasTypedLogin || isLogin;
  if (state.queuedCommands && reply instanceof StatusReply && reply.bytes === "QUEUED") {
    return { ...state, hasTypedLogin, queuedCommands: [...state.queuedCommands, command] };
  }
  return {
    hasTypedLogin,
    queuedCommands: name === "multi" ? [] : state.queuedCommands,
    isWatching: name === "watch" || (state.isWatching && name !== "unwatch"),
  };
};

/** Masks `reply`. Each element of a reply to EXEC is masked for the command that it answers. */
export const maskReplyInState = (
  { queuedCommands }: ConnectionState,
  command: readonly ByteString[],
  reply: Reply,
): Reply =>
  queuedCommands && Array.isArray(reply)
    ? reply.map((element, index) => maskReply(queuedCommands[index] ?? command, element))
    : maskReply(command, reply);
