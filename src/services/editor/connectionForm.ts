import { z } from "zod";

import { i18n } from "i18n/i18n";
import {
  CONNECTION_COLORS,
  type Connection,
  DEFAULT_CONNECTION_SETTINGS,
  MAX_CONNECTION_NAME_LENGTH,
} from "services/connections/connection";
import { isValidHost } from "services/editor/parseAddress";
import { containsCredentials, parseConnectionUrl } from "services/editor/parseConnectionUrl";
import { DEFAULT_SSH_PORT } from "services/transport/sshTunnel";

const MAX_PORT = 65_535;

/** In the order of the screen. A saved secret is never loaded: only its `keeps` flag is. */
const fieldsSchema = z.object({
  name: z.string().trim(),
  host: z.string().trim(),
  port: z.string().trim(),
  username: z.string().trim(),
  dbIndex: z.string().trim(),
  password: z.string(),
  keepsPassword: z.boolean(),
  tlsEnabled: z.boolean(),
  tlsVerify: z.boolean(),
  tlsServerName: z.string().trim(),
  tlsCaBundle: z.string().trim(),
  tlsClientCertificate: z.string().trim(),
  tlsClientKey: z.string().trim(),
  tlsPassphrase: z.string(),
  keepsTlsKey: z.boolean(),
  sshEnabled: z.boolean(),
  sshHost: z.string().trim(),
  sshPort: z.string().trim(),
  sshUser: z.string().trim(),
  sshAuth: z.enum(["key", "password"]),
  sshPassword: z.string(),
  keepsSshPassword: z.boolean(),
  sshPrivateKey: z.string().trim(),
  sshPassphrase: z.string(),
  keepsSshKey: z.boolean(),
  isReadOnly: z.boolean(),
  color: z.enum(CONNECTION_COLORS),
});

export type ConnectionFormValues = z.infer<typeof fieldsSchema>;
export type ConnectionField = keyof ConnectionFormValues;

export const CONNECTION_FIELDS: readonly ConnectionField[] = fieldsSchema.keyof().options;

/** The user text for each invalid field. A valid field is absent or undefined. */
type FieldMessages = Partial<Record<ConnectionField, string | undefined>>;

/** For a free-text field, which is stored unencrypted and exported. */
const validateNoCredentials = (text: string): string | undefined =>
  containsCredentials(text) ? i18n.t("editor.errors.containsCredentials") : undefined;

const validateName = (name: string, takenNames: readonly string[]): string | undefined => {
  if (name === "") {
    return i18n.t("editor.errors.nameRequired");
  }
  if (Array.from(name).length > MAX_CONNECTION_NAME_LENGTH) {
    return i18n.t("editor.errors.nameTooLong", { limit: MAX_CONNECTION_NAME_LENGTH });
  }
  const isTaken = takenNames.some((takenName) => takenName.toLowerCase() === name.toLowerCase());
  return isTaken ? i18n.t("editor.errors.nameTaken") : undefined;
};

const validateHost = (host: string): string | undefined => {
  if (host === "") {
    return i18n.t("editor.errors.hostRequired");
  }
  return isValidHost(host) ? undefined : i18n.t("editor.errors.invalidHost");
};

/** A URL stays in the field only when it cannot be read, so its problem is the field's error. */
const validateRedisHost = (host: string): string | undefined => {
  const result = parseConnectionUrl(host);
  return result && "problem" in result
    ? i18n.t(`editor.urlProblems.${result.problem}`)
    : validateHost(host);
};

const validatePort = (port: string): string | undefined =>
  /^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= MAX_PORT
    ? undefined
    : i18n.t("editor.errors.range", { minimum: 1, maximum: MAX_PORT });

/** The upper limit depends on the server, so a test may exceed it, and only saving checks it. */
const validateDatabaseIndex = (dbIndex: string): string | undefined =>
  /^\d{1,9}$/.test(dbIndex) ? undefined : i18n.t("editor.errors.invalidDatabase");

const validateTlsFields = (values: ConnectionFormValues): FieldMessages => {
  const messages: FieldMessages = {};
  if (values.tlsServerName) {
    messages.tlsServerName = validateHost(values.tlsServerName);
  }
  if (values.tlsClientKey && !values.tlsClientCertificate) {
    messages.tlsClientCertificate = i18n.t("editor.errors.clientCertificateRequired");
  }
  if (values.tlsClientCertificate && !values.tlsClientKey && !values.keepsTlsKey) {
    messages.tlsClientKey = i18n.t("editor.errors.clientKeyRequired");
  }
  return messages;
};

const validateSshFields = (values: ConnectionFormValues): FieldMessages => {
  const messages: FieldMessages = {
    sshHost: validateHost(values.sshHost),
    sshPort: validatePort(values.sshPort),
  };
  if (!values.sshUser) {
    messages.sshUser = i18n.t("editor.errors.sshUserRequired");
  }
  if (values.sshAuth === "password" && !values.sshPassword && !values.keepsSshPassword) {
    messages.sshPassword = i18n.t("editor.errors.sshPasswordRequired");
  }
  if (values.sshAuth === "key" && !values.sshPrivateKey && !values.keepsSshKey) {
    messages.sshPrivateKey = i18n.t("editor.errors.sshKeyRequired");
  }
  return messages;
};

/** `takenNames` are the names of the other connections. */
export const createConnectionFormSchema = (takenNames: readonly string[]): typeof fieldsSchema =>
  fieldsSchema.superRefine((values, context) => {
    const messages: FieldMessages = {
      name: validateNoCredentials(values.name) ?? validateName(values.name, takenNames),
      host: validateRedisHost(values.host),
      port: validatePort(values.port),
      username: validateNoCredentials(values.username),
      dbIndex: validateDatabaseIndex(values.dbIndex),
      ...(values.tlsEnabled && validateTlsFields(values)),
      ...(values.sshEnabled && validateSshFields(values)),
    };
    for (const field of CONNECTION_FIELDS) {
      const message = messages[field];
      if (message !== undefined) {
        context.addIssue({ code: "custom", path: [field], message });
      }
    }
  });

/** Returns the form of `connection`, or of a new connection when it is undefined. */
export const getInitialFormValues = (connection?: Connection): ConnectionFormValues => {
  const settings = connection ?? DEFAULT_CONNECTION_SETTINGS;
  const savedSshAuth = connection?.hasSshSecret ? connection.sshAuth : undefined;
  return {
    name: settings.name,
    host: settings.host,
    port: String(settings.port),
    username: settings.username ?? "",
    dbIndex: String(settings.dbIndex),
    password: "",
    keepsPassword: connection?.hasPassword ?? false,
    tlsEnabled: settings.tlsEnabled,
    tlsVerify: settings.tlsVerify,
    tlsServerName: settings.tlsServerName ?? "",
    tlsCaBundle: settings.tlsCaBundle ?? "",
    tlsClientCertificate: settings.tlsClientCertificate ?? "",
    tlsClientKey: "",
    tlsPassphrase: "",
    keepsTlsKey: connection?.hasTlsKey ?? false,
    sshEnabled: settings.sshEnabled,
    sshHost: settings.sshHost ?? "",
    sshPort: String(settings.sshPort ?? DEFAULT_SSH_PORT),
    sshUser: settings.sshUser ?? "",
    sshAuth: settings.sshAuth ?? "key",
    sshPassword: "",
    keepsSshPassword: savedSshAuth === "password",
    sshPrivateKey: "",
    sshPassphrase: "",
    keepsSshKey: savedSshAuth === "key",
    isReadOnly: settings.isReadOnly,
    color: settings.color,
  };
};
