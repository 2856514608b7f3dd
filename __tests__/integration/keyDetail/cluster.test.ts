import {
  type ClusterNode,
  startClusterNode,
  startRedirectingNode,
} from "__tests__/support/clusterNode";
import { setUpHeadlessApp } from "__tests__/support/headlessApp";
import { createBrowserDriver } from "__tests__/support/keyBrowser";
import { showKey } from "__tests__/support/keyDetail";
import { runLine } from "__tests__/support/runLine";
import { asBytes } from "helpers/bytes";
import { describeError } from "i18n/describeError";
import { type NewKeyContent, createKey } from "redis/commands/createKey";

const HASH: NewKeyContent = { type: "hash", fields: [[asBytes("qty"), asBytes("2")]] };

const app = setUpHeadlessApp();
let owner: ClusterNode;
let otherNode: ClusterNode;

beforeAll(async () => {
  owner = await startClusterNode();
  otherNode = await startRedirectingNode(owner);
});
afterAll(() => Promise.all([owner.server.stop(), otherNode.server.stop()]));

describe("a key of another cluster node", () => {
  const getOwnerAddress = () => `${owner.server.host}:${owner.server.port}`;

  it("names its owner when it is opened", async () => {
    const { getState } = await showKey(await app.openSession(otherNode.server));
    expect(describeError(getState().loadError).message).toContain(getOwnerAddress());
  });

  it("names its owner when it is searched by its full name", async () => {
    const { getState, searchPattern } = createBrowserDriver(
      await app.openSession(otherNode.server),
    );
    await getState().setVisible(true);
    await searchPattern("cart:9");
    expect(getState().progress.redirection?.details.address).toBe(getOwnerAddress());
  });

  it("names its owner when it is created", async () => {
    const { keyDetail } = await app.openSession(otherNode.server);
    const newKey = { name: asBytes("cart:9"), content: HASH, ttlSeconds: undefined };
    const error = await keyDetail
      .getState()
      .createKey(newKey, 0)
      .catch((thrown) => thrown);
    expect(describeError(error).message).toContain(getOwnerAddress());
  });
});

it.each(["cart:1", "cart:{2}"])("creates %s on a cluster node without scripting", async (name) => {
  await runLine(owner.client, "ACL SETUSER app reset on nopass ~* +@read +@write");
  await createKey(await owner.server.connectClient({ username: "app" }), asBytes(name), HASH, 1000);
  expect(await runLine(owner.client, "HGETALL", name)).toEqual(["qty", "2"]);
});
