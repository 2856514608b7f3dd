import { hasErrorCode } from "helpers/AppError";
import { type ByteString, encodeUtf8 } from "helpers/bytes";
import { getSubcommandName, toKeyword } from "redis/commandName";
import { ReplyError } from "redis/errors";
import { type Reply, StatusReply } from "redis/reply";
import type { Session } from "services/sessions/Session";
import type { SessionClient } from "services/sessions/SessionClient";
import { SessionError } from "services/sessions/SessionError";
import { TerminalError } from "services/terminal/TerminalError";
import {
  type ConnectionState,
  INITIAL_CONNECTION_STATE,
  getNextState,
  maskReplyInState,
} from "services/terminal/connectionState";

/** A busy server rejects SELECT but accepts these, so no SELECT may precede them. */
const BUSY_RECOVERY_COMMANDS = ["script kill", "function kill", "shutdown nosave"];
/** Sent to the server, these would leave the connection without the saved login and DB. */
const RESET_COMMANDS = ["quit", "reset"];
/** The form in which the server accepts a DB index. */
const DATABASE_INDEX = /^(0|[1-9]\d{0,9})$/;

export interface TerminalRequest {
  command: readonly ByteString[];
  /** The DB that the user saw. The command is sent to no other. */
  databaseIndex: number;
  isBlocking: boolean;
}

export interface TerminalResponse {
  /** Secrets are masked. */
  reply: Reply;
  durationMs: number;
}

export interface TerminalListener {
  onStateChange: (state: ConnectionState) => void;
  /** Reports a transaction or a typed login that was lost with the connection. */
  onStateLoss: (notice: TerminalError) => void;
}

interface PendingRequest extends TerminalRequest {
  /** Rejects the request. Defined only while it waits for the connection to open. */
  cancelOpen?: ((reason: Error) => void) | undefined;
}

/** The terminal's own Redis connection. It opens for the first command after each close. */
export class TerminalConnection {
  private client: SessionClient | undefined;
  private pendingRequest: PendingRequest | undefined;
  private state = INITIAL_CONNECTION_STATE;

  constructor(
    private readonly session: Session,
    private readonly listener: TerminalListener,
  ) {
    session.status.subscribe((status, previous) => {
      const isMultiPending = toKeyword(this.pendingRequest?.command[0]) === "multi";
      if (status.state !== "connected") {
        this.close(status.error ?? new SessionError("notConnected", "session has closed"));
      } else if (
        status.currentDb !== previous.currentDb &&
        (this.state.queuedCommands || isMultiPending)
      ) {
        // Inside MULTI, the SELECT that follows a DB switch would only be queued.
        this.close(new SessionError("databaseChanged", "currentDb changed during MULTI"));
      }
    });
  }

  /** Resolves for an error reply too. Only one request may be pending at a time. */
  async execute(request: TerminalRequest): Promise<TerminalResponse> {
    if (RESET_COMMANDS.includes(toKeyword(request.command[0]))) {
      const notice = new TerminalError("connectionReset", "command resets the connection", {
        databaseIndex: request.databaseIndex,
      });
      this.close(notice);
      throw notice;
    }

    const pendingRequest: PendingRequest = { ...request };
    this.pendingRequest = pendingRequest;
    try {
      const client = this.client ?? (await this.openClient(pendingRequest));
      const startTime = Date.now();
      const reply = await this.send(client, request);
      const durationMs = Date.now() - startTime;
      const maskedReply = maskReplyInState(this.state, request.command, reply);
      if (client === this.client) {
        this.setState(getNextState(this.state, request.command, reply));
      }
      return { reply: maskedReply, durationMs };
    } catch (error) {
      const reason = error instanceof SessionError ? (error.reason ?? error) : error;
      if (request.isBlocking && hasErrorCode(reason, "commandTimeout") && this.session.isOpen) {
        throw new TerminalError("blockingTimeout", "blocking command reached the command timeout");
      }
      throw hasErrorCode(reason, "stopped") ? reason : error;
    } finally {
      this.pendingRequest = undefined;
    }
  }

  /** RESP cannot cancel a command, so this closes the connection that waits for its reply. */
  stop(): void {
    if (this.pendingRequest) {
      this.close(new TerminalError("stopped", "user stopped the command"));
    }
  }

  private openClient(request: PendingRequest): Promise<SessionClient> {
    return new Promise((resolve, reject) => {
      request.cancelOpen = reject;
      this.session
        .openClient({
          onClose: (error) => this.handleFailure(error),
          canSendKeepalive: () => !this.pendingRequest && !this.state.queuedCommands,
        })
        .then((client) => {
          if (request.cancelOpen) {
            request.cancelOpen = undefined;
            this.client = client;
            resolve(client);
          } else {
            client.close();
          }
        }, reject);
    });
  }

  private async send(client: SessionClient, request: TerminalRequest): Promise<Reply> {
    const { command, databaseIndex } = request;
    const [name, firstArgument = ""] = command;
    try {
      if (
        toKeyword(name) === "select" &&
        command.length === 2 &&
        DATABASE_INDEX.test(firstArgument)
      ) {
        await client.select(Number(firstArgument));
        await this.session.selectDatabase(Number(firstArgument));
        return new StatusReply(encodeUtf8("OK"));
      }
      const isRecovery = BUSY_RECOVERY_COMMANDS.includes(getSubcommandName(command));
      return await client.getSender(isRecovery ? "any" : databaseIndex).send(command);
    } catch (error) {
      if (error instanceof ReplyError) {
        return error;
      }
      throw error;
    }
  }

  private handleFailure(error: Error): void {
    const isUnexpectedTimeout =
      hasErrorCode(error, "commandTimeout") && !this.pendingRequest?.isBlocking;
    this.close(error);
    if (isUnexpectedTimeout) {
      this.session.fail(error);
    }
  }

  private close(reason: Error): void {
    const { queuedCommands, isWatching, hasTypedLogin } = this.state;
    if (this.pendingRequest?.cancelOpen) {
      this.pendingRequest.cancelOpen(reason);
      this.pendingRequest.cancelOpen = undefined;
    }
    this.client?.close(reason);
    this.client = undefined;
    this.setState(INITIAL_CONNECTION_STATE);

    // The server may have run an EXEC whose reply was lost, and its own entry says so.
    const isExecPending = toKeyword(this.pendingRequest?.command[0]) === "exec";
    if ((queuedCommands || isWatching) && !isExecPending) {
      const message = "connection closed during MULTI or WATCH";
      this.listener.onStateLoss(new TerminalError("transactionDiscarded", message));
    }
    if (hasTypedLogin) {
      this.listener.onStateLoss(new TerminalError("loginReset", "connection closed after AUTH"));
    }
  }

  private setState(state: ConnectionState): void {
    if (state !== this.state) {
      this.state = state;
      this.listener.onStateChange(state);
    }
  }
}
