import { COMMAND_TIMEOUT_MS } from "config/limits";
import { createFakeRedis } from "dev/fakeRedis";
import { SAMPLE_COMMANDS } from "dev/sampleData";
import { asBytes } from "helpers/bytes";
import { RedisClient } from "redis/RedisClient";
import { KEY_TYPES } from "redis/commands/keyTypes";
import { fetchInfo, fetchServerDetails, getKeyCounts } from "redis/serverInfo";

const connectToFake = (options = {}, clientOptions = {}) => {
  const fake = createFakeRedis(options);
  return { fake, client: new RedisClient(fake.connect(), clientOptions) };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("createFakeRedis", () => {
  it.each([
    [undefined, "authenticationRequired"],
    ["incorrect", "wrongPassword"],
  ])("refuses the password %p with %s", async (password, code) => {
    const { client } = connectToFake({ password: "correct" });
    await expect(client.connect({ password }, 0)).rejects.toMatchObject({ code });
  });

  it("accepts its password and selects a DB", async () => {
    const { client } = connectToFake({ password: "correct" });
    const result = await client.connect({ password: "correct" }, 15);
    expect(result.selectedDatabaseIndex).toBe(15);
  });

  it("reports 16 DBs and no cluster", async () => {
    const { client } = connectToFake();
    expect(await fetchServerDetails(client)).toEqual({ databaseCount: 16, isCluster: false });
  });

  it("removes a key when its TTL ends", async () => {
    const { client } = connectToFake();
    await client.send(["SET", "KEY", "VALUE", "EX", 10]);
    jest.advanceTimersByTime(10_000);
    expect(await client.send(["PTTL", "KEY"])).toBe(-2);
  });

  it("does not skip a key when keys are deleted during a scan", () => {
    const fake = createFakeRedis();
    fake.execute(["MSET", "A", 1, "B", 2, "C", 3]);
    const [cursor] = fake.execute(["SCAN", 0, "COUNT", 1]) as string[];
    fake.execute(["DEL", "A"]);
    expect(fake.execute(["SCAN", asBytes(cursor)])).toEqual(["0", ["B", "C"]]);
  });

  it("delivers a message to a matching pattern", async () => {
    const messages = [];
    const { fake, client } = connectToFake({}, { onMessage: (message) => messages.push(message) });
    await client.subscribe({ name: asBytes("NEWS:*"), isPattern: true });
    expect(fake.execute(["PUBLISH", "NEWS:1", "HELLO"])).toBe(1);
    await client.send(["PING"]);
    expect(messages).toEqual([{ pattern: "NEWS:*", channel: "NEWS:1", payload: "HELLO" }]);
  });

  it("changes its load figures over time", async () => {
    const { client } = connectToFake();
    const readOperationRate = async () =>
      (await fetchInfo(client)).get("instantaneous_ops_per_sec").value;
    const initialRate = await readOperationRate();
    jest.advanceTimersByTime(2000);
    expect(await readOperationRate()).not.toBe(initialRate);
  });

  it("times a client out after stopResponding", async () => {
    const { fake, client } = connectToFake();
    fake.stopResponding();
    const reply = client.send(["PING"]);
    jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);
    await expect(reply).rejects.toMatchObject({ code: "commandTimeout" });
  });

  it("closes a client on closeConnections", () => {
    const { fake, client } = connectToFake();
    fake.closeConnections();
    expect(client.isClosed).toBe(true);
  });

  it("answers with an injected error until clearFaults", async () => {
    const { fake, client } = connectToFake();
    fake.failCommand("incr", "OOM command not allowed");
    await expect(client.send(["INCR", "KEY"])).rejects.toMatchObject({ code: "outOfMemory" });
    fake.clearFaults();
    expect(await client.send(["INCR", "KEY"])).toBe(1);
  });
});

describe("SAMPLE_COMMANDS", () => {
  it("fills two DBs", async () => {
    const { fake, client } = connectToFake();
    SAMPLE_COMMANDS.forEach(fake.execute);
    expect([...getKeyCounts(await fetchInfo(client)).keys()]).toEqual([0, 2]);
  });

  it.each(KEY_TYPES)("has a %s among the first keys", (type) => {
    const fake = createFakeRedis();
    SAMPLE_COMMANDS.forEach(fake.execute);
    expect(fake.execute(["SCAN", 0, "TYPE", asBytes(type)])[1]).not.toEqual([]);
  });
});
