import { encodeUtf8 } from "helpers/bytes";
import {
  EMPTY_FEED,
  FEED_UPDATE_INTERVAL_MS,
  type FeedSnapshot,
  MAX_FEED_MESSAGE_COUNT,
  MessageFeed,
} from "services/pubSub/MessageFeed";

let feed: MessageFeed;
let snapshots: FeedSnapshot[];
let lastPayload: number;

beforeEach(() => {
  jest.useFakeTimers();
  snapshots = [];
  lastPayload = 0;
  feed = new MessageFeed((snapshot) => snapshots.push(snapshot));
});
afterEach(() => jest.useRealTimers());

/** Adds `count` messages with the payloads 1, 2, 3 and so on, and then advances the clock. */
const receiveMessages = (count: number, elapsedMs = FEED_UPDATE_INTERVAL_MS) => {
  for (let index = 0; index < count; index += 1) {
    lastPayload += 1;
    feed.add({ channel: encodeUtf8("news"), payload: encodeUtf8(String(lastPayload)) });
  }
  jest.advanceTimersByTime(elapsedMs);
};

const getSnapshot = () => snapshots.at(-1) ?? EMPTY_FEED;
const getPayloads = () => getSnapshot().messages.map(({ payload }) => Number(payload));

it("lists the newest message first", () => {
  receiveMessages(3);
  expect(getPayloads()).toEqual([3, 2, 1]);
});

it.each([
  [MAX_FEED_MESSAGE_COUNT, 1],
  [MAX_FEED_MESSAGE_COUNT + 1, 2],
])("after %i messages, keeps those from number %i on", (count, oldestPayload) => {
  receiveMessages(count);
  expect(getPayloads()).toHaveLength(MAX_FEED_MESSAGE_COUNT);
  expect([getPayloads()[0], getPayloads().at(-1)]).toEqual([count, oldestPayload]);
});

it("reports 10,000 messages in one second as 8 snapshots", () => {
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 1) {
    receiveMessages(10, 1);
  }
  expect(snapshots).toHaveLength(8);
  expect(getSnapshot().receivedCount).toBe(10_000);
});

it("reports nothing while hidden, and catches up when shown", () => {
  feed.setVisible(false);
  receiveMessages(2);
  expect(getPayloads()).toEqual([]);
  feed.setVisible(true);
  expect(getPayloads()).toEqual([2, 1]);
});

it("starts from zero after a clear", () => {
  receiveMessages(2);
  feed.clear();
  receiveMessages(1);
  expect(getSnapshot()).toMatchObject({ messages: [{ payload: "3" }], receivedCount: 1 });
});

describe("while paused", () => {
  beforeEach(() => {
    receiveMessages(1);
    feed.setPaused(true);
  });

  it("holds its messages and counts the new ones", () => {
    const { messages } = getSnapshot();
    receiveMessages(MAX_FEED_MESSAGE_COUNT + 5);
    expect(getSnapshot().messages).toBe(messages);
    expect(getSnapshot().pendingCount).toBe(MAX_FEED_MESSAGE_COUNT + 5);
  });

  it("shows the new messages on resume", () => {
    receiveMessages(2);
    feed.setPaused(false);
    expect(getPayloads()).toEqual([3, 2, 1]);
    expect(getSnapshot().pendingCount).toBe(0);
  });

  it("clears the pending messages too, and stays paused", () => {
    receiveMessages(2);
    feed.clear();
    expect(getSnapshot()).toEqual({ ...EMPTY_FEED, isPaused: true });
  });
});
