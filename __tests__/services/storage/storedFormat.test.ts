import { createFakeServer } from "__tests__/support/headlessApp";
import { createFakeDevice } from "dev/adapters/fakeDevice";
import { startHeadlessApp } from "dev/headlessApp";

import STORED_RECORDS from "../../fixtures/storage-v1.json";

// The fixture is data that a released version stored. Add a new fixture; never edit this one.

const [CONNECTION] = STORED_RECORDS["connections.v1"];

let app;

beforeEach(() => {
  const { sockets } = createFakeServer();
  const device = createFakeDevice(sockets);
  for (const [key, value] of Object.entries(STORED_RECORDS)) {
    device.storage.entries.set(key, JSON.stringify(value));
  }
  for (const kind of ["password", "ssh", "tls"]) {
    device.secrets.entries.set(`conn.${CONNECTION.id}.${kind}`, kind);
  }
  app = startHeadlessApp(sockets, device);
});

afterEach(() => app.stop());

describe("data stored by version 1.0", () => {
  it.each([
    ["connections.v1", (stores) => stores.connections],
    ["settings.v1", (stores) => stores.settings],
    ["templates.v1", (stores) => stores.templates],
    ["trustedHosts.v1", (stores) => stores.hostKeys],
    [`conn.${CONNECTION.id}.history.v1`, (stores) => stores.history.getEntries(CONNECTION.id)],
  ])("opens %s whole", async (key, getStore) => {
    const store = getStore(app.stores);
    await store.getState().load();
    expect(store.getState().value).toEqual(STORED_RECORDS[key]);
  });

  it("finds each secret of a connection", async () => {
    const secrets = await app.stores.repository.readSecrets(CONNECTION);
    expect(secrets).toEqual({ password: "password", ssh: "ssh", tls: "tls" });
  });
});
