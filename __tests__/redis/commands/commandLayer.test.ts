import {
  type CommandLayerContext,
  KEY,
  createNames,
  interceptSender,
  sendWords,
} from "__tests__/support/commandLayer/context";
import { describeCommandLayer } from "__tests__/support/commandLayer/describeCommandLayer";
import { createFakeRedis } from "dev/fakeRedis";
import { asBytes } from "helpers/bytes";
import { RedisClient } from "redis/RedisClient";
import { openKey } from "redis/commands/openKey";
import { MAX_LOAD_DURATION_MS } from "redis/commands/paging";

describe("the command layer on the fake server", () => {
  const context = { hasScripting: false } as CommandLayerContext;

  beforeEach(() => {
    const fake = createFakeRedis();
    context.sender = new RedisClient(fake.connect());
    context.otherClient = new RedisClient(fake.connect());
  });
  afterEach(() => jest.useRealTimers());

  describeCommandLayer(context);

  it("returns a filter's cursor when the time for one load has passed", async () => {
    jest.useFakeTimers();
    await sendWords(context.otherClient, "SADD", KEY, ...createNames("name", 7000));
    const slowSender = interceptSender(context.sender, () =>
      jest.advanceTimersByTime(MAX_LOAD_DURATION_MS),
    );
    const { content } = await openKey(slowSender, KEY, "set", { pattern: asBytes("name6999") });
    expect(content).toMatchObject({ rows: [], cursor: expect.any(String) });
  });
});
