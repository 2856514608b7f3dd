import { act, render, screen, userEvent } from "@testing-library/react-native";

import { createFakeServer } from "__tests__/support/headlessApp";
import { App } from "components/App";
import { createFakeDevice } from "dev/adapters/fakeDevice";
import { startHeadlessApp } from "dev/headlessApp";
import { SAMPLE_COMMANDS } from "dev/sampleData";
import { REDIS_PASSWORD } from "dev/testLogins";

// These tests render the phone's components, which the browser preview replaces with its own.

const TIMEOUT = { timeout: 20_000 };

const createDevice = async () => {
  const { fakeRedis, sockets } = createFakeServer();
  SAMPLE_COMMANDS.forEach((command) => fakeRedis.execute(command));
  const device = createFakeDevice(sockets);
  const headlessApp = startHeadlessApp(sockets, device);
  await headlessApp.addConnection({ name: "Shop", host: "shop.example.com" });
  headlessApp.stop();
  return device;
};

const pressButton = async (name) =>
  userEvent.press(await screen.findByRole("button", { name }, TIMEOUT));

const openShop = async (device) => {
  render(<App deviceAdapters={device.adapters} />);
  await pressButton(/shop\.example\.com/);
};

jest.setTimeout(120_000);
afterEach(() => jest.restoreAllMocks());

describe("App", () => {
  it.each([
    ["Keys", "New key"],
    ["Terminal", "Run"],
    ["Pub/Sub", "Subscribe"],
    ["Monitor", "Pause"],
  ])("renders the %s tab", async (tabName, buttonName) => {
    await openShop(await createDevice());
    await userEvent.press(await screen.findByRole("tab", { name: tabName }, TIMEOUT));
    expect(await screen.findByRole("button", { name: buttonName }, TIMEOUT)).toBeOnTheScreen();
  });

  it("says that there is no network", async () => {
    await openShop(Object.assign(await createDevice(), { isOffline: true }));
    expect(await screen.findByText("No network", {}, TIMEOUT)).toBeOnTheScreen();
  });

  it("offers a card's long-press menu as accessibility actions", async () => {
    render(<App deviceAdapters={(await createDevice()).adapters} />);
    const card = await screen.findByRole("button", { name: /shop\.example\.com/ }, TIMEOUT);
    await act(async () =>
      card.props.onAccessibilityAction({ nativeEvent: { actionName: "Duplicate" } }),
    );
    expect(await screen.findByText("Shop copy", {}, TIMEOUT)).toBeOnTheScreen();
  });

  it.each([
    ["connections.v1", "Saved data is damaged"],
    ["connections.v2", "Saved by a newer Keyloft"],
  ])("explains an unreadable %s record and keeps it", async (key, title) => {
    const device = await createDevice();
    device.storage.entries.set(key, "{");
    render(<App deviceAdapters={device.adapters} />);
    expect(await screen.findByText(title, {}, TIMEOUT)).toBeOnTheScreen();
    expect(device.storage.entries.get(key)).toBe("{");
  });

  it("loads the connections on Retry after storage has failed", async () => {
    const device = await createDevice();
    device.storage.isFailing = true;
    render(<App deviceAdapters={device.adapters} />);
    await screen.findByText("Storage isn’t available", {}, TIMEOUT);
    device.storage.isFailing = false;
    await pressButton("Retry");
    expect(await screen.findByText("Shop", {}, TIMEOUT)).toBeOnTheScreen();
  });

  it("offers a restart after a render error, and shows nothing of the error", async () => {
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    const { adapters } = await createDevice();
    let isBroken = true;
    const ContextMenu = (props) => {
      if (isBroken) {
        throw new Error(REDIS_PASSWORD);
      }
      return adapters.ContextMenu(props);
    };
    render(<App deviceAdapters={{ ...adapters, ContextMenu }} />);
    await screen.findByText("Keyloft ran into a problem", {}, TIMEOUT);
    expect(screen.queryByText(new RegExp(REDIS_PASSWORD))).toBeNull();

    isBroken = false;
    await pressButton("Restart");
    expect(await screen.findByText("Shop", {}, TIMEOUT)).toBeOnTheScreen();
  });
});
