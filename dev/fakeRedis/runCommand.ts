import { ArgumentReader } from "dev/fakeRedis/ArgumentReader";
import { HASH_COMMANDS } from "dev/fakeRedis/hashCommands";
import { KEY_COMMANDS } from "dev/fakeRedis/keyCommands";
import { LIST_COMMANDS } from "dev/fakeRedis/listCommands";
import {
  PUBLISH_COMMANDS,
  SUBSCRIPTION_COMMANDS,
  getSubscriptionCount,
} from "dev/fakeRedis/pubSubCommands";
import { type FakeReply, OK, createError, createStatus } from "dev/fakeRedis/replies";
import { SERVER_COMMANDS } from "dev/fakeRedis/serverCommands";
import type { ClientState, CommandTable, ServerState } from "dev/fakeRedis/serverState";
import { SET_COMMANDS } from "dev/fakeRedis/setCommands";
import { SORTED_SET_COMMANDS } from "dev/fakeRedis/sortedSetCommands";
import { STREAM_COMMANDS } from "dev/fakeRedis/streamCommands";
import { STRING_COMMANDS } from "dev/fakeRedis/stringCommands";
import { ReplyError } from "redis/errors";

const endTransaction = (client: ClientState, commandName: string): string[][] => {
  const { queuedCommands } = client;
  if (!queuedCommands) {
    throw createError(`ERR ${commandName} without MULTI`);
  }
  client.queuedCommands = undefined;
  return queuedCommands;
};

const TRANSACTION_COMMANDS: CommandTable = {
  MULTI: ({ client }) => {
    if (client.queuedCommands) {
      throw createError("ERR MULTI calls can not be nested");
    }
    client.queuedCommands = [];
    return OK;
  },
  EXEC: ({ server, client }) =>
    endTransaction(client, "EXEC").map((command) => runCommand(server, client, command)),
  DISCARD: ({ client }) => {
    endTransaction(client, "DISCARD");
    return OK;
  },
};

const COMMANDS: CommandTable = {
  ...SERVER_COMMANDS,
  ...TRANSACTION_COMMANDS,
  ...KEY_COMMANDS,
  ...STRING_COMMANDS,
  ...HASH_COMMANDS,
  ...LIST_COMMANDS,
  ...SET_COMMANDS,
  ...SORTED_SET_COMMANDS,
  ...STREAM_COMMANDS,
  ...SUBSCRIPTION_COMMANDS,
  ...PUBLISH_COMMANDS,
};

const dispatchCommand = (
  server: ServerState,
  client: ClientState,
  command: string[],
): FakeReply => {
  const nameWordCount = command.slice(0, 2).join(" ").toUpperCase() in COMMANDS ? 2 : 1;
  const name = command.slice(0, nameWordCount).join(" ").toUpperCase();
  const handleCommand = COMMANDS[name];
  const database = server.databases[client.databaseIndex];
  if (!handleCommand || !database) {
    throw createError(`ERR unknown command '${command[0] ?? ""}'`);
  }
  if (!client.isAuthenticated && name !== "AUTH") {
    throw createError("NOAUTH Authentication required.");
  }
  if (getSubscriptionCount(client) > 0 && name !== "PING" && !(name in SUBSCRIPTION_COMMANDS)) {
    throw createError(`ERR Can't execute '${name.toLowerCase()}' in subscriber mode`);
  }
  if (client.queuedCommands && !(name in TRANSACTION_COMMANDS)) {
    client.queuedCommands.push(command);
    return createStatus("QUEUED");
  }
  server.commandCount += 1;
  const args = new ArgumentReader(name, command.slice(nameWordCount));
  return handleCommand({ server, client, database, args });
};

/** Returns the reply to `command`, which is a `ReplyError` when the command fails. */
export const runCommand = (
  server: ServerState,
  client: ClientState,
  command: string[],
): FakeReply => {
  try {
    return dispatchCommand(server, client, command);
  } catch (error) {
    if (error instanceof ReplyError) {
      return error;
    }
    throw error;
  }
};
