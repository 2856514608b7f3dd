import { expect } from "@playwright/test";
import net from "node:net";

import type { AppDriver } from "__tests__/support/AppDriver";
import { sendWords } from "__tests__/support/commandLayer/context";
import { test as baseTest } from "__tests__/support/e2e";
import { openKeyRow, searchKeys } from "__tests__/support/keyBrowserPage";
import type { SocketAddress } from "adapters/DeviceAdapters";
import { LOOPBACK_HOST, listenOnLoopback } from "dev/servers/processes";
import type { RedisServer } from "dev/servers/redisServer";
import type { Reply } from "redis/reply";

/** Drives Key detail, New key and the key editor. */
export class KeyDetailPage {
  constructor(private readonly app: AppDriver) {}

  /** Searches for `name` in the Key browser and opens it. */
  async open(name: string) {
    await searchKeys(this.app, name);
    await openKeyRow(this.app, name);
    await expect(this.app.getButton("Refresh")).toBeEnabled();
  }

  /** Presses the header's Back button. */
  goBack() {
    return this.app.getButton("Back").first().click();
  }

  /** Fills each input whose label is a key of `texts`. */
  async fillFields(texts: Record<string, string>) {
    for (const [label, text] of Object.entries(texts)) {
      await this.app.getField(label).fill(text);
    }
  }

  selectOption(name: string) {
    return this.app.page.getByRole("radio", { name, exact: true }).click();
  }

  /** Opens New key, fills it in and presses Create. */
  async submitNewKey(typeLabel: string, texts: Record<string, string>) {
    await this.app.getButton("New key").first().click();
    await this.selectOption(typeLabel);
    await this.fillFields(texts);
    await this.app.getButton("Create").click();
  }

  /** Presses `buttonName` in the editor, and waits until Key detail is back. */
  async submitEditor(buttonName: string) {
    await this.app.getButton(buttonName).click();
    await expect(this.app.getButton("Copy draft")).toBeHidden();
  }

  /** Opens the first row that contains the text `rowText`, and presses `buttonName` in its sheet. */
  async selectRowAction(rowText: string | RegExp, buttonName: string) {
    await this.app.getText(rowText).first().click();
    await this.app.pressInSheet(buttonName);
  }

  getFigure(name: string | RegExp) {
    return this.app.page.getByRole("group", { name, exact: true });
  }

  getAlert(text: string | RegExp) {
    return this.app.page.getByRole("alert").filter({ hasText: text });
  }
}

/** Resolves once `server` replies BUSY. `completion` resolves when the script has been killed. */
export const startBlockingScript = async (server: RedisServer) => {
  const [scriptClient, client] = [await server.connectClient(), await server.connectClient()];
  await sendWords(client, "CONFIG", "SET", "lua-time-limit", 10);
  const completion = sendWords(scriptClient, "EVAL", "while true do end", 0).catch(() => undefined);
  await expect(() => expect(client.send(["PING"])).rejects.toThrow("BUSY")).toPass();
  return { completion };
};

interface Fixtures {
  detail: KeyDetailPage;
  /** Runs `line`, split at spaces, and then `moreWords` as one command of a second client. */
  runCommand: (line: string, ...moreWords: (string | number)[]) => Promise<Reply>;
  /** A proxy to the server that reports each set as a "vectorset", which older servers lack. */
  vectorSetProxy: SocketAddress;
}

export const test = baseTest.extend<Fixtures>({
  detail: ({ app }, provide) => provide(new KeyDetailPage(app)),

  runCommand: ({ redis }, provide) =>
    provide((line, ...moreWords) => sendWords(redis, ...line.split(" "), ...moreWords)),

  vectorSetProxy: async ({ server }, provide) => {
    const proxy = net.createServer((clientSocket) => {
      const serverSocket = net.connect(server.port, server.host).setEncoding("latin1");
      clientSocket.on("error", () => serverSocket.destroy()).pipe(serverSocket);
      serverSocket
        .on("data", (data: string) =>
          clientSocket.write(data.replaceAll("+set\r\n", "+vectorset\r\n"), "latin1"),
        )
        .on("error", () => clientSocket.destroy())
        .on("close", () => clientSocket.destroy());
    });
    await provide({ host: LOOPBACK_HOST, port: await listenOnLoopback(proxy) });
    proxy.close();
  },
});

export { expect };
