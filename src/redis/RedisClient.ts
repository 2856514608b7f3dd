import { COMMAND_TIMEOUT_MS } from "config/limits";
import { hasErrorCode, toError } from "helpers/AppError";
import { TransportError } from "helpers/TransportError";
import type { ByteStream } from "helpers/byteStream";
import type { ByteString } from "helpers/bytes";
import { startTimeout } from "helpers/startTimeout";
import { ReplyDecoder } from "redis/ReplyDecoder";
import { type Command, type CommandSender, encodeCommands } from "redis/command";
import { ClientError, ReplyError } from "redis/errors";
import { type Credentials, type HandshakeResult, runHandshake } from "redis/handshake";
import { type PublishedMessage, type Subscription, parsePublishedMessage } from "redis/pubsub";
import type { Reply } from "redis/reply";

export interface RedisClientOptions {
  /** Called once when the server, a timeout or a failure ends the connection, not on `close()`. */
  onClose?: (error: Error) => void;
  /** Makes this a subscriber connection, and receives the messages of its subscriptions. */
  onMessage?: (message: PublishedMessage) => void;
  /** Bytes retained of each value. Defaults to `MAX_VALUE_LENGTH`. */
  maxValueLength?: number;
}

interface PendingPipeline {
  commandCount: number;
  replies: Reply[];
  cancelTimeout: () => void;
  resolve: (replies: Reply[]) => void;
  reject: (error: Error) => void;
}

/** Returns the only reply of `replies`, and throws it when it is an error reply. */
export const unwrapReply = ([reply = null]: Reply[]): Reply => {
  if (reply instanceof ReplyError) {
    throw reply;
  }
  return reply;
};

/**
 * One RESP2 connection. It never resends a command, and a timeout closes it, so a late reply
 * cannot be matched to another command.
 */
export class RedisClient implements CommandSender {
  hasReceivedData = false;
  private readonly pendingPipelines: PendingPipeline[] = [];
  private closeReason: Error | undefined;

  constructor(
    private readonly stream: ByteStream,
    private readonly options: RedisClientOptions = {},
  ) {
    const decoder = new ReplyDecoder((reply) => this.handleReply(reply), options.maxValueLength);
    stream.setListener({
      onData: (bytes: ByteString) => {
        this.hasReceivedData = true;
        try {
          decoder.decode(bytes);
        } catch (error) {
          this.fail(toError(error));
        }
      },
      onClose: (error) =>
        this.fail(error ?? new TransportError("connectionClosed", "server closed the connection")),
    });
  }

  get isClosed(): boolean {
    return this.closeReason !== undefined;
  }

  throwIfClosed(): void {
    if (this.closeReason) {
      throw this.closeReason;
    }
  }

  /** Authenticates, selects `databaseIndex` and sends PING, in one round trip. */
  connect(credentials: Credentials, databaseIndex: number): Promise<HandshakeResult> {
    return runHandshake(this, credentials, databaseIndex);
  }

  async send(command: Command): Promise<Reply> {
    return unwrapReply(await this.pipeline([command]));
  }

  pipeline(commands: readonly Command[]): Promise<Reply[]> {
    return new Promise((resolve, reject) => {
      this.throwIfClosed();
      if (commands.length === 0) {
        resolve([]);
        return;
      }
      const cancelTimeout = startTimeout(COMMAND_TIMEOUT_MS, () => {
        const message = `no reply within COMMAND_TIMEOUT_MS ${COMMAND_TIMEOUT_MS}`;
        this.fail(new ClientError("commandTimeout", message));
      });
      const commandCount = commands.length;
      this.pendingPipelines.push({ commandCount, replies: [], cancelTimeout, resolve, reject });
      this.stream.write(encodeCommands(commands));
    });
  }

  /** Resolves when the server has confirmed `subscription`. Requires the `onMessage` option. */
  async subscribe({ name, isPattern }: Subscription): Promise<void> {
    await this.send([isPattern ? "PSUBSCRIBE" : "SUBSCRIBE", name]);
  }

  async unsubscribe({ name, isPattern }: Subscription): Promise<void> {
    await this.send([isPattern ? "PUNSUBSCRIBE" : "UNSUBSCRIBE", name]);
  }

  /** Frees the stream, and rejects pending and later commands with `reason`. */
  close(reason: Error = new TransportError("aborted", "client closed the connection")): void {
    this.closeReason ??= reason;
    this.stream.close();
    for (const pendingPipeline of this.pendingPipelines.splice(0)) {
      pendingPipeline.cancelTimeout();
      pendingPipeline.reject(this.closeReason);
    }
  }

  /** Closes an open connection, and reports `error` to the `onClose` option. */
  fail(error: Error): void {
    if (!this.closeReason) {
      this.close(error);
      this.options.onClose?.(error);
    }
  }

  private handleReply(reply: Reply): void {
    if (this.closeReason) {
      return;
    }
    const message = this.options.onMessage && parsePublishedMessage(reply);
    if (message) {
      this.options.onMessage?.(message);
      return;
    }

    const pendingPipeline = this.pendingPipelines[0];
    // A server that refuses a connection sends one error, unprompted, and then closes it.
    const isRefusal = !pendingPipeline || hasErrorCode(reply, "protectedMode", "maxClients");
    if (reply instanceof ReplyError && isRefusal) {
      this.fail(reply);
    } else if (!pendingPipeline) {
      this.fail(new ClientError("invalidReply", "reply arrived with no pending command"));
    } else if (pendingPipeline.replies.push(reply) === pendingPipeline.commandCount) {
      this.pendingPipelines.shift();
      pendingPipeline.cancelTimeout();
      pendingPipeline.resolve(pendingPipeline.replies);
    }
  }
}
