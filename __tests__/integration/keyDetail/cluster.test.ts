import { sendWords } from "__tests__/support/commandLayer/context";
import { setUpHeadlessApp } from "__tests__/support/headlessApp";
import { showKey } from "__tests__/support/keyDetail";
import { waitUntil } from "__tests__/support/waitUntil";
import { findFreePort } from "dev/servers/processes";
import { type RedisServer, startRedisServer } from "dev/servers/redisServer";
import { describeError } from "i18n/describeError";

const SLOT_COUNT = 16_384;
/** The cluster bus listens on the node's port plus 10,000. */
const MAX_NODE_PORT = 55_535;

const app = setUpHeadlessApp();
const nodes: RedisServer[] = [];
afterAll(() => Promise.all(nodes.map((node) => node.stop())));

const startNode = async () => {
  let port = Infinity;
  while (port > MAX_NODE_PORT) {
    port = await findFreePort();
  }
  const node = await startRedisServer({ port, serverArguments: ["--cluster-enabled", "yes"] });
  nodes.push(node);
  return { node, client: await node.connectClient() };
};

it("names the cluster node that owns the opened key", async () => {
  const [owner, other] = [await startNode(), await startNode()];
  await sendWords(owner.client, "CLUSTER", "ADDSLOTS", ...Array(SLOT_COUNT).keys());
  await sendWords(other.client, "CLUSTER", "MEET", owner.node.host, owner.node.port);
  await waitUntil(async () =>
    String(await other.client.send(["CLUSTER", "INFO"])).includes("cluster_state:ok"),
  );

  const { getState } = await showKey(await app.openSession(other.node));
  expect(describeError(getState().loadError).message).toContain(
    `${owner.node.host}:${owner.node.port}`,
  );
});
