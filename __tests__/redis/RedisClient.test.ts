import { COMMAND_TIMEOUT_MS } from "config/limits";
import { createByteStream } from "helpers/byteStream";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import { RedisClient } from "redis/RedisClient";
import { ReplyError } from "redis/errors";

const createClient = (options = {}) => {
  const peer = { writes: [], isClosed: false, closeErrors: [] };
  const { stream, emitData, emitClose } = createByteStream({
    write: (bytes) => peer.writes.push(bytes),
    close: () => (peer.isClosed = true),
  });
  const onClose = (error) => peer.closeErrors.push(error);
  const client = new RedisClient(stream, { onClose, ...options });
  return { client, peer, sendReply: (text) => emitData(asBytes(text)), emitClose };
};

/** Runs a pending command timer a minute late, as the platform does when the app resumes. */
const resumeAfterSuspension = () => {
  jest.setSystemTime(Date.now() + 60_000);
  jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("RedisClient", () => {
  it("writes a pipeline as one chunk of RESP arrays", () => {
    const { client, peer } = createClient();
    void client.pipeline([["GET", encodeUtf8("é")], ["PING"]]);
    expect(peer.writes).toEqual(["*2\r\n$3\r\nGET\r\n$2\r\n\xc3\xa9\r\n*1\r\n$4\r\nPING\r\n"]);
  });

  it("matches replies to commands in order", async () => {
    const { client, sendReply } = createClient();
    const results = Promise.all([client.send(["PING"]), client.pipeline([["PING"], ["PING"]])]);
    sendReply(":1\r\n:2\r\n-ERR no\r\n");
    expect(await results).toEqual([1, [2, expect.any(ReplyError)]]);
  });

  it("rejects send with the error reply and stays open", async () => {
    const { client, sendReply } = createClient();
    const result = client.send(["PING"]);
    sendReply("-MOVED 12182 10.0.0.2:7002\r\n");
    await expect(result).rejects.toMatchObject({ details: { address: "10.0.0.2:7002" } });
    expect(client.isClosed).toBe(false);
  });

  it("accepts a reply just before the 15 s timeout", async () => {
    const { client, sendReply } = createClient();
    const result = client.send(["PING"]);
    jest.advanceTimersByTime(COMMAND_TIMEOUT_MS - 1);
    sendReply(":1\r\n");
    expect(await result).toBe(1);
  });

  it("closes the connection when a command times out", async () => {
    const { client, peer } = createClient();
    const result = client.send(["PING"]);
    jest.advanceTimersByTime(15_000);
    await expect(result).rejects.toMatchObject({ code: "commandTimeout" });
    expect(peer.isClosed).toBe(true);
  });

  it("accepts a reply that waited in the socket while the app was suspended", async () => {
    const { client, sendReply } = createClient();
    const result = client.send(["PING"]);
    resumeAfterSuspension();
    sendReply(":1\r\n");
    expect(await result).toBe(1);
  });

  it("times out 15 s after a suspension when no reply follows", async () => {
    const { client } = createClient();
    const result = client.send(["PING"]);
    resumeAfterSuspension();
    jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);
    await expect(result).rejects.toMatchObject({ code: "commandTimeout" });
  });

  it("rejects pending commands when the server closes the connection", async () => {
    const { client, emitClose } = createClient();
    const result = client.send(["PING"]);
    emitClose();
    await expect(result).rejects.toMatchObject({ code: "connectionClosed" });
  });

  it("reports an unprompted error reply as the cause of the close", () => {
    const { peer, sendReply } = createClient();
    sendReply("-ERR max number of clients reached\r\n");
    expect(peer.closeErrors).toMatchObject([{ code: "maxClients" }]);
  });

  it("leaves no timer and reports no failure after close", async () => {
    const { client, peer } = createClient();
    const result = client.send(["PING"]);
    client.close();
    await expect(result).rejects.toMatchObject({ code: "aborted" });
    expect([jest.getTimerCount(), peer.closeErrors]).toEqual([0, []]);
  });

  it("separates published messages from the replies to commands", async () => {
    const messages = [];
    const { client, sendReply } = createClient({ onMessage: (message) => messages.push(message) });
    const result = client.subscribe({ name: asBytes("b"), isPattern: false });
    sendReply("*3\r\n$7\r\nmessage\r\n$1\r\na\r\n$2\r\nhi\r\n");
    sendReply("*3\r\n$9\r\nsubscribe\r\n$1\r\nb\r\n:2\r\n");
    await result;
    expect(messages).toEqual([{ channel: "a", payload: "hi" }]);
  });

  it("omits the password that a server without AUTH repeats in its error", async () => {
    const { client, sendReply } = createClient();
    const result = client.connect({ password: "pw" }, 0);
    sendReply("-ERR unknown command 'AUTH', with args beginning with: 'pw'\r\n+PONG\r\n");
    await expect(result).rejects.toThrow(/^ERR unknown command 'AUTH'$/);
  });
});
