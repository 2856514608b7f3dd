import fc from "fast-check";

import { startClusterNode } from "__tests__/support/clusterNode";
import { createBrowserDriver, setUpKeyBrowser } from "__tests__/support/keyBrowser";
import { runLine } from "__tests__/support/runLine";
import { waitUntil } from "__tests__/support/waitUntil";
import { hasErrorCode } from "helpers/AppError";
import { asBytes } from "helpers/bytes";
import { matchesPattern } from "redis/keyPattern";
import { expectArray } from "redis/reply";

const { app, redis, runCommand, setKeys, openBrowser, openBrowserAs } = setUpKeyBrowser({
  serverArguments: ["--lua-time-limit", "10"],
});

describe("a restricted user", () => {
  beforeEach(() => setKeys("app:1", "secret:1"));

  it("browses without the dangerous commands", async () => {
    const { getNames } = await openBrowserAs("~* +@all -@dangerous");
    expect(getNames()).toEqual(["app:1", "secret:1"]);
  });

  it("sees no access on keys outside the allowed pattern", async () => {
    const { getSummary } = await openBrowserAs("~app:* +@all");
    expect(getSummary("app:1")).toMatchObject({ type: "string" });
    expect(getSummary("secret:1")).toMatchObject({ error: { code: "noPermission" } });
  });

  it("browses without DBSIZE", async () => {
    const { getState } = await openBrowserAs("~* +@all -dbsize");
    expect(getState()).toMatchObject({ keyCount: 2, totalKeyCount: undefined, error: undefined });
  });

  it("sees the type but no expiry without PTTL", async () => {
    const { getSummary } = await openBrowserAs("~* +@all -pttl");
    expect(getSummary("app:1")).toEqual({ kind: "found", type: "string", expiresAt: undefined });
  });

  it("gets the denial, not an empty result, without SCAN", async () => {
    const { getState } = await openBrowserAs("~* +@all -scan");
    expect(getState()).toMatchObject({
      error: { code: "noPermission" },
      progress: { isComplete: false },
    });
  });

  it("finds a key by its full name without SCAN", async () => {
    const { getState, getNames, searchPattern } = await openBrowserAs("~* +@all -scan");
    await searchPattern("app:1");
    expect(getNames()).toEqual(["app:1"]);
    expect(getState().error).toBeUndefined();
  });
});

describe("a server that is busy with a script", () => {
  it("reports BUSY, and loads when the list is visible again after SCRIPT KILL", async () => {
    await setKeys("key");
    const scriptClient = await redis.server.connectClient();
    const script = runLine(scriptClient, "EVAL", "while true do end", 0).catch(() => undefined);
    await waitUntil(() =>
      runCommand("PING").then(
        () => false,
        (error) => hasErrorCode(error, "busy"),
      ),
    );
    const { getState, getNames } = await openBrowser();
    const { error } = getState();

    await getState().setVisible(false);
    await runCommand("SCRIPT KILL");
    await script;
    await getState().setVisible(true);

    expect(error).toMatchObject({ code: "busy" });
    expect(getNames()).toEqual(["key"]);
  });
});

describe("a cluster node", () => {
  let node: Awaited<ReturnType<typeof startClusterNode>>;
  beforeAll(async () => {
    node = await startClusterNode();
  });
  afterAll(() => node.server.stop());

  it("lists and deletes keys of different slots", async () => {
    await node.client.pipeline(["a", "b", "c"].map((name) => ["SET", asBytes(name), 1]));
    const { getState, getNames } = createBrowserDriver(await app.openSession(node.server));
    await getState().setVisible(true);
    expect(getNames()).toEqual(["a", "b", "c"]);

    await getState().prepareDeleteMatching();
    await getState().bulkDelete.getState().confirm();
    expect(await node.client.send(["DBSIZE"])).toBe(0);
  });
});

describe("matchesPattern", () => {
  it("agrees with SCAN MATCH on random patterns", async () => {
    const createText = (characters: string) =>
      fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 6 }).map(asBytes);
    const names = [...new Set(fc.sample(createText("abc-^[]\\*"), { seed: 1, numRuns: 300 }))];
    await setKeys(...names);

    const property = fc.asyncProperty(createText("abc-^[]\\*?"), async (pattern) => {
      const [, matches] = expectArray(await runCommand("SCAN 0 COUNT 10000 MATCH", pattern));
      expect(names.filter((name) => matchesPattern(pattern, name)).sort()).toEqual(
        expectArray(matches).sort(),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
