import { type Locator, type Page, expect } from "@playwright/test";

import { createFakeDevice } from "dev/adapters/fakeDevice";
import { nodeSockets } from "dev/adapters/nodeSockets";
import { startHeadlessApp } from "dev/headlessApp";
import type { SecretChanges } from "services/connections/ConnectionRepository";
import type { ConnectionSettings } from "services/connections/connection";

type SavedConnection = Partial<ConnectionSettings> & { secrets?: SecretChanges };

/** Drives the preview as a user does. Its locators match only what is on screen. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Starts the app with `connections` already saved, and `records` in its storage. */
  async launch(connections: SavedConnection[] = [], records: Record<string, string> = {}) {
    const device = createFakeDevice(nodeSockets);
    const headlessApp = startHeadlessApp(nodeSockets, device);
    for (const { secrets, ...settings } of connections) {
      await headlessApp.addConnection(settings, secrets);
    }
    headlessApp.stop();

    const stores = {
      storage: [...device.storage.entries, ...Object.entries(records)],
      secrets: [...device.secrets.entries],
    };
    await this.page.addInitScript((initialStores) => {
      for (const [name, entries] of Object.entries(initialStores)) {
        sessionStorage.setItem(name, sessionStorage.getItem(name) ?? JSON.stringify(entries));
      }
    }, stores);
    await this.page.goto("/");
    await expect(this.getHeading("Connections")).toBeVisible({ timeout: 60_000 });
  }

  /** Starts the app with one saved connection, named "Checkout cache" by default, and opens it. */
  async connect(connection: SavedConnection, records: Record<string, string> = {}) {
    const { name = "Checkout cache" } = connection;
    await this.launch([{ color: "red", ...connection, name }], records);
    await this.openConnection(name);
  }

  /** Taps the card `name` on the Connections list, and waits until the tabs show. */
  async openConnection(name: string) {
    await this.getCard(name).click();
    await expect(this.page.getByRole("tablist")).toBeVisible();
  }

  /** Long-presses the card `name`, and selects `action` in its menu. */
  async selectCardAction(name: string, action: string) {
    await this.getCard(name).click({ delay: 700 });
    await this.pressInSheet(action);
  }

  async openTab(name: "Keys" | "Terminal" | "Pub/Sub" | "Monitor") {
    await this.page.getByRole("tab", { name }).click();
  }

  /** Presses the button `name` in the top sheet, and waits until that sheet has closed. */
  async pressInSheet(name: string) {
    const title = (await this.getSheet().getAttribute("aria-label")) ?? "";
    await this.getButton(name, this.getSheet()).click();
    await expect(this.page.getByRole("dialog", { name: title, exact: true })).toBeHidden();
  }

  getCard(name: string) {
    return this.page
      .getByRole("button")
      .filter({ has: this.page.getByText(name, { exact: true }), hasText: /DB \d/ });
  }

  getButton(name: string | RegExp, parent: Page | Locator = this.page) {
    return parent.getByRole("button", { name, exact: true });
  }

  getField(name: string, parent: Page | Locator = this.page) {
    return parent
      .locator("input, textarea")
      .and(this.page.getByLabel(name, { exact: true }))
      .and(this.getShown());
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).and(this.getShown());
  }

  getSheet() {
    return this.page.getByRole("dialog").last();
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  writeClipboard(text: string) {
    return this.page.evaluate((newText) => navigator.clipboard.writeText(newText), text);
  }

  /** Returns the entries of the device's plain storage or of its secret store. */
  readStore(name: "storage" | "secrets"): Promise<Record<string, string>> {
    return this.page.evaluate(
      (storeName) => Object.fromEntries(window.previewDevice[storeName].entries),
      name,
    );
  }

  /** Hidden tabs and covered screens stay in the document, under `aria-hidden`. */
  private getShown() {
    return this.page.locator(":visible:not([aria-hidden=true] *)");
  }
}
