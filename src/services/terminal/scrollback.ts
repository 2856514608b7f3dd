import { MEGABYTE } from "config/limits";
import { describeError } from "i18n/describeError";
import { formatReplyText } from "redis/cli/formatReply";
import type { ReplyOutput } from "redis/cli/replyOutput";

export const MAX_SCROLLBACK_ENTRY_COUNT = 500;
export const MAX_SCROLLBACK_LENGTH = 16 * MEGABYTE;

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

const formatEntry = ({ commandText, output, error }: ScrollbackEntry): string => {
  const notice = error && describeError(error);
  const lines = [
    commandText && `> ${commandText}`,
    output && formatReplyText(output),
    output?.isPartial && "(truncated)",
    notice && `# ${notice.title}. ${notice.message}`,
  ];
  return `${lines.filter(Boolean).join("\n")}\n`;
};

/** Returns `entries` as plain text, with each reply in full. */
export const formatTranscript = (entries: readonly ScrollbackEntry[]): string =>
  entries.map(formatEntry).join("");
