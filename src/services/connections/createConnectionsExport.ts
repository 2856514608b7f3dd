import moment from "moment";

import type { SharedFile } from "adapters/DeviceAdapters";
import { type Connection, getConnectionSettings } from "services/connections/connection";

const EXPORT_FORMAT = "keyloft-connections";
const EXPORT_VERSION = 1;

/** Returns the settings of `connections` as a JSON file. It says nothing about their secrets. */
export const createConnectionsExport = (
  connections: readonly Connection[],
  exportTime: Date,
): SharedFile => {
  const content = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: exportTime.toISOString(),
    connections: connections.map((connection) =>
      getConnectionSettings({ ...connection, sshKey: undefined }),
    ),
  };
  return {
    name: `${EXPORT_FORMAT}-${moment(exportTime).format("YYYY-MM-DD")}.json`,
    mimeType: "application/json",
    text: `${JSON.stringify(content, undefined, 2)}\n`,
  };
};
