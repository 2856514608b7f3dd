import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpProxiedApp } from "__tests__/support/pubSub";
import { waitUntil } from "__tests__/support/waitUntil";
import { COMMAND_TIMEOUT_MS, KEEPALIVE_INTERVAL_MS } from "config/limits";

const context = setUpProxiedApp();
const { openPubSub, runCommand } = context;

const openSubscribed = async (...names: string[]) => {
  const pubSub = await openPubSub();
  for (const name of names) {
    await pubSub.subscribe(name, name.endsWith("*"));
  }
  return pubSub;
};

describe("subscribing", () => {
  it("receives a message of a channel", async () => {
    const pubSub = await openSubscribed("новости");
    await runCommand("PUBLISH новости hello");
    expect(await pubSub.waitForMessages(1)).toMatchObject([{ payload: "hello" }]);
  });

  it("names the channel and the pattern of a pattern's message", async () => {
    const pubSub = await openSubscribed("orders.*");
    await runCommand("PUBLISH orders.paid 1");
    expect(await pubSub.waitForMessages(1)).toMatchObject([
      { channel: "orders.paid", pattern: "orders.*" },
    ]);
  });

  it("opens the dedicated connection only at the first subscription", async () => {
    const pubSub = await openPubSub();
    expect(context.proxy.getOpenSocketCount()).toBe(1);
    await pubSub.subscribe("news");
    await pubSub.subscribe("jobs");
    expect(context.proxy.getOpenSocketCount()).toBe(2);
  });

  it("empties the subscribe box", async () => {
    expect((await openSubscribed("news")).getState().subscribeDraft.name).toBe("");
  });

  it("lists a channel once when it is submitted twice at the same time", async () => {
    const pubSub = await openPubSub();
    await Promise.all([pubSub.subscribe("news"), pubSub.subscribe("news")]);
    expect(pubSub.getNames()).toEqual(["news"]);
  });

  it("keeps a channel and a pattern of the same name apart", async () => {
    const pubSub = await openSubscribed("news");
    await pubSub.subscribe("news", true);
    await pubSub.getState().unsubscribe(pubSub.getState().subscriptions[0]!);
    expect(pubSub.getState().subscriptions).toEqual([{ name: "news", isPattern: true }]);
    expect(await runCommand("PUBLISH news 1")).toBe(1);
  });

  it("closes the dedicated connection with the last subscription", async () => {
    const pubSub = await openSubscribed("news");
    await pubSub.getState().unsubscribe(pubSub.getState().subscriptions[0]!);
    await waitUntil(() => context.proxy.getOpenSocketCount() === 1);
    expect(pubSub.getState()).toMatchObject({ subscriptions: [], connectionError: undefined });
  });

  it("works on a read-only connection", async () => {
    const pubSub = await openPubSub({ isReadOnly: true });
    await pubSub.subscribe("news");
    expect(await runCommand("PUBLISH news 1")).toBe(1);
  });

  it("stays subscribed through five minutes without a message", async () => {
    installFakeClock();
    const pubSub = await openSubscribed("news");
    for (let elapsedMs = 0; elapsedMs < 5 * 60_000; elapsedMs += KEEPALIVE_INTERVAL_MS) {
      jest.advanceTimersByTime(KEEPALIVE_INTERVAL_MS);
      // These replies follow those to the keepalive PING of each connection.
      await pubSub.session.getSender("any").send(["PING"]);
      await pubSub.subscribe("news");
    }
    expect(pubSub.getState()).toMatchObject({ isListening: true, failure: undefined });
    expect(await runCommand("PUBLISH news 1")).toBe(1);
  });
});

describe("a channel that the ACL denies", () => {
  beforeEach(() => runCommand("ACL SETUSER default resetchannels &news"));

  it("is reported, and stays in the subscribe box instead of becoming a subscription", async () => {
    expect((await openSubscribed("billing")).getState()).toMatchObject({
      subscriptions: [],
      subscribeDraft: { name: "billing" },
      failure: { subscription: { name: "billing" }, error: { code: "noPermission" } },
    });
  });

  it("leaves the other subscriptions running", async () => {
    await openSubscribed("news", "billing");
    expect(await runCommand("PUBLISH news 1")).toBe(1);
  });
});

