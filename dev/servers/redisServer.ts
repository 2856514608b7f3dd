import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { nodeSockets } from "dev/adapters/nodeSockets";
import { LOOPBACK_HOST, findFreePort, startServerProcess } from "dev/servers/processes";
import { RedisClient, type RedisClientOptions } from "redis/RedisClient";
import type { Credentials } from "redis/handshake";

export const REDIS_SERVER_PATH = process.env.REDIS_SERVER_PATH ?? "redis-server";

export interface RedisServer {
  host: string;
  port: number;
  /** Opens a plaintext client on DB 0. `stop` closes it. */
  connectClient: (credentials?: Credentials, options?: RedisClientOptions) => Promise<RedisClient>;
  stop: () => Promise<void>;
}

export interface RedisServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Extra command-line arguments, such as `["--databases", "32"]`. */
  serverArguments?: readonly string[];
  /** The log line to wait for. By default, the one that says that the server is ready. */
  readyPattern?: RegExp;
}

/** Starts a real server on the loopback interface, with no persistence. */
export const startRedisServer = async (options: RedisServerOptions = {}): Promise<RedisServer> => {
  const address = { host: LOOPBACK_HOST, port: options.port ?? (await findFreePort()) };
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "keyloft-redis-"));
  const serverProcess = await startServerProcess(
    REDIS_SERVER_PATH,
    [
      ...["--bind", address.host, "--port", String(address.port)],
      ...["--dir", dataDirectory, "--save", ""],
      ...(options.serverArguments ?? []),
    ],
    options.readyPattern ?? /Ready to accept connections/i,
  );
  const clients: RedisClient[] = [];

  return {
    ...address,
    connectClient: async (credentials = {}, clientOptions = {}) => {
      const stream = await nodeSockets.connect(address, undefined, new AbortController().signal);
      const client = new RedisClient(stream, clientOptions);
      clients.push(client);
      await client.connect(credentials, 0);
      return client;
    },
    stop: async () => {
      clients.forEach((client) => client.close());
      await serverProcess.stop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
};
