import net from "node:net";

import { KEY, createTestHelpers } from "__tests__/support/commandLayer/context";
import {
  ALL_WRITES,
  GROWING_WRITES,
  NEW_KEY_CONTENTS,
  READ_LINES,
  REMOVING_WRITES,
  SEED_LINES,
} from "__tests__/support/commandLayer/fixtures";
import { SCRIPTING_MODES, setUpCommandLayer } from "__tests__/support/commandLayer/realServer";
import { LOOPBACK_HOST, listenOnLoopback } from "dev/servers/processes";
import { asBytes } from "helpers/bytes";
import { createKey } from "redis/commands/createKey";
import { deleteKey, deleteKeys } from "redis/commands/keyActions";
import { removeListItem } from "redis/commands/lists";
import { openKey } from "redis/commands/openKey";

/** A primary that never completes a handshake, so that its replica keeps its own data. */
const unresponsivePrimary = net.createServer((socket) => socket.destroy());
let primaryPort: number;
beforeAll(async () => (primaryPort = await listenOnLoopback(unresponsivePrimary)));
afterAll(() => void unresponsivePrimary.close());

describe.each(SCRIPTING_MODES)("error replies with $mode", ({ hasScripting }) => {
  const context = setUpCommandLayer(hasScripting);
  const { runCommand, openCollection } = createTestHelpers(context);

  const makeReplica = () => runCommand("REPLICAOF", LOOPBACK_HOST, primaryPort);
  const exhaustMemory = () => runCommand("CONFIG SET maxmemory 1");
  const denyWrites = () => context.setUserRules("-@write");

  afterEach(async () => {
    await runCommand("REPLICAOF NO ONE");
    await runCommand("CONFIG SET maxmemory 0");
  });

  describe.each([
    ["READONLY", "readOnlyReplica", makeReplica, ALL_WRITES],
    ["OOM", "outOfMemory", exhaustMemory, GROWING_WRITES],
    ["NOPERM", "noPermission", denyWrites, ALL_WRITES],
  ])("on %s", (prefix, code, causeFailure, writes) => {
    const expectedError = { code, message: expect.stringMatching(`^${prefix} `) };

    it.each(writes)("$name reports it and changes nothing", async ({ type, write }) => {
      await runCommand(SEED_LINES[type]);
      const { content } = await openKey(context.sender, KEY, type);
      const expectedValue = await runCommand(READ_LINES[type]);
      await causeFailure();
      await expect(write(context.sender, content)).rejects.toMatchObject(expectedError);
      expect(await runCommand(READ_LINES[type])).toEqual(expectedValue);
    });

    it.each(NEW_KEY_CONTENTS)(
      "creating a $type reports it and creates nothing",
      async (content) => {
        await causeFailure();
        const creation = createKey(context.sender, KEY, content, 1000);
        await expect(creation).rejects.toMatchObject(expectedError);
        expect(await runCommand("KEYS *")).toEqual([]);
      },
    );
  });

  it.each(REMOVING_WRITES)("$name still works when memory is full", async ({ type, write }) => {
    await runCommand(SEED_LINES[type]);
    const { content } = await openKey(context.sender, KEY, type);
    await exhaustMemory();
    await write(context.sender, content);
    expect(await runCommand(READ_LINES[type])).toEqual([]);
  });

  it("creates no key without its TTL when EXPIRE is denied", async () => {
    await context.setUserRules("-expire");
    await expect(createKey(context.sender, KEY, NEW_KEY_CONTENTS[1], 1000)).rejects.toMatchObject({
      code: "noPermission",
      message: expect.stringContaining("'expire'"),
    });
    expect(await runCommand("KEYS *")).toEqual([]);
  });

  it("leaves no marker in a list when LREM is denied", async () => {
    await runCommand("RPUSH key a b a");
    const list = await openCollection("list");
    await context.setUserRules("-lrem");
    await expect(removeListItem(context.sender, list, list.rows[2])).rejects.toMatchObject({
      code: hasScripting ? "noPermission" : "listItemNotUnique",
    });
    expect(await runCommand("LRANGE key 0 -1")).toEqual(["a", "b", "a"]);
  });

  it("creates a collection for a user who is limited to a prefix", async () => {
    await context.setUserRules("resetkeys", "~app:*");
    await createKey(context.sender, asBytes("app:1"), NEW_KEY_CONTENTS[1], 1000);
    expect(await runCommand("KEYS *")).toEqual(["app:1"]);
  });

  it("opens a key without its memory usage when MEMORY is denied", async () => {
    await runCommand("SET key value");
    await context.setUserRules("-memory");
    expect((await openKey(context.sender, KEY, "string")).memoryByteCount).toBeNull();
  });

  it.each(["-unlink", "-del"])("deletes a key for a user with %s", async (rule) => {
    await runCommand("SET key value");
    await context.setUserRules(rule);
    await deleteKey(context.sender, KEY);
    expect(await runCommand("EXISTS key")).toBe(0);
  });

  it("keeps using UNLINK after a key that the user may not access", async () => {
    await runCommand("MSET other value app:1 value");
    await context.setUserRules("resetkeys", "~app:*", "-del");
    const outcomes = await deleteKeys(context.sender, ["other", "app:1"].map(asBytes));
    expect(outcomes).toMatchObject([{ code: "noPermission" }, "deleted"]);
  });
});
