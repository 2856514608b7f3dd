import { z } from "zod";

import { createMemoryStore } from "dev/adapters/memoryStore";
import { MAX_RECORD_LENGTH, RecordStorage } from "services/storage/RecordStorage";

const RECORD = { name: "names", version: 1, schema: z.array(z.string()), defaultValue: [] };

const createStorage = (entries = {}) => {
  const store = createMemoryStore(new Map(Object.entries(entries)));
  const records = new RecordStorage(store);
  return { store, records, addName: (name) => records.update(RECORD, (names) => [...names, name]) };
};

describe("RecordStorage", () => {
  it("returns the default value of a record that was never stored", async () => {
    expect(await createStorage().records.load(RECORD)).toEqual([]);
  });

  it("keeps both of two concurrent updates", async () => {
    const { store, addName } = createStorage();
    await Promise.all([addName("a"), addName("b")]);
    expect(store.entries.get("names.v1")).toBe('["a","b"]');
  });

  it.each([
    ["invalid JSON", { "names.v1": '["a"' }, "corruptRecord"],
    ["another shape", { "names.v1": "[1]" }, "corruptRecord"],
    ["a newer version", { "names.v1": "[]", "names.v2": "{}" }, "newerVersion"],
  ])("does not overwrite a record with %s", async (_description, entries, code) => {
    const { store, addName } = createStorage(entries);
    await expect(addName("b")).rejects.toMatchObject({ code });
    expect(Object.fromEntries(store.entries)).toEqual(entries);
  });

  it("forgets an update that the store rejected", async () => {
    const { store, addName } = createStorage();
    await addName("a");
    store.isFailing = true;
    await expect(addName("b")).rejects.toMatchObject({ code: "storageUnavailable" });
    store.isFailing = false;
    expect(await addName("c")).toEqual(["a", "c"]);
  });

  it("stores a record of the maximum length", async () => {
    const { store, addName } = createStorage();
    await addName("x".repeat(MAX_RECORD_LENGTH - '[""]'.length));
    expect(store.entries.get("names.v1").length).toBe(MAX_RECORD_LENGTH);
  });

  it("refuses a record that Android could not read back", async () => {
    const result = createStorage().addName("é".repeat(MAX_RECORD_LENGTH / 2));
    await expect(result).rejects.toMatchObject({ code: "recordTooLarge" });
  });
});
