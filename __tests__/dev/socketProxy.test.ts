import { once } from "node:events";

import { setUpSocketProxy } from "__tests__/support/socketProxy";

describe("attachSocketProxy", () => {
  const proxy = setUpSocketProxy();

  it.each([
    ["another origin", "http://example.test"],
    ["another port of the same host", "http://127.0.0.1:1"],
    ["no origin", undefined],
  ])("refuses a WebSocket with %s", async (_title, origin) => {
    await expect(once(proxy.openWebSocket(origin), "open")).rejects.toThrow("403");
  });

  it("closes a WebSocket that sends invalid JSON", async () => {
    const webSocket = proxy.openWebSocket(proxy.getOrigin());
    await once(webSocket, "open");

    webSocket.send("{");

    const [reply] = await once(webSocket, "message");
    expect(JSON.parse(String(reply))).toMatchObject({ type: "close" });
  });
});
