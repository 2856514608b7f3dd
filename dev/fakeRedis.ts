import { type FakeReply, createError, encodeReply } from "dev/fakeRedis/replies";
import { runCommand } from "dev/fakeRedis/runCommand";
import { createClientState, createServerState } from "dev/fakeRedis/serverState";
import { type ByteStream, createByteStream } from "helpers/byteStream";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import { ReplyDecoder } from "redis/ReplyDecoder";
import type { Command } from "redis/command";
import { ReplyError } from "redis/errors";
import { expectArray, expectBytes } from "redis/reply";

export interface FakeRedisOptions {
  /** Makes connections authenticate as the default user. */
  password?: string;
}

/** An in-memory server that speaks RESP2. It has no Lua, so EVAL is an unknown command. */
export interface FakeRedis {
  connect: () => ByteStream;
  /**
   * Runs `command` at once on one administrator's connection, which no fault affects, and throws
   * an error reply. A SELECT applies to later calls.
   */
  execute: (command: Command) => FakeReply;
  /** Answers `commandName` with the error reply `errorText`, until `clearFaults`. */
  failCommand: (commandName: string, errorText: string) => void;
  /** Discards every request, so that clients time out, until `clearFaults`. */
  stopResponding: () => void;
  /** Closes every open connection from the server's side. */
  closeConnections: () => void;
  clearFaults: () => void;
}

export const createFakeRedis = ({ password }: FakeRedisOptions = {}): FakeRedis => {
  const server = createServerState(password === undefined ? undefined : encodeUtf8(password));
  const administrator = createClientState(true, () => undefined);
  const errorTextByCommandName = new Map<string, string>();
  const closeCallbacks = new Set<() => void>();
  let isResponding = true;

  const connect = (): ByteStream => {
    const pendingOutput: string[] = [];
    const flushOutput = (): void => emitData(asBytes(pendingOutput.splice(0).join("")));

    // A reply arrives after `write` has returned, as on a socket. No timer is used, so that the
    // fake also works under fake timers.
    const sendReply = (reply: FakeReply): void => {
      if (pendingOutput.push(encodeReply(reply)) === 1) {
        void Promise.resolve().then(flushOutput);
      }
    };

    const client = createClientState(password === undefined, sendReply);
    const requestDecoder = new ReplyDecoder((request) => {
      const command = expectArray(request).map(expectBytes);
      const errorText = errorTextByCommandName.get(command[0]?.toUpperCase() ?? "");
      sendReply(errorText ? createError(errorText) : runCommand(server, client, command));
    }, Infinity);

    const { stream, emitData, emitClose } = createByteStream({
      write: (bytes) => {
        if (isResponding) {
          requestDecoder.decode(bytes);
        }
      },
      close: () => {
        server.clients.delete(client);
        closeCallbacks.delete(emitClose);
      },
    });
    server.clients.add(client);
    closeCallbacks.add(emitClose);
    return stream;
  };

  return {
    connect,
    execute: (command) => {
      const reply = runCommand(server, administrator, command.map(String));
      if (reply instanceof ReplyError) {
        throw reply;
      }
      return reply;
    },
    failCommand: (commandName, errorText) =>
      void errorTextByCommandName.set(commandName.toUpperCase(), errorText),
    stopResponding: () => {
      isResponding = false;
    },
    closeConnections: () => closeCallbacks.forEach((closeConnection) => closeConnection()),
    clearFaults: () => {
      isResponding = true;
      errorTextByCommandName.clear();
    },
  };
};
