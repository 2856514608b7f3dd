import { KILOBYTE, MEGABYTE } from "config/limits";
import { yieldToEventLoop } from "helpers/yieldToEventLoop";
import { describeError } from "i18n/describeError";
import { generateReplyText } from "redis/cli/formatReply";
import type { ReplyOutput } from "redis/cli/replyOutput";

export const MAX_SCROLLBACK_ENTRY_COUNT = 500;
export const MAX_SCROLLBACK_LENGTH = 16 * MEGABYTE;
const TRANSCRIPT_BATCH_LENGTH = 48 * KILOBYTE;

/** A command with its outcome, or a notice. A command without an outcome is still running. */
export interface ScrollbackEntry {
  id: number;
  /** Secrets are masked. Undefined for a notice between commands. */
  commandText?: string;
  /** The DB that the command was sent to. */
  databaseIndex?: number;
  output?: ReplyOutput;
  durationMs?: number;
  /** Why there is no reply. An error reply is an `output`. */
  error?: Error;
  isExpanded?: boolean;
}

/** Drops the oldest of `entries` until the rest are within both limits. The newest always stays. */
export const trimScrollback = (entries: readonly ScrollbackEntry[]): ScrollbackEntry[] => {
  const keptEntries: ScrollbackEntry[] = [];
  let length = 0;
  for (const entry of entries.slice(-MAX_SCROLLBACK_ENTRY_COUNT).reverse()) {
    length += (entry.commandText?.length ?? 0) + (entry.output?.byteCount ?? 0);
    if (length > MAX_SCROLLBACK_LENGTH && keptEntries.length > 0) {
      break;
    }
    keptEntries.push(entry);
  }
  return keptEntries.reverse();
};

function* generateEntryLines({
  commandText,
  output,
  error,
}: ScrollbackEntry): Generator<string, void> {
  if (commandText) {
    yield `> ${commandText}`;
  }
  if (output) {
    yield* generateReplyText(output);
  }
  if (output?.isPartial) {
    yield "(truncated)";
  }
  if (error) {
    const { title, message } = describeError(error);
    yield `# ${title}. ${message}`;
  }
}

/** Returns `entries` as plain text, with each reply in full. It yields to input as it goes. */
export const formatTranscript = async (entries: readonly ScrollbackEntry[]): Promise<string> => {
  const lines: string[] = [];
  let batchLength = 0;
  for (const entry of entries) {
    for (const line of generateEntryLines(entry)) {
      lines.push(`${line}\n`);
      batchLength += line.length;
      if (batchLength > TRANSCRIPT_BATCH_LENGTH) {
        batchLength = 0;
        await yieldToEventLoop();
      }
    }
  }
  return lines.join("");
};
