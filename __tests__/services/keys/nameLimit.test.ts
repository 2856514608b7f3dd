import { asBytes } from "helpers/bytes";
import type { Command } from "redis/command";
import { type Reply, StatusReply } from "redis/reply";
import { KeySearch } from "services/keys/KeySearch";
import { collectMatchingKeys } from "services/keys/bulkDelete";
import { MAX_KEY_NAME_COUNT } from "services/keys/keyLimits";
import { createSender } from "services/sessions/SessionClient";

const PAGE_NAME_COUNT = 50_000;
const QUERY = { pattern: asBytes("*"), type: undefined };

/** Replies as a server whose scan never ends. A cursor is the index of its first name. */
const getReply = ([commandName, argument]: Command): Reply => {
  if (commandName === "SCAN") {
    const startIndex = Number(argument);
    const names = Array.from({ length: PAGE_NAME_COUNT }, (_, offset) => `${startIndex + offset}`);
    return [asBytes(`${startIndex + PAGE_NAME_COUNT}`), names.map(asBytes)];
  }
  const typeName = argument === QUERY.pattern ? "none" : "string";
  return commandName === "TYPE" ? new StatusReply(asBytes(typeName)) : -1;
};

const sender = createSender((commands) => Promise.resolve(commands.map(getReply)));

describe("searching all keys", () => {
  let search: KeySearch;

  beforeEach(() => {
    search = new KeySearch({ sender, query: QUERY, getScanCount: () => 200, onChange: jest.fn() });
    return search.searchAll();
  });

  it("pauses at the name limit", () => {
    expect([search.list.size, search.activity, search.progress.isComplete]).toEqual([
      MAX_KEY_NAME_COUNT,
      "idle",
      false,
    ]);
  });

  it("returns to the first page on a refresh at the name limit", async () => {
    await search.refresh();
    expect(search.list.size).toBe(PAGE_NAME_COUNT);
  });
});

it("counts keys for a bulk delete up to the name limit, and reports a partial count", async () => {
  const { names, isComplete } = await collectMatchingKeys(sender, QUERY, {
    scanCount: 200,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  expect([names.length, isComplete]).toEqual([MAX_KEY_NAME_COUNT, false]);
});