describe("a dropped subscriber connection", () => {
  const openDropped = async (...names: string[]) => {
    const pubSub = await openSubscribed(...names);
    await runCommand("CLIENT KILL TYPE pubsub");
    await waitUntil(() => !pubSub.getState().isListening);
    return pubSub;
  };

  it("is reported while the session stays connected", async () => {
    const pubSub = await openDropped("news");
    expect(pubSub.getState().connectionError).toMatchObject({ code: "connectionClosed" });
    expect(pubSub.session.status.getState().state).toBe("connected");
  });

  it("is noticed by the keepalive when it drops silently", async () => {
    installFakeClock();
    const pubSub = await openSubscribed("news");
    context.proxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 1 });
    await runCommand("PUBLISH news 1");
    await pubSub.session.getSender("any").send(["PING"]);
    jest.advanceTimersByTime(KEEPALIVE_INTERVAL_MS);
    await pubSub.session.getSender("any").send(["PING"]);
    jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);
    expect(pubSub.getState().connectionError).toMatchObject({ code: "commandTimeout" });
  });

  it("restores channels and patterns after Retry", async () => {
    const pubSub = await openDropped("news", "new*");
    await pubSub.getState().restoreSubscriptions();
    expect(pubSub.getState()).toMatchObject({ isListening: true, connectionError: undefined });
    expect(await runCommand("PUBLISH news 1")).toBe(2);
  });

  it("restores the earlier subscriptions with a new one", async () => {
    await (await openDropped("news")).subscribe("jobs");
    expect(await runCommand("PUBLISH news 1")).toBe(1);
  });

  it("stays reported when Retry fails", async () => {
    const pubSub = await openDropped("news");
    await runCommand("CONFIG SET maxclients 2");
    await pubSub.getState().restoreSubscriptions();
    await runCommand("CONFIG SET maxclients 100");
    expect(pubSub.getState()).toMatchObject({
      subscriptions: [{ name: "news" }],
      connectionError: expect.any(Error),
    });
  });

  it("is no longer reported once its last subscription is removed", async () => {
    const pubSub = await openDropped("news");
    await pubSub.getState().unsubscribe(pubSub.getState().subscriptions[0]!);
    expect(pubSub.getState()).toMatchObject({ subscriptions: [], connectionError: undefined });
  });

  it("removes and reports a subscription that the ACL has denied meanwhile", async () => {
    const pubSub = await openDropped("billing", "news");
    await runCommand("ACL SETUSER default resetchannels &news");
    await pubSub.getState().restoreSubscriptions();
    expect(pubSub.getState()).toMatchObject({
      isListening: true,
      subscriptions: [{ name: "news" }],
      failure: { subscription: { name: "billing" } },
    });
  });
});

describe("a lost session", () => {
  const openLost = async (...names: string[]) => {
    const pubSub = await openSubscribed(...names);
    context.proxy.cutConnections();
    await waitUntil(() => pubSub.session.status.getState().state === "error");
    await waitUntil(async () => (await runCommand("PUBLISH news 0")) === 0);
    return pubSub;
  };

  it("keeps the subscriptions, and leaves the error to the session", async () => {
    expect((await openLost("news")).getState()).toMatchObject({
      subscriptions: [{ name: "news" }],
      isListening: false,
      connectionError: undefined,
    });
  });

  it("restores the subscriptions after Retry", async () => {
    const pubSub = await openLost("news", "new*");
    await pubSub.session.connect();
    await waitUntil(() => pubSub.getState().isListening);
    expect(await runCommand("PUBLISH news 1")).toBe(2);
  });

  it("does not restore a subscription that was removed meanwhile", async () => {
    const pubSub = await openLost("news", "jobs");
    await pubSub.getState().unsubscribe(pubSub.getState().subscriptions[0]!);
    await pubSub.session.connect();
    await waitUntil(() => pubSub.getState().isListening);
    expect(await runCommand("PUBSUB CHANNELS")).toEqual(["jobs"]);
  });
});

it("closes the dedicated connection on Disconnect", async () => {
  const pubSub = await openSubscribed("news");
  pubSub.session.disconnect();
  await waitUntil(() => context.proxy.getOpenSocketCount() === 0);
  expect(pubSub.getState().isListening).toBe(false);
});
