import { runLine } from "__tests__/support/runLine";
import { waitUntil } from "__tests__/support/waitUntil";
import { startRedisServer } from "dev/servers/redisServer";
import { expectBytes } from "redis/reply";

const SLOT_COUNT = 16_384;

const startUnassignedNode = async () => {
  const server = await startRedisServer({ serverArguments: ["--cluster-enabled", "yes"] });
  return { server, client: await server.connectClient() };
};

export type ClusterNode = Awaited<ReturnType<typeof startUnassignedNode>>;

const waitForCluster = ({ client }: ClusterNode) =>
  waitUntil(async () =>
    expectBytes(await client.send(["CLUSTER", "INFO"])).includes("cluster_state:ok"),
  );

/** Starts a cluster of one node that owns every slot. The caller stops `server`. */
export const startClusterNode = async () => {
  const node = await startUnassignedNode();
  await node.client.send(["CLUSTER", "ADDSLOTS", ...Array(SLOT_COUNT).keys()]);
  await waitForCluster(node);
  return node;
};

/** Starts a node without slots, which redirects every key to `owner`. The caller stops `server`. */
export const startRedirectingNode = async (owner: ClusterNode) => {
  const node = await startUnassignedNode();
  await runLine(node.client, "CLUSTER MEET", owner.server.host, owner.server.port);
  await waitForCluster(node);
  return node;
};
