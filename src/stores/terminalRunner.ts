import type { StoreApi } from "zustand/vanilla";

import { hasErrorCode, toError } from "helpers/AppError";
import { type Classification, type Danger, classifyCommand } from "redis/cli/classify";
import type { CommandLine } from "redis/cli/parseInput";
import { createReplyOutput } from "redis/cli/replyOutput";
import { toKeyword } from "redis/commandName";
import { ReplyError } from "redis/errors";
import type { Reply } from "redis/reply";
import { TerminalConnection } from "services/terminal/TerminalConnection";
import { TerminalError } from "services/terminal/TerminalError";
import type { ConnectionState } from "services/terminal/connectionState";
import {
  MAX_SCROLLBACK_LENGTH,
  type ScrollbackEntry,
  trimScrollback,
} from "services/terminal/scrollback";
import type { SessionContext } from "stores/createSessionStores";

/** A dangerous command that waits for the user's typed confirmation. */
export interface Confirmation {
  id: number;
  line: CommandLine;
  danger: Danger;
  databaseIndex: number;
  answer: (isConfirmed: boolean) => void;
}

export interface RunnerState {
  entries: readonly ScrollbackEntry[];
  connectionState: ConnectionState;
  confirmation: Confirmation | undefined;
  /** The lines of a multi-line draft, while the user reviews them. */
  previewLines: readonly CommandLine[] | undefined;
  isRunning: boolean;
}

/** EXEC reports a failed command as an element of its reply. */
const containsError = (reply: Reply): boolean =>
  Array.isArray(reply)
    ? reply.some((element) => element instanceof ReplyError)
    : reply instanceof ReplyError;

/** Runs command lines, and records them in the scrollback of `store` and in the history. */
export class TerminalRunner {
  private readonly connection: TerminalConnection;
  private lastId = 0;
  private isInterrupted = false;
  private hasHistoryFailed = false;

  constructor(
    private readonly context: SessionContext,
    private readonly store: {
      getState: StoreApi<RunnerState>["getState"];
      setState: (state: Partial<RunnerState>) => void;
    },
  ) {
    this.connection = new TerminalConnection(context.session, {
      onStateChange: (connectionState) => store.setState({ connectionState }),
      onStateLoss: (notice) => {
        this.interrupt();
        this.addEntry({ error: notice });
      },
    });
    context.session.status.subscribe((status, previous) => {
      const hasSwitchedDatabase = status.currentDb !== previous.currentDb;
      if (status.state !== "connected" || (hasSwitchedDatabase && store.getState().confirmation)) {
        this.interrupt();
      }
    });
  }

  /** Runs `lines` in order up to the first failure. Returns the lines that were not started. */
  async runLines(lines: readonly CommandLine[]): Promise<CommandLine[]> {
    const { session } = this.context;
    this.isInterrupted = false;
    this.store.setState({ isRunning: true });
    let databaseIndex = session.status.getState().currentDb;
    let startedCount = 0;

    for (const line of lines) {
      const classification = classifyCommand(line.command, {
        isReadOnly: session.connection.isReadOnly,
        isInTransaction: this.store.getState().connectionState.queuedCommands !== undefined,
      });
      const needsConfirmation =
        !classification.refusal && this.context.settings.getState().value.confirmDangerous;
      const danger = needsConfirmation ? classification.danger : undefined;
      if (danger && !(await this.requestConfirmation({ line, danger, databaseIndex }))) {
        break;
      }
      startedCount += 1;
      if (!(await this.runLine(line, classification, databaseIndex))) {
        break;
      }
      // Only a SELECT among `lines` moves the later ones to another DB.
      if (toKeyword(line.command[0]) === "select") {
        databaseIndex = session.status.getState().currentDb;
      }
    }

    const count = lines.length - startedCount;
    if (startedCount > 0 && count > 0) {
      this.addEntry({
        error: new TerminalError("linesSkipped", `${count} lines were skipped`, { count }),
      });
    }
    this.store.setState({ isRunning: false });
    return lines.slice(startedCount);
  }

  stop(): void {
    this.interrupt();
    this.connection.stop();
  }

  updateEntry(id: number, changes: Partial<ScrollbackEntry>): void {
    const { entries } = this.store.getState();
    const updatedEntries = entries.map((entry) =>
      entry.id === id ? { ...entry, ...changes } : entry,
    );
    this.store.setState({ entries: trimScrollback(updatedEntries) });
  }

  /** Returns whether the next line may run. */
  private async runLine(
    { command, text: commandText }: CommandLine,
    { refusal, isBlocking, isWrite }: Classification,
    databaseIndex: number,
  ): Promise<boolean> {
    if (refusal) {
      this.addEntry({
        commandText,
        error: new TerminalError(refusal, `command is refused: ${refusal}`),
      });
      return false;
    }

    const id = this.addEntry({ commandText, databaseIndex });
    const startTime = Date.now();
    let isOk: boolean;
    let durationMs: number;
    try {
      const response = await this.connection.execute({ command, databaseIndex, isBlocking });
      const output = createReplyOutput(
        command,
        response.reply,
        MAX_SCROLLBACK_LENGTH - commandText.length,
      );
      isOk = !containsError(response.reply);
      durationMs = response.durationMs;
      this.updateEntry(id, { output, durationMs });
    } catch (error) {
      isOk = hasErrorCode(error, "connectionReset");
      durationMs = Date.now() - startTime;
      this.updateEntry(id, { error: toError(error) });
    }

    this.saveHistoryEntry(commandText, isOk, durationMs);
    // A script can write before it fails, and a write can succeed without a reply.
    if (isWrite && !this.store.getState().connectionState.queuedCommands) {
      this.context.keyEvents.emit({ kind: "invalidated" });
    }
    return isOk && !this.isInterrupted;
  }

  private requestConfirmation(request: Omit<Confirmation, "id" | "answer">): Promise<boolean> {
    return new Promise((resolve) => {
      const confirmation: Confirmation = {
        ...request,
        id: this.createId(),
        answer: (isConfirmed) => {
          if (this.store.getState().confirmation === confirmation) {
            this.store.setState({ confirmation: undefined });
            resolve(isConfirmed);
          }
        },
      };
      this.store.setState({ confirmation });
    });
  }

  /** Keeps remaining and previewed lines from running in a state that the user did not expect. */
  private interrupt(): void {
    this.isInterrupted = true;
    this.store.getState().confirmation?.answer(false);
    this.store.setState({ previewLines: undefined });
  }

  private addEntry(fields: Omit<ScrollbackEntry, "id">): number {
    const entry = { ...fields, id: this.createId() };
    this.store.setState({ entries: trimScrollback([...this.store.getState().entries, entry]) });
    return entry.id;
  }

  private createId(): number {
    this.lastId += 1;
    return this.lastId;
  }

  private saveHistoryEntry(command: string, ok: boolean, durationMs: number): void {
    const { session, history } = this.context;
    // Deleting a connection disconnects it first, and its history must not be written again.
    if (session.status.getState().state === "disconnected") {
      return;
    }
    history.addEntry({ connectionId: session.connection.id, command, ok, durationMs }).then(
      () => {
        this.hasHistoryFailed = false;
      },
      (error: unknown) => {
        if (!this.hasHistoryFailed) {
          this.addEntry({ error: new TerminalError("historyNotSaved", toError(error).message) });
        }
        this.hasHistoryFailed = true;
      },
    );
  }
}
