import {
  type CommandLayerContext,
  KEY,
  createTestHelpers,
  interceptSender,
} from "__tests__/support/commandLayer/context";
import {
  ALL_WRITES,
  GROWING_WRITES,
  READ_LINES,
  REMOVING_WRITES,
  SEED_LINES,
} from "__tests__/support/commandLayer/fixtures";
import { MAX_VALUE_LENGTH } from "config/limits";
import { asBytes } from "helpers/bytes";
import { hasOnlyLastElement, isKeyRemoved } from "redis/commands/collection";
import { addHashField, saveHashField } from "redis/commands/hashes";
import { openKey } from "redis/commands/openKey";
import { addSetMember, removeSetMember } from "redis/commands/sets";
import { addSortedSetMember, saveSortedSetScore } from "redis/commands/sortedSets";
import { addStreamEntry } from "redis/commands/streams";
import { saveString } from "redis/commands/strings";

const [A, MINE, THEIRS] = ["a", "mine", "theirs"].map(asBytes);

export const describeWrites = (context: CommandLayerContext) => {
  const { runCommand, openCollection, raceWrite } = createTestHelpers(context);

  const seedAndOpen = async (type) => {
    await runCommand(SEED_LINES[type]);
    return (await openKey(context.sender, KEY, type)).content;
  };

  describe.each(ALL_WRITES)("$name", ({ type, write }) => {
    it("does not recreate a key that is gone", async () => {
      const content = await seedAndOpen(type);
      await runCommand("DEL key");
      await expect(write(context.sender, content)).rejects.toMatchObject({ code: "keyGone" });
      expect(await runCommand("EXISTS key")).toBe(0);
    });

    it("leaves a key that has changed type", async () => {
      const content = await seedAndOpen(type);
      const newType = type === "string" ? "list" : "string";
      await runCommand("DEL key");
      await runCommand(SEED_LINES[newType]);
      const expectedValue = await runCommand(READ_LINES[newType]);
      await expect(write(context.sender, content)).rejects.toMatchObject({ code: "typeChanged" });
      expect(await runCommand(READ_LINES[newType])).toEqual(expectedValue);
    });
  });

  describe("writes", () => {
    it.each(GROWING_WRITES)(
      "$name changes the value and keeps the TTL",
      async ({ type, write }) => {
        const content = await seedAndOpen(type);
        const initialValue = await runCommand(READ_LINES[type]);
        await runCommand("EXPIRE key 1000");
        await write(context.sender, content);
        expect(await runCommand(READ_LINES[type])).not.toEqual(initialValue);
        expect(await runCommand("TTL key")).toBeGreaterThan(900);
      },
    );

    it.each(REMOVING_WRITES)("$name reports whether the key went too", async ({ type, write }) => {
      const collection = await seedAndOpen(type);
      const emptied = await write(context.sender, collection);
      const isGone = (await runCommand("EXISTS key")) === 0;
      expect(isGone).toBe(type !== "stream");
      expect([hasOnlyLastElement(collection), isKeyRemoved(emptied)]).toEqual([isGone, isGone]);
    });

    it.each(GROWING_WRITES)(
      "$name needs at most one more round trip without a script",
      async ({ type, write }) => {
        let roundTripCount = 0;
        const sender = interceptSender(context.sender, () => (roundTripCount += 1));
        // The first write finds out which commands are unavailable.
        await write(sender, await seedAndOpen(type));
        await runCommand("DEL key");
        roundTripCount = 0;
        await write(sender, await seedAndOpen(type));
        expect(roundTripCount).toBeLessThanOrEqual(context.hasScripting ? 1 : 2);
      },
    );

    it("sends EVAL again only where scripting is available", async () => {
      await runCommand("SET key a");
      const commandNames = [];
      const sender = interceptSender(context.sender, ([[name]]) => commandNames.push(name));
      await saveString(sender, KEY, MINE, A);
      await saveString(sender, KEY, A, MINE);
      const evalCount = commandNames.filter((name) => name === "EVAL").length;
      expect(evalCount).toBe(context.hasScripting ? 2 : 1);
    });

    it.each([
      ["hash", "fieldExists", (hash) => addHashField(context.sender, hash, A, MINE)],
      ["set", "memberExists", (set) => addSetMember(context.sender, set, A)],
      ["zset", "memberExists", (zset) => addSortedSetMember(context.sender, zset, A, 2)],
    ])("refuses to add an existing element to a %s", async (type, code, addElement) => {
      const collection = await seedAndOpen(type);
      const expectedValue = await runCommand(READ_LINES[type]);
      await expect(addElement(collection)).rejects.toMatchObject({ code });
      expect(await runCommand(READ_LINES[type])).toEqual(expectedValue);
    });

    it("drops the row of a member that another client has already removed", async () => {
      await runCommand("SADD key a b");
      const set = await openCollection("set");
      await runCommand("SREM key", set.rows[0].id);
      const updated = await removeSetMember(context.sender, set, set.rows[0]);
      expect(updated).toMatchObject({ rows: [set.rows[1]], length: 1 });
    });
  });

  describe("saveString", () => {
    it.each(["theirs", "a and more", ""])("reports a conflict with %p", async (currentValue) => {
      await runCommand("SET key", currentValue);
      const save = saveString(context.sender, KEY, MINE, A);
      await expect(save).rejects.toMatchObject({ code: "conflict", currentValue });
      expect(await runCommand("GET key")).toBe(currentValue);
    });

    it("reports a conflict when a value of the maximum length has grown", async () => {
      const loadedValue = asBytes("x".repeat(MAX_VALUE_LENGTH));
      await runCommand("SET key", `${loadedValue}x`);
      const save = saveString(context.sender, KEY, MINE, loadedValue);
      await expect(save).rejects.toMatchObject({ code: "conflict" });
    });

    it("does not recreate a key that is deleted just before the write", async () => {
      await runCommand("SET key a");
      const save = saveString(raceWrite("SET", "DEL key"), KEY, MINE, A);
      await expect(save).rejects.toMatchObject({ code: "keyGone" });
      expect(await runCommand("EXISTS key")).toBe(0);
    });

    it("leaves a key that changes type just before the write", async () => {
      await runCommand("SET key a");
      await runCommand("RPUSH list item");
      const save = saveString(raceWrite("SET", "RENAME list key"), KEY, MINE, A);
      await expect(save).rejects.toMatchObject({ code: "typeChanged" });
      expect(await runCommand("LRANGE key 0 -1")).toEqual(["item"]);
    });
  });

  describe("hash writes", () => {
    describe.each([
      ["HSET key a theirs", THEIRS],
      ["HDEL key a", null],
    ])("after %s", (line, currentValue) => {
      const openAndChange = async () => {
        await runCommand("HSET key a loaded b other");
        const hash = await openCollection("hash");
        await runCommand(line);
        return hash;
      };

      it("reports a conflict with the current value", async () => {
        const hash = await openAndChange();
        const save = saveHashField(context.sender, hash, hash.rows[0], MINE);
        await expect(save).rejects.toMatchObject({ code: "conflict", currentValue });
        expect(await runCommand("HGET key a")).toBe(currentValue);
      });

      it("overwrites when given the current value", async () => {
        const hash = await openAndChange();
        await saveHashField(context.sender, hash, hash.rows[0], MINE, currentValue);
        expect(await runCommand("HGET key a")).toBe(MINE);
      });
    });

    it("refuses a field that appears just before the write", async () => {
      const hash = await seedAndOpen("hash");
      const addition = addHashField(raceWrite("HSETNX", "HSET key mine theirs"), hash, MINE, MINE);
      await expect(addition).rejects.toMatchObject({ code: "fieldExists" });
      expect(await runCommand("HGET key mine")).toBe(THEIRS);
    });

    it("refuses to replace a value that was truncated", async () => {
      await runCommand("HSET key a", "x".repeat(MAX_VALUE_LENGTH + 1));
      const hash = await openCollection("hash");
      const save = saveHashField(context.sender, hash, hash.rows[0], MINE);
      await expect(save).rejects.toMatchObject({ code: "valueTooLarge" });
    });
  });

  describe("saveSortedSetScore", () => {
    it.each(["0.1", "inf", "-inf", "1e300", "9007199254740993"])(
      "replaces the score %s without a false conflict",
      async (score) => {
        await runCommand("ZADD key", score, "a");
        const sortedSet = await openCollection("zset");
        await saveSortedSetScore(context.sender, sortedSet, sortedSet.rows[0], -2.5);
        expect(await runCommand("ZSCORE key a")).toBe("-2.5");
      },
    );

    it("reports a conflict with the current score", async () => {
      const sortedSet = await seedAndOpen("zset");
      await runCommand("ZADD key 0.1 a");
      const save = saveSortedSetScore(context.sender, sortedSet, sortedSet.rows[0], 5);
      await expect(save).rejects.toMatchObject({ code: "conflict", currentValue: "0.1" });
    });

    it("does not recreate a key that is deleted just before the write", async () => {
      const sortedSet = await seedAndOpen("zset");
      const save = saveSortedSetScore(
        raceWrite("ZADD", "DEL key"),
        sortedSet,
        sortedSet.rows[0],
        5,
      );
      await expect(save).rejects.toMatchObject({ code: "keyGone" });
      expect(await runCommand("EXISTS key")).toBe(0);
    });
  });

  describe("addStreamEntry", () => {
    it("returns the new entry first, with the ID that the server assigned", async () => {
      const stream = await seedAndOpen("stream");
      const { rows } = await addStreamEntry(context.sender, stream, { fields: [[A, MINE]] });
      expect(await runCommand("XREVRANGE key + - COUNT 1")).toEqual([[rows[0].id, [A, MINE]]]);
    });

    it.each([
      ["1-1", "streamIdTooSmall"],
      ["MAXLEN", "invalidStreamId"],
      ["99999999999999999999999", "invalidStreamId"],
    ])("refuses the ID %s with %s", async (id, code) => {
      const stream = await seedAndOpen("stream");
      const entry = {
        id: asBytes(id),
        fields: [
          [asBytes("0"), asBytes("*")],
          [A, A],
        ],
      } as const;
      await expect(addStreamEntry(context.sender, stream, entry)).rejects.toMatchObject({ code });
      expect(await runCommand("XLEN key")).toBe(1);
    });
  });
};
