import { waitUntil } from "__tests__/support/waitUntil";
import { findFreePort } from "dev/servers/processes";
import { startRedisServer } from "dev/servers/redisServer";
import { expectBytes } from "redis/reply";

/** A node also listens on its port plus 10,000. */
const MAX_NODE_PORT = 55_535;
const SLOT_COUNT = 16_384;

/** Starts a cluster of one node that owns every slot. The caller stops `server`. */
export const startClusterNode = async () => {
  let port = await findFreePort();
  while (port > MAX_NODE_PORT) {
    port = await findFreePort();
  }
  const server = await startRedisServer({ port, serverArguments: ["--cluster-enabled", "yes"] });
  const client = await server.connectClient();
  await client.send(["CLUSTER", "ADDSLOTS", ...Array(SLOT_COUNT).keys()]);
  await waitUntil(async () =>
    expectBytes(await client.send(["CLUSTER", "INFO"])).includes("cluster_state:ok"),
  );
  return { server, client };
};
