import {
  type RedisServer,
  type RedisServerOptions,
  startRedisServer,
} from "dev/servers/redisServer";
import type { RedisClient } from "redis/RedisClient";

/**
 * Runs one real server for the enclosing `describe` block. The returned object has `server` and
 * an administrator's `client` while tests run, and the server is emptied before each test.
 */
export const setUpRedisServer = (options?: RedisServerOptions) => {
  const context = {} as { server: RedisServer; client: RedisClient };
  beforeAll(async () => {
    context.server = await startRedisServer(options);
    context.client = await context.server.connectClient();
  });
  beforeEach(() => context.client.send(["FLUSHALL"]));
  afterAll(() => context.server.stop());
  return context;
};
