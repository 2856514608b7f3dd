import { DEFAULT_DATABASE_COUNT } from "config/limits";
import type { ArgumentReader } from "dev/fakeRedis/ArgumentReader";
import { Database } from "dev/fakeRedis/Database";
import type { FakeReply } from "dev/fakeRedis/replies";

export interface ServerState {
  databases: Database[];
  clients: Set<ClientState>;
  password: string | undefined;
  startTime: number;
  commandCount: number;
}

export interface ClientState {
  databaseIndex: number;
  isAuthenticated: boolean;
  channels: Set<string>;
  patterns: Set<string>;
  /** The commands queued since MULTI, or undefined outside a transaction. */
  queuedCommands: string[][] | undefined;
  /** Sends `reply` outside the one reply that each command gets. */
  pushReply: (reply: FakeReply) => void;
}

export interface CommandContext {
  server: ServerState;
  client: ClientState;
  database: Database;
  args: ArgumentReader;
}

/** Handlers by upper-case command name. */
export type CommandTable = Record<string, (context: CommandContext) => FakeReply>;

export const createServerState = (password: string | undefined): ServerState => ({
  databases: Array.from({ length: DEFAULT_DATABASE_COUNT }, () => new Database()),
  clients: new Set(),
  password,
  startTime: Date.now(),
  commandCount: 0,
});

export const createClientState = (
  isAuthenticated: boolean,
  pushReply: ClientState["pushReply"],
): ClientState => ({
  databaseIndex: 0,
  isAuthenticated,
  channels: new Set(),
  patterns: new Set(),
  queuedCommands: undefined,
  pushReply,
});
