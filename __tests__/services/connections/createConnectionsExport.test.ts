import { type Connection, DEFAULT_CONNECTION_SETTINGS } from "services/connections/connection";
import { createConnectionsExport } from "services/connections/createConnectionsExport";

const EXPORT_TIME = new Date(2027, 0, 10, 12);
const SETTINGS = { ...DEFAULT_CONNECTION_SETTINGS, name: "Cache", host: "cache", username: "app" };
const CONNECTION: Connection = {
  ...SETTINGS,
  id: "1",
  sshKey: { keyType: "Ed25519", fingerprint: "SHA256:abc" },
  hasPassword: true,
  hasSshSecret: true,
  hasTlsKey: false,
  createdAt: EXPORT_TIME.toISOString(),
  updatedAt: EXPORT_TIME.toISOString(),
};

it("holds a version and only the settings of each connection", () => {
  expect(JSON.parse(createConnectionsExport([CONNECTION], EXPORT_TIME).text)).toEqual({
    format: "keyloft-connections",
    version: 1,
    exportedAt: EXPORT_TIME.toISOString(),
    connections: [SETTINGS],
  });
});

it("is a JSON file named after the local date", () => {
  expect(createConnectionsExport([], EXPORT_TIME)).toMatchObject({
    name: "keyloft-connections-2027-01-10.json",
    mimeType: "application/json",
  });
});
