import { createFakeServer } from "__tests__/support/headlessApp";
import { waitUntil } from "__tests__/support/waitUntil";
import { type HeadlessApp, startHeadlessApp } from "dev/headlessApp";
import { REDIS_PASSWORD } from "dev/testLogins";
import { deleteAllData } from "stores/deleteAllData";

let app: HeadlessApp;
beforeEach(() => {
  app = startHeadlessApp(createFakeServer().sockets);
});
afterEach(() => app.stop());

const addHistoryEntry = (connectionId: string) =>
  app.stores.history.addEntry({ connectionId, command: "PING", ok: true, durationMs: 1 });

it("closes every session", async () => {
  const opened = [await app.openSession({ host: "a" }), await app.openSession({ host: "b" })];
  await deleteAllData(app.stores);
  expect(opened.map(({ session }) => session.isOpen)).toEqual([false, false]);
});

it("removes every secret, also one without a connection", async () => {
  await app.addConnection({ host: "cache" }, { password: REDIS_PASSWORD });
  app.device.secrets.entries.set("conn.orphan.password", REDIS_PASSWORD);
  await deleteAllData(app.stores);
  expect([...app.device.secrets.entries]).toEqual([]);
});

it("removes every record, also a corrupt or newer one", async () => {
  await addHistoryEntry((await app.addConnection({ host: "cache" })).id);
  app.device.storage.entries.set("trustedHosts.v1", "{").set("settings.v2", "{}");
  await deleteAllData(app.stores);
  expect([...app.device.storage.entries]).toEqual([]);
});

it("removes cached exports", async () => {
  const { device } = app;
  device.sharedFiles.push({ name: "export.json", mimeType: "application/json", text: "{}" });
  device.adapters.fileSharing.removeSharedFiles = async () => void device.sharedFiles.splice(0);
  await deleteAllData(app.stores);
  expect(device.sharedFiles).toEqual([]);
});

it("lets no write that starts during the deletion survive", async () => {
  const { id } = await app.addConnection({ host: "cache" });
  await Promise.allSettled([deleteAllData(app.stores), addHistoryEntry(id)]);
  expect([...app.device.storage.entries]).toEqual([]);
});

it("does not let a save that it interrupts restore the previous secret", async () => {
  const connection = await app.addConnection({ host: "cache" }, { password: REDIS_PASSWORD });
  const { secrets } = app.device.adapters;
  const { set } = secrets;
  let deletion: Promise<void> | undefined;
  jest.spyOn(secrets, "set").mockImplementationOnce(async (key, value) => {
    deletion = deleteAllData(app.stores);
    await waitUntil(() => app.device.storage.entries.size === 0);
    await set(key, value);
  });

  const changes = { password: `new ${REDIS_PASSWORD}` };
  await expect(app.stores.saveConnection(connection, changes, connection)).rejects.toThrow();
  await deletion;
  expect([...app.device.secrets.entries]).toEqual([]);
});

it("rejects a write after the deletion", async () => {
  const { id } = await app.addConnection({ host: "cache" });
  await deleteAllData(app.stores);
  await expect(addHistoryEntry(id)).rejects.toMatchObject({ code: "storageUnavailable" });
});

it("keeps the connections when their secrets cannot be removed", async () => {
  await app.addConnection({ host: "cache" }, { password: REDIS_PASSWORD });
  app.device.secrets.isFailing = true;
  await expect(deleteAllData(app.stores)).rejects.toMatchObject({ code: "secretStoreUnavailable" });
  expect([...app.device.storage.entries.keys()]).toEqual(["connections.v1"]);
});

it("leaves storage writable when the records cannot be removed", async () => {
  app.device.storage.isFailing = true;
  await expect(deleteAllData(app.stores)).rejects.toMatchObject({ code: "storageUnavailable" });
  app.device.storage.isFailing = false;
  await expect(app.addConnection({ host: "cache" })).resolves.toMatchObject({ host: "cache" });
});
