import { KEY, createTestHelpers } from "__tests__/support/commandLayer/context";
import { SCRIPTING_MODES, setUpCommandLayer } from "__tests__/support/commandLayer/realServer";
import { MAX_VALUE_LENGTH, MEGABYTE } from "config/limits";
import { SAMPLE_COMMANDS } from "dev/sampleData";
import { asBytes } from "helpers/bytes";
import { saveHashField } from "redis/commands/hashes";
import { renameKey, setKeyTtl } from "redis/commands/keyActions";
import { openKey } from "redis/commands/openKey";
import { ReplyError } from "redis/errors";
import { StatusReply } from "redis/reply";
import { fetchInfo } from "redis/serverInfo";

const NEW = asBytes("new");

describe.each(SCRIPTING_MODES)("hash field TTLs with $mode", ({ hasScripting }) => {
  const context = setUpCommandLayer(hasScripting);
  const { runCommand, openCollection, raceWrite } = createTestHelpers(context);

  const hasCommand = async (name: string) => (await runCommand("COMMAND INFO", name))[0] !== null;

  /** Gives the field a TTL, or the key on a server without field TTLs; returns a reader of it. */
  const seedExpiringField = async () => {
    await runCommand("HSET key field old");
    if (await hasCommand("HEXPIRE")) {
      await runCommand("HEXPIRE key 1000 FIELDS 1 field");
      return async () => (await runCommand("HTTL key FIELDS 1 field"))[0];
    }
    await runCommand("EXPIRE key 1000");
    return () => runCommand("TTL key");
  };

  const saveField = async (sender = context.sender) => {
    const hash = await openCollection("hash");
    await saveHashField(sender, hash, hash.rows[0], NEW);
  };

  it("keeps the TTL of a saved field", async () => {
    const readTtl = await seedExpiringField();
    await saveField();
    expect(await runCommand("HGET key field")).toBe(NEW);
    expect(await readTtl()).toBeGreaterThan(900);
  });

  it("keeps the TTL of a saved field without HSETEX", async () => {
    const readTtl = await seedExpiringField();
    await context.setUserRules(...((await hasCommand("HSETEX")) ? ["-hsetex"] : []));
    await saveField();
    expect(await runCommand("HGET key field")).toBe(NEW);
    expect(await readTtl()).toBeGreaterThan(900);
  });

  it("saves a field only if it may restore the TTL", async () => {
    const readTtl = await seedExpiringField();
    const hasFieldTtls = await hasCommand("HPEXPIREAT");
    await context.setUserRules("-@write", "+hset");
    const errorCode = await saveField().catch((error) => error.code);
    expect(errorCode).toBe(hasFieldTtls ? "noPermission" : undefined);
    expect(await runCommand("HGET key field")).toBe(hasFieldTtls ? "old" : NEW);
    expect(await readTtl()).toBeGreaterThan(900);
  });

  it("does not recreate a key that is deleted after the comparison", async () => {
    await runCommand("HSET key field old");
    const save = saveField(raceWrite("HSETEX", "DEL key"));
    await expect(save).rejects.toMatchObject({ code: "keyGone" });
    expect(await runCommand("EXISTS key")).toBe(0);
  });
});

describe("opening keys on a real server", () => {
  const context = setUpCommandLayer(true);
  const { runCommand, openCollection } = createTestHelpers(context);

  const readOutputByteCount = async () =>
    Number((await fetchInfo(context.otherClient, "STATS")).get("total_net_output_bytes").value);

  it("transfers about 1 MB of a 100 MB string", async () => {
    await runCommand("SETRANGE key", 100 * MEGABYTE - 1, "x");
    const initialByteCount = await readOutputByteCount();
    const { content } = await openKey(context.sender, KEY, "string");
    expect(content).toMatchObject({ value: { length: 100 * MEGABYTE } });
    expect((await readOutputByteCount()) - initialByteCount).toBeLessThan(MAX_VALUE_LENGTH * 1.1);
  });

  it("reads one page of a hash with 1,000,000 fields", async () => {
    const script = "for i = ARGV[1], ARGV[1] + 99999 do redis.call('HSET', KEYS[1], i, i) end";
    for (let firstField = 0; firstField < 1_000_000; firstField += 100_000) {
      await runCommand("EVAL", script, 1, KEY, firstField);
    }
    const hash = await openCollection("hash");
    expect(hash.length).toBe(1_000_000);
    expect(hash.rows.length).toBeLessThan(200);
  });

  /** Creates a vector set, or a set that TYPE reports as one on a server without that type. */
  const seedVectorSet = async () => {
    if ((await runCommand("COMMAND INFO VADD"))[0] !== null) {
      await runCommand("VADD key VALUES 2 0.1 0.2 element");
      return context.sender;
    }
    await runCommand("SADD key element");
    const replaceType = (reply) =>
      reply instanceof StatusReply ? new StatusReply(asBytes("vectorset")) : reply;
    return {
      send: (command) => context.sender.send(command),
      pipeline: async (commands) => (await context.sender.pipeline(commands)).map(replaceType),
    };
  };

  it.each(["vectorset", "hash"])(
    "opens a vector set that is known as a %s, after a TTL change and a rename",
    async (knownTypeName) => {
      const sender = await seedVectorSet();
      await setKeyTtl(sender, KEY, 1000);
      await renameKey(sender, KEY, NEW);
      expect(await openKey(sender, NEW, knownTypeName)).toMatchObject({
        typeName: "vectorset",
        ttlMs: expect.any(Number),
        content: { type: "other" },
      });
    },
  );

  it("accepts every sample command", async () => {
    const replies = await context.otherClient.pipeline(SAMPLE_COMMANDS);
    expect(replies.filter((reply) => reply instanceof ReplyError)).toEqual([]);
  });
});
