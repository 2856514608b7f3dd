import {
  type CommandLayerContext,
  createNames,
  createTestHelpers,
} from "__tests__/support/commandLayer/context";
import { asBytes } from "helpers/bytes";
import { loadNextPage, queryCollection } from "redis/commands/paging";
import { addSortedSetMember, saveSortedSetScore } from "redis/commands/sortedSets";

const getIds = ({ rows }) => rows.map((row) => row.id);
const getValues = ({ rows }) => rows.map((row) => row.value);

export const describePaging = (context: CommandLayerContext) =>
  describe("paging", () => {
    const { runCommand, openCollection, loadAllPages } = createTestHelpers(context);

    const seedNames = {
      hash: (names: string[]) =>
        runCommand("HSET key", ...names.flatMap((name) => [name, "value"])),
      set: (names: string[]) => runCommand("SADD key", ...names),
      zset: (names: string[]) =>
        runCommand("ZADD key", ...names.flatMap((name, rank) => [rank, name])),
      list: (names: string[]) => runCommand("RPUSH key", ...names),
    };
    const seedStream = (entryCount: number) =>
      Promise.all(
        createNames("1-", entryCount).map((id) => runCommand("XADD key", id, "field", id)),
      );

    it.each(["hash", "set", "zset"] as const)("loads each element of a %s once", async (type) => {
      const names = createNames("name", 700);
      await seedNames[type](names);
      const collection = await loadAllPages(await openCollection(type));
      expect(getIds(collection).sort()).toEqual(names.sort());
    });

    it.each(["list", "zset"] as const)("loads a %s in pages of 100", async (type) => {
      await seedNames[type](createNames("name", 250));
      const firstPage = await openCollection(type);
      const secondPage = await loadNextPage(context.sender, firstPage);
      expect([firstPage.rows.length, secondPage.rows.length]).toEqual([100, 200]);
    });

    it("has no cursor after a list that fills exactly one page", async () => {
      await seedNames.list(createNames("name", 100));
      expect((await openCollection("list")).cursor).toBeNull();
    });

    it("loads a stream in pages of 50, newest first", async () => {
      await seedStream(120);
      const firstPage = await openCollection("stream");
      expect(firstPage.rows).toHaveLength(50);
      expect(getIds(await loadAllPages(firstPage))).toEqual(createNames("1-", 120).reverse());
    });

    it("reverses a list and keeps the indexes from the head", async () => {
      const names = createNames("name", 250);
      await seedNames.list(names);
      const list = await loadAllPages(await openCollection("list", { isReversed: true }));
      expect(list.rows).toMatchObject(names.map((value, index) => ({ index, value })).reverse());
    });

    it("reverses a sorted set", async () => {
      await seedNames.zset(createNames("name", 250));
      const sortedSet = await loadAllPages(await openCollection("zset", { isReversed: true }));
      expect(getIds(sortedSet)).toEqual(createNames("name", 250).reverse());
    });

    it.each(["hash", "set", "zset"] as const)(
      "continues through empty pages of a %s to the only match",
      async (type) => {
        await seedNames[type](createNames("name", 7000));
        const query = { pattern: asBytes("name6999") };
        const matches = await queryCollection(context.sender, await openCollection(type), query);
        expect(matches).toMatchObject({ rows: [{ id: "name6999" }], length: 7000 });
      },
    );

    it("stops a filter that has found nothing when its signal is aborted", async () => {
      await seedNames.set(createNames("name", 7000));
      const [set, query] = [await openCollection("set"), { pattern: asBytes("absent") }];
      const matches = await queryCollection(context.sender, set, query, AbortSignal.abort());
      expect(matches).toMatchObject({ rows: [], cursor: expect.any(String) });
    });

    it("orders the matches in a sorted set by score", async () => {
      await runCommand("ZADD key 2 ab 3 ac 1 aa 4 b");
      const matches = await openCollection("zset", { pattern: asBytes("a*"), isReversed: true });
      expect(getIds(matches)).toEqual(["ac", "ab", "aa"]);
    });

    it.each([
      ["LPUSH key new", false],
      ["LPOP key", false],
      ["LTRIM key 200 -1", false],
      ["RPUSH key new", true],
      ["LPUSH key new", true],
    ])(
      "neither repeats nor skips a list item after %s (reversed: %p)",
      async (line, isReversed) => {
        await seedNames.list(createNames("name", 250));
        const firstPage = await openCollection("list", { isReversed });
        await runCommand(line);
        const items = (await runCommand("LRANGE key 0 -1")) as string[];
        const values = getValues(await loadAllPages(firstPage));
        expect(values).toEqual(isReversed ? items.reverse() : items);
      },
    );

    it.each(["ZADD key -1 new", "ZREM key name0", "ZADD key 150.5 name0"])(
      "neither repeats nor skips a sorted-set member after %s",
      async (line) => {
        await seedNames.zset(createNames("name", 250));
        const firstPage = await openCollection("zset");
        await runCommand(line);
        expect(getIds(await loadAllPages(firstPage))).toEqual(await runCommand("ZRANGE key 0 -1"));
      },
    );

    it("repeats no stream entry when entries are added and deleted between pages", async () => {
      await seedStream(60);
      const firstPage = await openCollection("stream");
      await runCommand("XADD key 2-0 field new");
      await runCommand("XDEL key 1-9");
      const expectedIds = createNames("1-", 60).filter((id) => id !== "1-9");
      expect(getIds(await loadAllPages(firstPage))).toEqual(expectedIds.reverse());
    });

    it("loads a member at its rank after it was added beyond the loaded page", async () => {
      await seedNames.zset(createNames("name", 150));
      const firstPage = await openCollection("zset");
      const sortedSet = await addSortedSetMember(context.sender, firstPage, asBytes("new"), 120.5);
      expect(sortedSet.rows).toEqual(firstPage.rows);
      expect(getIds(await loadAllPages(sortedSet))).toEqual(await runCommand("ZRANGE key 0 -1"));
    });

    it("keeps the last loaded member when its score is saved unchanged", async () => {
      await seedNames.zset(createNames("name", 150));
      const firstPage = await openCollection("zset");
      const sortedSet = await saveSortedSetScore(context.sender, firstPage, firstPage.rows[99], 99);
      expect(sortedSet.rows).toEqual(firstPage.rows);
    });

    it.each([
      ["DEL key", "keyGone"],
      ["SET key value", "typeChanged"],
    ])("fails the next page after %s with %s", async (line, code) => {
      await seedNames.list(createNames("name", 150));
      const firstPage = await openCollection("list");
      await runCommand(line);
      await expect(loadNextPage(context.sender, firstPage)).rejects.toMatchObject({ code });
    });
  });
