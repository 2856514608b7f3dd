import { KEEPALIVE_INTERVAL_MS } from "config/limits";
import { TransportError } from "helpers/TransportError";
import type { RedisClientOptions } from "redis/RedisClient";
import type { ConnectionSecrets } from "services/connections/ConnectionRepository";
import type { ConnectionSettings } from "services/connections/connection";
import { SessionClient } from "services/sessions/SessionClient";
import { connectClient, getConnectError } from "services/sessions/connectClient";
import { ConnectTimeout } from "services/transport/ConnectTimeout";
import type { StepRunner, Transport, TransportOpener } from "services/transport/openTransport";

export interface SessionClientOptions extends RedisClientOptions {
  /** When it returns true, the session's keepalive also sends PING on this connection. */
  canSendKeepalive?: () => boolean;
}

export interface SessionLinkOptions {
  settings: ConnectionSettings;
  readSecrets: () => Promise<ConnectionSecrets>;
  openTransport: TransportOpener;
  getCurrentDb: () => number;
  onLatency: (latencyMs: number) => void;
  /** Called when the transport or the main connection fails after the handshake. */
  onFailure: (error: Error) => void;
}

const runStep: StepRunner = (_step, action) => action();

/** The transport, Redis connections and timers of a session, from one connect to its end. */
export class SessionLink {
  mainClient: SessionClient | undefined;
  private route: { transport: Transport; secrets: ConnectionSecrets } | undefined;
  private readonly clients = new Map<SessionClient, SessionClientOptions>();
  private readonly pendingTimeouts = new Set<ConnectTimeout>();
  private keepaliveTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: SessionLinkOptions) {}

  /** Opens the transport and the main connection. The caller must call `close` if it rejects. */
  open(): Promise<void> {
    const { settings, readSecrets, openTransport, onFailure, onLatency } = this.options;
    // Before the handshake, a transport that fails also fails the running step, which reports it.
    const onClose = (error: Error): void => this.mainClient && onFailure(error);

    return this.runAttempt(async (timeout) => {
      const secrets = await readSecrets();
      const transport = await openTransport({ settings, secrets, timeout, runStep, onClose });
      this.route = { transport, secrets };
      const { client, latencyMs } = await this.addClient(timeout, { onClose: onFailure });
      this.mainClient = client;
      onLatency(latencyMs);
    });
  }

  openClient(options: SessionClientOptions): Promise<SessionClient> {
    return this.runAttempt(async (timeout) => (await this.addClient(timeout, options)).client);
  }

  startKeepalive(): void {
    this.keepaliveTimer ??= setInterval(() => this.sendKeepalive(), KEEPALIVE_INTERVAL_MS);
  }

  stopKeepalive(): void {
    clearInterval(this.keepaliveTimer);
    this.keepaliveTimer = undefined;
  }

  /** A PING without a reply closes its connection, which reports that through `onClose`. */
  sendKeepalive(): void {
    const startTime = Date.now();
    for (const [client, { canSendKeepalive }] of this.clients) {
      const isMainClient = client === this.mainClient;
      if (isMainClient || canSendKeepalive?.()) {
        client.pipeline([["PING"]], "any").then(
          () => isMainClient && this.options.onLatency(Date.now() - startTime),
          () => undefined,
        );
      }
    }
  }

  /** Frees everything, and rejects pending commands with `reason`. */
  close(reason?: Error): void {
    this.stopKeepalive();
    this.pendingTimeouts.forEach((timeout) => timeout.cancel());
    this.clients.forEach((_options, client) => client.close(reason));
    this.clients.clear();
    this.route?.transport.close();
    this.route = undefined;
  }

  private async runAttempt<Result>(
    attempt: (timeout: ConnectTimeout) => Promise<Result>,
  ): Promise<Result> {
    const timeout = new ConnectTimeout();
    this.pendingTimeouts.add(timeout);
    try {
      return await attempt(timeout);
    } catch (error) {
      throw getConnectError(error, timeout, this.options.settings);
    } finally {
      timeout.stop();
      this.pendingTimeouts.delete(timeout);
    }
  }

  private async addClient(
    timeout: ConnectTimeout,
    options: SessionClientOptions,
  ): Promise<{ client: SessionClient; latencyMs: number }> {
    if (!this.route) {
      throw new TransportError("aborted", "link closed before the connection opened");
    }
    const { settings, getCurrentDb } = this.options;
    const connectedClient = await connectClient({
      ...this.route,
      settings,
      timeout,
      runStep,
      options,
      databaseIndex: getCurrentDb(),
    });
    if (timeout.signal.aborted) {
      connectedClient.client.close();
      throw new TransportError("aborted", "link closed after the handshake");
    }
    const client = new SessionClient(connectedClient, {
      isReadOnly: settings.isReadOnly,
      getCurrentDb,
    });

    for (const knownClient of this.clients.keys()) {
      if (knownClient.isClosed) {
        this.clients.delete(knownClient);
      }
    }
    this.clients.set(client, options);
    return { client, latencyMs: connectedClient.latencyMs };
  }
}
