import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpProxiedApp } from "__tests__/support/pubSub";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import { TruncatedString } from "redis/reply";
import { MAX_FEED_MESSAGE_COUNT, MAX_PAYLOAD_LENGTH } from "services/pubSub/MessageFeed";
import { DOUBLE_TAP_INTERVAL_MS } from "stores/pubSubStore";

const context = setUpProxiedApp();
const { openPubSub, redis, runCommand } = context;
const NEWS = encodeUtf8("news");

describe("the feed", () => {
  const receivePayload = async (payload: string) => {
    const pubSub = await openPubSub();
    await pubSub.subscribe("news");
    await redis.client.send(["PUBLISH", NEWS, asBytes(payload)]);
    return (await pubSub.waitForMessages(1))[0]?.payload;
  };

  it("keeps the bytes of a binary payload", async () => {
    expect(await receivePayload("\x00\xff\r\n")).toBe("\x00\xff\r\n");
  });

  it("keeps a payload of MAX_PAYLOAD_LENGTH whole", async () => {
    const payload = "x".repeat(MAX_PAYLOAD_LENGTH);
    expect(await receivePayload(payload)).toBe(payload);
  });

  it("truncates a longer payload, and reports its full length", async () => {
    const retained = asBytes("x".repeat(MAX_PAYLOAD_LENGTH));
    expect(await receivePayload(`${retained}y`)).toEqual(
      new TruncatedString(retained, MAX_PAYLOAD_LENGTH + 1),
    );
  });

  it("keeps the newest 1,000 of 50,000 messages", async () => {
    const pubSub = await openPubSub();
    await pubSub.subscribe("news");
    await runCommand(`EVAL "for i = 1, 50000 do redis.call('PUBLISH', 'news', i) end" 0`);
    const messages = await pubSub.waitForMessages(50_000);
    expect(messages.map(({ payload }) => payload)).toEqual(
      Array.from({ length: MAX_FEED_MESSAGE_COUNT }, (_, index) => String(50_000 - index)),
    );
  });
});

describe("publishing", () => {
  const getPublishCount = async () =>
    Number(/cmdstat_publish:calls=(\d+)/.exec(String(await runCommand("INFO ALL")))?.[1] ?? 0);

  beforeEach(() => runCommand("CONFIG RESETSTAT"));

  it("reports the number of receivers", async () => {
    const pubSub = await openPubSub();
    await pubSub.subscribe("news");
    await pubSub.subscribe("n*", true);
    expect(await pubSub.publish("news", "hello")).toMatchObject({ receiverCount: 2 });
  });

  it("sends the payload as typed, in UTF-8", async () => {
    const pubSub = await openPubSub();
    await pubSub.subscribe("news");
    await pubSub.publish("news", ' "é"\n\\x41 ');
    expect((await pubSub.waitForMessages(1))[0]?.payload).toBe(' "\xc3\xa9"\n\\x41 ');
  });

  it("ignores a second tap before the reply", async () => {
    const pubSub = await openPubSub();
    await Promise.all([pubSub.publish("news", "hello"), pubSub.getState().publish()]);
    expect(await getPublishCount()).toBe(1);
  });

  it.each([
    [DOUBLE_TAP_INTERVAL_MS - 1, 1],
    [DOUBLE_TAP_INTERVAL_MS, 2],
  ])("with a second tap %i ms after the reply, publishes %i", async (delayMs, expectedCount) => {
    installFakeClock();
    const pubSub = await openPubSub();
    await pubSub.publish("news", "hello");
    jest.advanceTimersByTime(delayMs);
    await pubSub.getState().publish();
    expect(await getPublishCount()).toBe(expectedCount);
  });

  it("sends nothing on a read-only connection", async () => {
    const pubSub = await openPubSub({ isReadOnly: true });
    expect(await pubSub.publish("news", "hello")).toMatchObject({ error: { code: "readOnly" } });
    expect(await getPublishCount()).toBe(0);
  });

  it("reports a denied channel and keeps the draft", async () => {
    await runCommand("ACL SETUSER default resetchannels");
    const pubSub = await openPubSub();
    await pubSub.publish("news", "hello");
    expect(pubSub.getState()).toMatchObject({
      publishStatus: { error: { code: "noPermission" } },
      publishDraft: { channel: "news", payload: "hello" },
    });
  });

  it("does not resend a message whose reply was lost", async () => {
    const pubSub = await openPubSub();
    await pubSub.session.getSender("any").send(["PING"]);
    context.proxy.injectFault({ kind: "cut", direction: "reply", afterByteCount: 0 });
    const status = await pubSub.publish("news", "hello");
    await pubSub.session.connect();
    expect(status).toMatchObject({ error: { code: "writeOutcomeUnknown" } });
    expect(await getPublishCount()).toBe(1);
  });
});
