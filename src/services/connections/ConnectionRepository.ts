import type { DeviceAdapters, KeyValueStore } from "adapters/DeviceAdapters";
import { createTaskQueue } from "helpers/createTaskQueue";
import {
  CONNECTIONS_RECORD,
  type Connection,
  type ConnectionSettings,
  getConnectionKey,
  getOwnerId,
  hasSameServer,
} from "services/connections/connection";
import type { RecordStorage } from "services/storage/RecordStorage";
import { StorageError } from "services/storage/StorageError";
import { guardStore, removeKeys } from "services/storage/guardStore";

const SECRET_FLAGS = { password: "hasPassword", ssh: "hasSshSecret", tls: "hasTlsKey" } as const;
const SECRET_KINDS = ["password", "ssh", "tls"] as const;

export type SecretKind = (typeof SECRET_KINDS)[number];

/** `ssh` is the SSH password or serialized private key, and `tls` is the client's PEM key. */
export type ConnectionSecrets = Partial<Record<SecretKind, string>>;

/** For each kind: a string stores it, an empty string removes it, and undefined keeps it. */
export type SecretChanges = Partial<Record<SecretKind, string | undefined>>;

/** Keeps the connection records and their secrets consistent with each other. */
export class ConnectionRepository {
  private readonly secrets: KeyValueStore;
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly adapters: Pick<DeviceAdapters, "secrets" | "crypto">,
    private readonly records: RecordStorage,
  ) {
    this.secrets = guardStore(adapters.secrets, "secretStoreUnavailable");
  }

  /** Returns the secrets of `connection` after `changes`, without storing anything. */
  async readSecrets(
    connection: Connection | undefined,
    changes: SecretChanges = {},
  ): Promise<ConnectionSecrets> {
    const secrets: ConnectionSecrets = {};
    for (const kind of SECRET_KINDS) {
      const secret = changes[kind] ?? (await this.readSecret(connection, kind));
      if (secret) {
        secrets[kind] = secret;
      }
    }
    return secrets;
  }

  /** Creates a connection, or replaces `previous`. After a failure, both stores are as before. */
  save(
    settings: ConnectionSettings,
    changes: SecretChanges,
    previous?: Connection,
  ): Promise<Connection[]> {
    const connection = this.buildConnection(settings, changes, previous);
    return this.enqueue(async () => {
      const replacedSecrets = new Map<string, string | null>();
      try {
        for (const kind of SECRET_KINDS) {
          const key = getConnectionKey(connection.id, kind);
          const secret = changes[kind];
          if (secret || (secret === "" && previous?.[SECRET_FLAGS[kind]])) {
            // An unreadable secret cannot be restored, but it must stay replaceable.
            const replacedSecret = await this.secrets.get(key).catch(() => undefined);
            // Recorded before the write, which on iOS deletes the item even when it then fails.
            if (replacedSecret !== undefined) {
              replacedSecrets.set(key, replacedSecret);
            }
            await this.writeSecret(key, secret);
          }
        }
        return await this.records.update(CONNECTIONS_RECORD, (connections) =>
          previous
            ? connections.map((saved) => (saved.id === connection.id ? connection : saved))
            : [...connections, connection],
        );
      } catch (error) {
        await Promise.allSettled(
          [...replacedSecrets].map(([key, secret]) => this.writeSecret(key, secret)),
        );
        throw error;
      }
    });
  }

  /** Deletes `connectionId` with its secrets and records. A rejection changes nothing. */
  remove(connectionId: string): Promise<Connection[]> {
    const isOwned = (key: string): boolean => getOwnerId(key) === connectionId;
    return this.enqueue(async () => {
      const secretKeys = (await this.secrets.listKeys()).filter(isOwned);
      const remainingConnections = await this.records.update(CONNECTIONS_RECORD, (connections) =>
        connections.filter(({ id }) => id !== connectionId),
      );
      // What a failure leaves behind here is an orphan, which the next start removes.
      await Promise.allSettled([
        ...secretKeys.map((key) => this.secrets.remove(key)),
        this.records.remove(isOwned),
      ]);
      return remainingConnections;
    });
  }

  /**
   * Deletes secrets and records that belong to no connection: iOS Keychain items outlive an
   * uninstall. Deletes nothing unless the connection list loads without error.
   */
  removeOrphans(): Promise<void> {
    return this.enqueue(async () => {
      const connections = await this.records.load(CONNECTIONS_RECORD);
      const isOrphan = (key: string): boolean => {
        const ownerId = getOwnerId(key);
        return ownerId !== undefined && !connections.some(({ id }) => id === ownerId);
      };
      await removeKeys(this.secrets, isOrphan);
      await this.records.remove(isOrphan);
    });
  }

  private async readSecret(
    connection: Connection | undefined,
    kind: SecretKind,
  ): Promise<string | undefined> {
    if (!connection?.[SECRET_FLAGS[kind]]) {
      return undefined;
    }
    const key = getConnectionKey(connection.id, kind);
    const secret = await this.secrets.get(key);
    if (secret === null) {
      throw new StorageError("secretMissing", `${key} is not in the secret store`);
    }
    return secret;
  }

  private writeSecret(key: string, secret: string | null): Promise<void> {
    return secret ? this.secrets.set(key, secret) : this.secrets.remove(key);
  }

  private buildConnection(
    settings: ConnectionSettings,
    changes: SecretChanges,
    previous: Connection | undefined,
  ): Connection {
    const now = new Date().toISOString();
    const hasSecret = (kind: SecretKind): boolean =>
      changes[kind] === undefined ? previous?.[SECRET_FLAGS[kind]] === true : changes[kind] !== "";
    const isSameServer = previous !== undefined && hasSameServer(previous, settings);
    return {
      ...settings,
      id: previous?.id ?? this.adapters.crypto.randomUUID(),
      hasPassword: hasSecret("password"),
      hasSshSecret: hasSecret("ssh"),
      hasTlsKey: hasSecret("tls"),
      databaseCount: isSameServer ? previous.databaseCount : undefined,
      createdAt: previous?.createdAt ?? now,
      updatedAt: now,
      lastConnectedAt: isSameServer ? previous.lastConnectedAt : undefined,
    };
  }
}
