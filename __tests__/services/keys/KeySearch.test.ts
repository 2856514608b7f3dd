import { waitUntil } from "__tests__/support/waitUntil";
import { asBytes } from "helpers/bytes";
import type { Command } from "redis/command";
import { type Reply, StatusReply } from "redis/reply";
import { KeySearch } from "services/keys/KeySearch";
import { PAGE_LOAD_DURATION_MS } from "services/keys/keyLimits";
import { createSender } from "services/sessions/SessionClient";

const SCAN_COUNT = 200;

interface ScriptedPage {
  cursor: string;
  names?: string[];
  durationMs?: number;
}

/** Returns a search on a server that answers SCAN with `pages`, which a real one cannot be told to. */
const createSearch = (pages: ScriptedPage[], replies: { TYPE?: string; PTTL?: number } = {}) => {
  const scanCommands: Command[] = [];
  const getReply = (command: Command): Reply => {
    if (command[0] === "SCAN") {
      const { cursor, names = [], durationMs = 0 } = pages[scanCommands.push(command) - 1];
      jest.advanceTimersByTime(durationMs);
      return [asBytes(cursor), names.map(asBytes)];
    }
    const typeName = command[1] === "*" ? "none" : (replies.TYPE ?? "string");
    return command[0] === "TYPE" ? new StatusReply(asBytes(typeName)) : (replies.PTTL ?? -1);
  };
  const search = new KeySearch({
    sender: createSender((commands) => Promise.resolve(commands.map(getReply))),
    query: { pattern: asBytes("*"), type: undefined },
    getScanCount: () => SCAN_COUNT,
    onChange: () => undefined,
  });
  return { search, scanCommands, getCounts: () => scanCommands.map((command) => command[5]) };
};

/** Returns the empty pages of a whole scan, one for each reply duration. */
const createEmptyPages = (durationsMs: number[]) =>
  durationsMs.map((durationMs, index) => ({
    cursor: String(durationsMs.length - 1 - index),
    durationMs,
  }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("loading a page", () => {
  it("lists a key that SCAN returns twice only once", async () => {
    const { search } = createSearch([
      { cursor: "7", names: ["a", "b", "a"] },
      { cursor: "0", names: ["b", "c"] },
    ]);
    await search.loadPage();
    expect(search.list.getNames()).toEqual(["a", "b", "c"]);
  });

  it("sends a cursor above 2^53 back unchanged", async () => {
    const { search, scanCommands } = createSearch([
      { cursor: "9283289373254615040" },
      { cursor: "0" },
    ]);
    await search.loadPage();
    expect(scanCommands[1][1]).toBe("9283289373254615040");
  });

  it("keeps COUNT at the setting, and pauses after two seconds", async () => {
    const { search, getCounts } = createSearch(createEmptyPages([10, 10, 1000, 1000, 10]));
    await search.loadPage();
    expect(getCounts()).toEqual([200, 200, 200, 200]);
    expect(search.progress.isComplete).toBe(false);
  });

  it("removes a key that vanished between SCAN and PTTL", async () => {
    const { search } = createSearch([{ cursor: "0", names: ["a"] }], { PTTL: -2 });
    await search.loadPage();
    await waitUntil(() => search.list.getUncheckedNames().length === 0);
    expect(search.list.getNames()).toEqual([]);
  });

  it("keeps the name of a type that the app does not know", async () => {
    const { search } = createSearch([{ cursor: "0", names: ["a"] }], { TYPE: "ReJSON-RL" });
    await search.loadPage();
    await waitUntil(() => search.list.getUncheckedNames().length === 0);
    expect(search.list.getView().rows).toMatchObject([{ summary: { type: "ReJSON-RL" } }]);
  });
});

it("keeps a key that takes the name of a deleted key while a revalidation is paused", async () => {
  const { search } = createSearch([
    { cursor: "0", names: ["backup", "config"] },
    { cursor: "7", names: ["backup"], durationMs: PAGE_LOAD_DURATION_MS },
    { cursor: "0" },
  ]);
  await search.loadPage();
  await search.revalidate();
  search.renameKey(asBytes("backup"), asBytes("config"));
  await search.loadPage();
  expect(search.list.getNames()).toEqual(["config"]);
});

describe("the COUNT of searching all keys", () => {
  it.each([
    [
      "rises to 5,000 on fast replies",
      [5, 5, 5, 5, 5, 5, 5],
      [200, 400, 800, 1600, 3200, 5000, 5000],
    ],
    ["rises on a steady link with high latency", [400, 410, 400], [200, 400, 800]],
    ["falls when replies slow down", [5, 5, 5, 300, 300, 5], [200, 400, 800, 1600, 800, 400]],
    ["stays at the setting when every reply is slow", [1500, 1500, 1500], [200, 200, 200]],
  ])("%s", async (_behaviour, durationsMs, expectedCounts) => {
    const { search, getCounts } = createSearch(createEmptyPages(durationsMs));
    await search.searchAll();
    expect(getCounts()).toEqual(expectedCounts);
  });
});
