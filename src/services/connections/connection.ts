import { z } from "zod";

import type { RecordDefinition } from "services/storage/RecordStorage";

export const MAX_CONNECTION_NAME_LENGTH = 60;
export const CONNECTION_COLORS = ["violet", "blue", "cyan", "green", "amber", "red"] as const;

const portSchema = z.int().min(1).max(65_535);

/** The fields that the user edits. */
const connectionSettingsSchema = z.object({
  name: z.string(),
  color: z.enum(CONNECTION_COLORS),
  host: z.string(),
  port: portSchema,
  username: z.string().optional(),
  dbIndex: z.int().nonnegative(),
  isReadOnly: z.boolean(),
  tlsEnabled: z.boolean(),
  tlsVerify: z.boolean(),
  tlsServerName: z.string().optional(),
  tlsCaBundle: z.string().optional(),
  tlsClientCertificate: z.string().optional(),
  sshEnabled: z.boolean(),
  sshHost: z.string().optional(),
  sshPort: portSchema.optional(),
  sshUser: z.string().optional(),
  sshAuth: z.enum(["password", "key"]).optional(),
  /** Identifies the private key in the secret store, which is never shown as text. */
  sshKey: z.object({ keyType: z.string(), fingerprint: z.string() }).optional(),
});

const connectionSchema = connectionSettingsSchema.extend({
  id: z.string(),
  hasPassword: z.boolean(),
  hasSshSecret: z.boolean(),
  hasTlsKey: z.boolean(),
  /** The server's `databases` value when it was last read. */
  databaseCount: z.int().positive().optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  lastConnectedAt: z.iso.datetime().optional(),
});

export type ConnectionSettings = z.infer<typeof connectionSettingsSchema>;
export type Connection = z.infer<typeof connectionSchema>;

export const CONNECTIONS_RECORD: RecordDefinition<Connection[]> = {
  name: "connections",
  version: 1,
  schema: z.array(connectionSchema),
  defaultValue: [],
};

export const DEFAULT_CONNECTION_SETTINGS: ConnectionSettings = {
  name: "",
  color: "violet",
  host: "",
  port: 6379,
  dbIndex: 0,
  isReadOnly: false,
  tlsEnabled: false,
  tlsVerify: true,
  sshEnabled: false,
};

/** Returns only the user-editable fields of `connection`. */
export const getConnectionSettings = (connection: ConnectionSettings): ConnectionSettings =>
  connectionSettingsSchema.parse(connection);

/** A proxy can route by the TLS server name, so that name also identifies the server. */
const SERVER_FIELDS = [
  "host",
  "port",
  "tlsServerName",
  "sshEnabled",
  "sshHost",
  "sshPort",
] as const;

export const hasSameServer = (left: ConnectionSettings, right: ConnectionSettings): boolean =>
  SERVER_FIELDS.every((field) => left[field] === right[field]);

/** Returns whether both settings reach the same server and start on the same DB. */
export const hasSameTarget = (left: ConnectionSettings, right: ConnectionSettings): boolean =>
  hasSameServer(left, right) && left.dbIndex === right.dbIndex;

/** Returns the storage key of a secret or record that belongs to the connection `connectionId`. */
export const getConnectionKey = (connectionId: string, suffix: string): string =>
  `conn.${connectionId}.${suffix}`;

/** Returns the id of the connection that owns the storage key `key`, if one does. */
export const getOwnerId = (key: string): string | undefined => /^conn\.([^.]+)\./.exec(key)?.[1];
