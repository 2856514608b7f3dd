import {
  type CommandLayerContext,
  KEY,
  createTestHelpers,
  interceptSender,
} from "__tests__/support/commandLayer/context";
import { SEED_LINES } from "__tests__/support/commandLayer/fixtures";
import { MAX_VALUE_LENGTH } from "config/limits";
import { asBytes } from "helpers/bytes";
import { KEY_TYPES } from "redis/commands/keyTypes";
import { openKey } from "redis/commands/openKey";
import { isReadOnlyCommand } from "redis/isReadOnlyCommand";
import { TruncatedString } from "redis/reply";

export const describeOpenKey = (context: CommandLayerContext) =>
  describe("openKey", () => {
    const { runCommand, openCollection } = createTestHelpers(context);

    it.each(KEY_TYPES)("opens a %s in one round trip", async (type) => {
      await runCommand(SEED_LINES[type]);
      let roundTripCount = 0;
      const sender = interceptSender(context.sender, () => (roundTripCount += 1));
      expect((await openKey(sender, KEY, type)).content.type).toBe(type);
      expect(roundTripCount).toBe(1);
    });

    it.each(KEY_TYPES)(
      "opens a %s with commands that a read-only connection allows",
      async (type) => {
        await runCommand(SEED_LINES[type]);
        const sentCommands = [];
        const sender = interceptSender(context.sender, (commands) =>
          sentCommands.push(...commands),
        );
        await openKey(sender, KEY, type);
        expect(sentCommands.filter((command) => !isReadOnlyCommand(command))).toEqual([]);
      },
    );

    it("returns the value, TTL and memory usage", async () => {
      await runCommand("SET key value EX 1000");
      expect(await openKey(context.sender, KEY, "string")).toEqual({
        typeName: "string",
        ttlMs: expect.closeTo(1_000_000, -5),
        memoryByteCount: expect.any(Number),
        content: { type: "string", value: "value" },
      });
    });

    it("returns a null TTL for a key without expiry", async () => {
      await runCommand("SET key value");
      expect((await openKey(context.sender, KEY, "string")).ttlMs).toBeNull();
    });

    it.each(KEY_TYPES)("returns null for a missing %s", async (type) => {
      expect(await openKey(context.sender, KEY, type)).toBeNull();
    });

    it.each(["string", "vectorset", undefined])(
      "opens the current type when the known type is %p",
      async (knownTypeName) => {
        await runCommand("HSET key field value");
        expect((await openKey(context.sender, KEY, knownTypeName)).content).toMatchObject({
          type: "hash",
          rows: [{ field: "field", value: "value" }],
        });
      },
    );

    it("drops the previous type's pattern when the type has changed", async () => {
      await runCommand("SADD key member");
      const hash = await openCollection("hash", { pattern: asBytes("other*") });
      expect(hash.rows).toHaveLength(1);
    });

    it.each([0, MAX_VALUE_LENGTH])("returns a string of %i bytes whole", async (length) => {
      await runCommand("SET key", "x".repeat(length));
      const { content } = await openKey(context.sender, KEY, "string");
      expect(content).toEqual({ type: "string", value: "x".repeat(length) });
    });

    it("truncates a string that is one byte over the limit", async () => {
      await runCommand("SET key", "x".repeat(MAX_VALUE_LENGTH + 1));
      const { content } = await openKey(context.sender, KEY, "string");
      const value = new TruncatedString(
        asBytes("x".repeat(MAX_VALUE_LENGTH)),
        MAX_VALUE_LENGTH + 1,
      );
      expect(content).toStrictEqual({ type: "string", value });
    });

    it("returns each score as its shortest exact text", async () => {
      await runCommand("ZADD key 0 a 1447852714123 b inf c -inf d 0.1 e 0.30000000000000004 f");
      const scores = (await openCollection("zset")).rows.map((row) => row.score);
      expect(scores).toEqual(["-inf", "0", "0.1", "0.30000000000000004", "1447852714123", "inf"]);
    });

    it("keeps the duplicate fields of a stream entry in order", async () => {
      await runCommand("XADD key * a 1 a 2");
      expect((await openCollection("stream")).rows[0].fields).toEqual([
        ["a", "1"],
        ["a", "2"],
      ]);
    });

    it("opens a stream that has no entries", async () => {
      await runCommand("XADD key 1-1 a 1");
      await runCommand("XDEL key 1-1");
      expect(await openCollection("stream")).toMatchObject({ rows: [], length: 0, cursor: null });
    });
  });
