import { createFakeServer } from "__tests__/support/headlessApp";
import { startHeadlessApp } from "dev/headlessApp";
import { createByteStream } from "helpers/byteStream";
import { asBytes } from "helpers/bytes";

/** More microtasks than a connect to the in-memory server takes. */
const MICROTASK_COUNTS = [...Array(80).keys()];

let app;
let fakeRedis;
let sockets;
let session;

const waitForMicrotasks = async (microtaskCount) => {
  for (let index = 0; index < microtaskCount; index += 1) {
    await Promise.resolve();
  }
};

/** Returns the set of streams that the app opens from now on and has not closed. */
const trackOpenStreams = () => {
  const openStreams = new Set();
  sockets.connect = () => {
    const stream = fakeRedis.connect();
    openStreams.add(stream);
    const close = () => {
      openStreams.delete(stream);
      stream.close();
    };
    return Promise.resolve({ ...stream, close });
  };
  return openStreams;
};

/** Makes the server answer the first request with `replyText`, and close in the same event. */
const replyAndClose = (replyText) => {
  const { stream, emitData, emitClose } = createByteStream({
    write: () =>
      void Promise.resolve().then(() => {
        emitData(asBytes(replyText));
        emitClose();
      }),
    close: () => undefined,
  });
  sockets.connect = () => Promise.resolve(stream);
};

beforeEach(async () => {
  jest.useFakeTimers();
  ({ fakeRedis, sockets } = createFakeServer());
  app = startHeadlessApp(sockets);
  ({ session } = await app.openSession({ host: "cache.example.com" }));
  session.disconnect();
});

afterEach(() => {
  app.stop();
  jest.useRealTimers();
});

describe("a close from the server while connecting", () => {
  it.each([
    ["the whole reply", "+PONG\r\n"],
    ["part of the reply", "+PO"],
  ])("is a lost connection after %s to PING", async (_description, replyText) => {
    replyAndClose(replyText);
    await session.connect();
    expect(session.status.getState()).toMatchObject({
      state: "error",
      error: { code: "connectionClosed" },
    });
  });

  it("never leaves a connected session that cannot send", async () => {
    const outcomes = new Set();
    for (const microtaskCount of MICROTASK_COUNTS) {
      const connecting = session.connect();
      await waitForMicrotasks(microtaskCount);
      fakeRedis.closeConnections();
      await connecting;
      const canSend = await session
        .getSender(0)
        .send(["PING"])
        .then(Boolean, () => false);
      outcomes.add(`${session.status.getState().state}, canSend ${canSend}`);
      session.disconnect();
    }
    expect(outcomes).toEqual(new Set(["connected, canSend true", "error, canSend false"]));
  });
});

describe("a disconnect at any moment", () => {
  it("leaves no socket of a connect", async () => {
    const openStreams = trackOpenStreams();
    for (const microtaskCount of MICROTASK_COUNTS) {
      const connecting = session.connect();
      await waitForMicrotasks(microtaskCount);
      session.disconnect();
      await connecting;
    }
    expect(openStreams.size).toBe(0);
  });

  it("leaves no socket of a dedicated connection that is opening", async () => {
    const openStreams = trackOpenStreams();
    for (const microtaskCount of MICROTASK_COUNTS) {
      await session.connect();
      const opening = session.openClient().catch(() => undefined);
      await waitForMicrotasks(microtaskCount);
      session.disconnect();
      await opening;
    }
    expect(openStreams.size).toBe(0);
  });
});
