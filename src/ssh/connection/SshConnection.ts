/** The connection protocol: global requests and channel dispatch (RFC 4254 sections 4 and 5). */
import { KEEPALIVE_INTERVAL_MS } from "config/limits";
import { toError } from "helpers/AppError";
import { TransportError } from "helpers/TransportError";
import type { ByteStream } from "helpers/byteStream";
import type { ByteString } from "helpers/bytes";
import { SshError, createProtocolError } from "ssh/SshError";
import { Channel } from "ssh/connection/Channel";
import {
  type ForwardTarget,
  OpenFailureReason,
  encodeChannelOpen,
  parseOpenFailure,
} from "ssh/connection/directTcpip";
import { type Message, MessageType, encodeMessage } from "ssh/messages";
import type { SshTransport } from "ssh/transport/SshTransport";
import { encodeBoolean, encodeText, encodeUint32 } from "ssh/wire";

interface PendingOpen {
  target: ForwardTarget;
  resolve: (stream: ByteStream) => void;
  reject: (error: Error) => void;
}

/** An authenticated SSH connection that carries any number of forwarded TCP connections. */
export class SshConnection {
  private readonly channels = new Map<number, Channel>();
  private readonly pendingOpens = new Map<number, PendingOpen>();
  private readonly keepaliveTimer: ReturnType<typeof setInterval>;
  private nextChannelId = 0;
  private activity: "received" | "silent" | "probed" = "received";
  private closeReason: Error | undefined;

  /** `onFailure` is called once when a failure ends the connection, not on `close()`. */
  constructor(
    private readonly transport: SshTransport,
    private readonly onFailure: (error: Error) => void,
  ) {
    this.keepaliveTimer = setInterval(() => this.checkActivity(), KEEPALIVE_INTERVAL_MS);
    this.receiveMessages().catch((error: unknown) => this.fail(toError(error)));
  }

  /** Asks the server to connect to `target`. Rejects with "aborted" when `signal` aborts. */
  async openChannel(target: ForwardTarget, signal: AbortSignal): Promise<ByteStream> {
    if (this.closeReason) {
      throw this.closeReason;
    }
    const abortError = new TransportError("aborted", "signal aborted the channel open");
    if (signal.aborted) {
      throw abortError;
    }

    const localId = this.nextChannelId;
    this.nextChannelId += 1;
    const abortOpen = (): void => this.pendingOpens.get(localId)?.reject(abortError);
    signal.addEventListener("abort", abortOpen);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingOpens.set(localId, {
          target,
          // The server still confirms an aborted open, and that channel must be closed.
          resolve: (stream) => (signal.aborted ? stream.close() : resolve(stream)),
          reject,
        });
        this.send(encodeChannelOpen(localId, target));
      });
    } finally {
      signal.removeEventListener("abort", abortOpen);
    }
  }

  /** Frees the stream, every channel and the keepalive timer. Idempotent. */
  close(reason: Error = new SshError("connectionLost", "client closed the connection")): void {
    if (this.closeReason) {
      return;
    }
    this.closeReason = reason;
    clearInterval(this.keepaliveTimer);
    this.transport.close(reason);
    this.pendingOpens.forEach(({ reject }) => reject(reason));
    this.pendingOpens.clear();
    this.channels.forEach((channel) => channel.fail(reason));
    this.channels.clear();
  }

  private fail(error: Error): void {
    if (!this.closeReason) {
      // The owner learns the cause before each channel's user reports a closed stream.
      this.onFailure(error);
      this.close(error);
    }
  }

  private send(payload: ByteString): void {
    this.transport.send(payload);
    this.transport.rekeyIfDue();
  }

  /** Probes a server that was silent for an interval, and gives it one more interval to answer. */
  private checkActivity(): void {
    if (this.activity === "received") {
      this.activity = "silent";
    } else if (this.activity === "silent") {
      this.activity = "probed";
      this.send(
        encodeMessage(
          MessageType.GLOBAL_REQUEST,
          encodeText("keepalive@openssh.com"),
          encodeBoolean(true),
        ),
      );
    } else {
      const message = `no keepalive reply within KEEPALIVE_INTERVAL_MS ${KEEPALIVE_INTERVAL_MS}`;
      this.fail(new SshError("keepaliveTimeout", message));
    }
  }

  private async receiveMessages(): Promise<void> {
    while (!this.closeReason) {
      const message = await this.transport.receive();
      this.activity = "received";
      this.handleMessage(message);
      this.transport.rekeyIfDue();
    }
  }

  private handleMessage(message: Message): void {
    const { type, fields } = message;
    switch (type) {
      case MessageType.GLOBAL_REQUEST:
        fields.readName();
        if (fields.readBoolean()) {
          this.send(encodeMessage(MessageType.REQUEST_FAILURE));
        }
        break;
      case MessageType.REQUEST_SUCCESS:
      case MessageType.REQUEST_FAILURE:
        // Either one answers a keepalive.
        break;
      case MessageType.CHANNEL_OPEN:
        fields.readName();
        this.refuseChannel(fields.readUint32());
        break;
      case MessageType.CHANNEL_OPEN_CONFIRMATION:
      case MessageType.CHANNEL_OPEN_FAILURE:
        this.completeOpen(fields.readUint32(), message);
        break;
      default:
        if (type >= MessageType.CHANNEL_WINDOW_ADJUST && type <= MessageType.CHANNEL_REQUEST) {
          this.dispatchToChannel(fields.readUint32(), message);
        } else {
          this.send(encodeMessage(MessageType.UNIMPLEMENTED, encodeUint32(message.sequenceNumber)));
        }
    }
  }

  private refuseChannel(remoteId: number): void {
    const numbers = [remoteId, OpenFailureReason.ADMINISTRATIVELY_PROHIBITED].map(encodeUint32);
    const descriptionAndLanguage = [encodeText(""), encodeText("")];
    this.send(
      encodeMessage(MessageType.CHANNEL_OPEN_FAILURE, ...numbers, ...descriptionAndLanguage),
    );
  }

  private completeOpen(localId: number, { type, fields }: Message): void {
    const pendingOpen = this.pendingOpens.get(localId);
    if (!pendingOpen) {
      throw createProtocolError(`channel ${localId} is not being opened`);
    }
    if (type === MessageType.CHANNEL_OPEN_FAILURE) {
      pendingOpen.reject(parseOpenFailure(fields, pendingOpen.target));
    } else {
      const channel = new Channel(fields, (payload) => this.send(payload));
      this.channels.set(localId, channel);
      pendingOpen.resolve(channel.stream);
    }
    this.pendingOpens.delete(localId);
  }

  private dispatchToChannel(localId: number, message: Message): void {
    const channel = this.channels.get(localId);
    if (!channel) {
      throw createProtocolError(`channel ${localId} is not open`);
    }
    channel.handleMessage(message);
    if (message.type === MessageType.CHANNEL_CLOSE) {
      this.channels.delete(localId);
    }
  }
}
