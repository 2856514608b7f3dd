import { toError } from "helpers/AppError";
import { type RedisClient, unwrapReply } from "redis/RedisClient";
import type { Command, CommandSender } from "redis/command";
import { ClientError } from "redis/errors";
import { isReadOnlyCommand } from "redis/isReadOnlyCommand";
import type { Subscription } from "redis/pubsub";
import { type Reply, expectStatus } from "redis/reply";
import { SessionError } from "services/sessions/SessionError";
import type { ConnectedClient } from "services/sessions/connectClient";

/** The DB that a command is meant for, or "any" when its effect does not depend on the DB. */
export type DatabaseTarget = number | "any";

export interface SessionPolicy {
  isReadOnly: boolean;
  getCurrentDb: () => number;
}

export const createSender = (pipeline: CommandSender["pipeline"]): CommandSender => ({
  pipeline,
  send: async (command) => unwrapReply(await pipeline([command])),
});

/**
 * One Redis connection of a session. Every command passes through `pipeline`, which enforces
 * read-only mode and never sends a command to a DB other than its target.
 */
export class SessionClient {
  private readonly client: RedisClient;
  /** Undefined while a SELECT is in flight. */
  private selectedDatabaseIndex: number | undefined;
  private pendingSelect: Promise<void> | undefined;

  constructor(
    { client, selectedDatabaseIndex }: ConnectedClient,
    private readonly policy: SessionPolicy,
  ) {
    this.client = client;
    this.selectedDatabaseIndex = selectedDatabaseIndex;
  }

  get isClosed(): boolean {
    return this.client.isClosed;
  }

  getSender(target: DatabaseTarget): CommandSender {
    return createSender((commands) => this.pipeline(commands, target));
  }

  /**
   * Sends `commands`, after a SELECT when this connection is on another DB. Rejects with
   * "databaseChanged" when `target` is not the session's current DB, and with
   * "writeOutcomeUnknown" when the connection ends between a write and its reply.
   */
  async pipeline(commands: readonly Command[], target: DatabaseTarget): Promise<Reply[]> {
    if (this.policy.isReadOnly && !commands.every(isReadOnlyCommand)) {
      throw new SessionError("readOnly", "connection is read-only and commands contain a write");
    }
    while (!this.isReadyFor(target)) {
      await (this.pendingSelect?.catch(() => undefined) ?? this.select(this.policy.getCurrentDb()));
    }
    if (this.isClosed) {
      throw new SessionError("notConnected", "connection is closed");
    }

    try {
      return await this.client.pipeline(commands);
    } catch (error) {
      if (commands.every(isReadOnlyCommand)) {
        throw error;
      }
      const message = "connection ended before the reply to a write";
      throw new SessionError("writeOutcomeUnknown", message, toError(error));
    }
  }

  /**
   * Sends SELECT, and calls `onSelected` before any waiting command continues. It must not be
   * called during MULTI, where the server would only queue it.
   */
  async select(databaseIndex: number, onSelected?: () => void): Promise<void> {
    while (this.pendingSelect) {
      await this.pendingSelect.catch(() => undefined);
    }
    this.pendingSelect = this.sendSelect(databaseIndex).then(onSelected);
    await this.pendingSelect;
  }

  subscribe(subscription: Subscription): Promise<void> {
    return this.client.subscribe(subscription);
  }

  unsubscribe(subscription: Subscription): Promise<void> {
    return this.client.unsubscribe(subscription);
  }

  close(reason?: Error): void {
    this.client.close(reason);
  }

  private isReadyFor(target: DatabaseTarget): boolean {
    if (target === "any") {
      return true;
    }
    const currentDb = this.policy.getCurrentDb();
    if (target !== currentDb) {
      throw new SessionError("databaseChanged", `target ${target} is not currentDb ${currentDb}`);
    }
    return this.selectedDatabaseIndex === target;
  }

  private async sendSelect(databaseIndex: number): Promise<void> {
    let resultingIndex = this.selectedDatabaseIndex;
    this.selectedDatabaseIndex = undefined;
    try {
      const status = expectStatus(await this.client.send(["SELECT", databaseIndex]));
      if (status !== "OK") {
        const error = new ClientError("unexpectedReply", `SELECT replied ${status}, expected OK`);
        this.client.fail(error);
        throw error;
      }
      resultingIndex = databaseIndex;
    } finally {
      this.selectedDatabaseIndex = resultingIndex;
      this.pendingSelect = undefined;
    }
  }
}
