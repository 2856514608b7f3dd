import { type StoreApi, createStore } from "zustand/vanilla";

import { hasErrorCode, toError } from "helpers/AppError";
import type { Command, CommandSender } from "redis/command";
import type { Reply } from "redis/reply";
import { type ServerDetails, fetchServerDetails } from "redis/serverInfo";
import type { ConnectionSecrets } from "services/connections/ConnectionRepository";
import type { Connection } from "services/connections/connection";
import {
  type DatabaseTarget,
  type SessionClient,
  createSender,
} from "services/sessions/SessionClient";
import { SessionError } from "services/sessions/SessionError";
import { type SessionClientOptions, SessionLink } from "services/sessions/SessionLink";
import type { TransportOpener } from "services/transport/openTransport";

export type SessionState = "disconnected" | "connecting" | "connected" | "error";

export interface SessionStatus {
  state: SessionState;
  /** Set only in the "error" state. */
  error: Error | undefined;
  currentDb: number;
  latencyMs: number | undefined;
  /** True once the session has connected, so that screens may hold loaded data. */
  hasConnected: boolean;
  /** Undefined until the server has answered, shortly after the session connects. */
  serverDetails: ServerDetails | undefined;
}

export interface SessionOptions {
  /** The saved connection. It is read at each connect, so that edits apply. */
  getConnection: () => Connection;
  readSecrets: (connection: Connection) => Promise<ConnectionSecrets>;
  openTransport: TransportOpener;
}

/** The state of one connection's use, which outlives each `SessionLink` that it opens. */
export class Session {
  readonly status: StoreApi<SessionStatus>;
  private link: SessionLink | undefined;
  private isForeground = true;
  /** Renewed at each connect, because command modules cache what a server permits by sender. */
  private readonly senders = new Map<DatabaseTarget, CommandSender>();

  constructor(private readonly options: SessionOptions) {
    this.status = createStore<SessionStatus>(() => ({
      state: "disconnected",
      error: undefined,
      currentDb: options.getConnection().dbIndex,
      latencyMs: undefined,
      hasConnected: false,
      serverDetails: undefined,
    }));
  }

  get connection(): Connection {
    return this.options.getConnection();
  }

  /** True while connecting or connected. */
  get isOpen(): boolean {
    return this.link !== undefined;
  }

  /** Connects unless the session is open. A failure is reported through `status`. */
  async connect(): Promise<void> {
    if (this.isOpen) {
      return;
    }
    const link = this.createLink();
    this.link = link;
    this.senders.clear();
    this.status.setState({ state: "connecting", error: undefined });

    let error: Error | undefined;
    try {
      await link.open();
    } catch (thrown) {
      error = toError(thrown);
    }

    if (this.link !== link) {
      link.close();
    } else if (error) {
      this.fail(error);
      // The DB switcher needs a connection, so Retry must not insist on a DB that is refused.
      if (hasErrorCode(error, "invalidDatabase", "noPermission")) {
        this.status.setState({ currentDb: this.connection.dbIndex });
      }
    } else {
      this.updateKeepalive();
      this.loadServerDetails();
      this.status.setState({ state: "connected", hasConnected: true });
    }
  }

  disconnect(): void {
    this.closeLink();
    this.status.setState({ state: "disconnected", error: undefined });
  }

  /** Closes an open session and moves it to the "error" state. */
  fail(error: Error): void {
    if (this.isOpen) {
      this.closeLink(error);
      this.status.setState({ state: "error", error });
    }
  }

  /**
   * Returns a sender on the main connection whose commands run only in the DB `target`. It stays
   * usable after a reconnect, and rejects with "notConnected" in between.
   */
  getSender(target: DatabaseTarget): CommandSender {
    const sender =
      this.senders.get(target) ?? createSender((commands) => this.pipeline(commands, target));
    this.senders.set(target, sender);
    return sender;
  }

  /**
   * Opens a dedicated connection. `options.onClose` reports its own failure. When the session
   * leaves the "connected" state, it is closed without that call.
   */
  async openClient(options: SessionClientOptions = {}): Promise<SessionClient> {
    return this.getConnectedLink().link.openClient(options);
  }

  /** Makes `databaseIndex` the current DB once the server has accepted it. */
  async selectDatabase(databaseIndex: number): Promise<void> {
    await this.getConnectedLink().mainClient.select(databaseIndex, () =>
      this.status.setState({ currentDb: databaseIndex }),
    );
  }

  /** Keepalive runs only in the foreground, and checks the link at once on return. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateKeepalive();
    if (isForeground) {
      this.link?.sendKeepalive();
    }
  }

  private createLink(): SessionLink {
    const { connection } = this;
    const link: SessionLink = new SessionLink({
      settings: connection,
      readSecrets: () => this.options.readSecrets(connection),
      openTransport: this.options.openTransport,
      getCurrentDb: () => this.status.getState().currentDb,
      onLatency: (latencyMs) => this.status.setState({ latencyMs }),
      onFailure: (error) => this.link === link && this.fail(error),
    });
    return link;
  }

  private getConnectedLink(): { link: SessionLink; mainClient: SessionClient } {
    const { link } = this;
    if (!link?.mainClient) {
      throw new SessionError("notConnected", `session state is ${this.status.getState().state}`);
    }
    return { link, mainClient: link.mainClient };
  }

  private async pipeline(commands: readonly Command[], target: DatabaseTarget): Promise<Reply[]> {
    const replies = await this.getConnectedLink().mainClient.pipeline(commands, target);
    if (hasErrorCode(replies[0], "authenticationRequired")) {
      this.fail(toError(replies[0]));
    }
    return replies;
  }

  private loadServerDetails(): void {
    fetchServerDetails(this.getSender("any")).then(
      (serverDetails) => this.status.setState({ serverDetails }),
      // The connection has failed, and `onFailure` has reported it.
      () => undefined,
    );
  }

  private updateKeepalive(): void {
    if (this.isForeground) {
      this.link?.startKeepalive();
    } else {
      this.link?.stopKeepalive();
    }
  }

  private closeLink(reason?: Error): void {
    const { link } = this;
    this.link = undefined;
    link?.close(reason);
  }
}

/** Returns whether the user must change the saved login to fix `error`. */
export const isLoginError = (error: unknown): boolean =>
  hasErrorCode(
    error,
    "authenticationRequired",
    "wrongPassword",
    "passwordNotConfigured",
    "secretMissing",
    "passwordRejected",
    "keyRejected",
    "incompleteLogin",
  );
