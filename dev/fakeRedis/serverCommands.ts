import { formatInfo } from "dev/fakeRedis/info";
import { getSubscriptionCount } from "dev/fakeRedis/pubSubCommands";
import { OK, createError, createStatus } from "dev/fakeRedis/replies";
import type { CommandTable } from "dev/fakeRedis/serverState";
import { matchesPattern } from "redis/keyPattern";

const DEFAULT_USERNAME = "default";

export const SERVER_COMMANDS: CommandTable = {
  AUTH: ({ server, client, args }) => {
    const [password, username = DEFAULT_USERNAME] = args.readRest().reverse();
    if (server.password === undefined) {
      throw createError(
        "ERR AUTH <password> called without any password configured for the default user.",
      );
    }
    if (username !== DEFAULT_USERNAME || password !== server.password) {
      throw createError("WRONGPASS invalid username-password pair or user is disabled.");
    }
    client.isAuthenticated = true;
    return OK;
  },
  SELECT: ({ server, client, args }) => {
    const databaseIndex = args.readInteger();
    if (!server.databases[databaseIndex]) {
      throw createError("ERR DB index is out of range");
    }
    client.databaseIndex = databaseIndex;
    return OK;
  },
  PING: ({ client, args }) => {
    const message = args.hasMore ? args.read() : undefined;
    return getSubscriptionCount(client) > 0
      ? ["pong", message ?? ""]
      : (message ?? createStatus("PONG"));
  },
  ECHO: ({ args }) => args.read(),
  TIME: () => [Math.floor(Date.now() / 1000), (Date.now() % 1000) * 1000].map(String),
  INFO: ({ server, args }) => formatInfo(server, args.hasMore ? args.readRest() : ["default"]),
  DBSIZE: ({ database }) => database.getLiveEntries().length,
  FLUSHDB: ({ database }) => {
    database.entries.clear();
    return OK;
  },
  FLUSHALL: ({ server }) => {
    server.databases.forEach((database) => database.entries.clear());
    return OK;
  },
  "CONFIG GET": ({ server, args }) =>
    matchesPattern(args.read().toLowerCase(), "databases")
      ? ["databases", String(server.databases.length)]
      : [],
};
