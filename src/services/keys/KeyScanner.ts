import { hasErrorCode } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { INITIAL_CURSOR } from "redis/commands/collection";
import { type KeyQuery, type ScanPage, scanKeyPage, startKeyScan } from "redis/commands/keyScan";
import { ReplyError } from "redis/errors";
import { isLiteralPattern } from "redis/keyPattern";
import { AdaptiveScanCount } from "services/keys/AdaptiveScanCount";

export interface ScanProgress {
  isComplete: boolean;
  /** An estimate: the sum of the COUNT arguments so far. */
  examinedKeyCount: number;
  totalKeyCount: number | undefined;
  omittedNameCount: number;
  /** The MOVED reply to a full name whose slot belongs to another cluster node. */
  redirection?: ReplyError | undefined;
}

export interface ScanBatch {
  names: ByteString[];
  /** Set in the first batch when a key of the query's type has the pattern as its name. */
  exactName?: ByteString | undefined;
}

export interface ScanOptions {
  scanCount: number;
  countMode: "fixed" | "adaptive";
  /** After an abort, the reply in flight is dropped and the cursor stays where it was. */
  signal: AbortSignal;
  onBatch: (batch: ScanBatch) => void;
  shouldContinue: () => boolean;
}

export const INITIAL_PROGRESS: ScanProgress = {
  isComplete: false,
  examinedKeyCount: 0,
  totalKeyCount: undefined,
  omittedNameCount: 0,
};

/** One pass over the keys that match a query, which can pause and resume at its cursor. */
export class KeyScanner {
  progress = INITIAL_PROGRESS;
  private cursor: ByteString | null = INITIAL_CURSOR;

  constructor(
    private readonly sender: CommandSender,
    private readonly query: KeyQuery,
  ) {}

  /** Scans until the pass is complete, `signal` aborts or `shouldContinue` returns false. */
  async scan(options: ScanOptions): Promise<void> {
    const adaptiveCount = new AdaptiveScanCount(options.scanCount);
    while (this.cursor !== null && !options.signal.aborted && options.shouldContinue()) {
      const count = options.countMode === "adaptive" ? adaptiveCount.value : options.scanCount;
      const startTime = Date.now();
      await (this.cursor === INITIAL_CURSOR
        ? this.readFirstPage(count, options)
        : this.readNextPage(this.cursor, count, options));
      adaptiveCount.recordReply(Date.now() - startTime);
    }
  }

  private async readFirstPage(count: number, { signal, onBatch }: ScanOptions): Promise<void> {
    const { pattern, type } = this.query;
    const { page, exactKey, totalKeyCount } = await startKeyScan(this.sender, this.query, count);
    if (signal.aborted) {
      return;
    }
    const lookupError = exactKey.kind === "unreadable" ? exactKey.error : undefined;
    const isFullName = isLiteralPattern(pattern);
    const redirection = isFullName && hasErrorCode(lookupError, "moved") ? lookupError : undefined;
    this.progress = { ...this.progress, totalKeyCount, redirection };
    const isExactMatch = exactKey.kind === "found" && (!type || type === exactKey.type);
    const exactName = isExactMatch ? pattern : undefined;

    if (isFullName && (!lookupError || redirection)) {
      // No other name can match, so the lookup has given the whole result.
      this.advanceCursor({ cursor: null, names: [], omittedNameCount: 0 }, count);
      onBatch({ names: [], exactName });
    } else if (page instanceof ReplyError) {
      if (isExactMatch) {
        onBatch({ names: [], exactName });
      }
      throw page;
    } else {
      this.advanceCursor(page, count);
      onBatch({ names: page.names, exactName });
    }
  }

  private async readNextPage(
    cursor: ByteString,
    count: number,
    { signal, onBatch }: ScanOptions,
  ): Promise<void> {
    const page = await scanKeyPage(this.sender, this.query, cursor, count);
    if (!signal.aborted) {
      this.advanceCursor(page, count);
      onBatch({ names: page.names });
    }
  }

  private advanceCursor(page: ScanPage, count: number): void {
    this.cursor = page.cursor;
    this.progress = {
      ...this.progress,
      isComplete: page.cursor === null,
      examinedKeyCount: this.progress.examinedKeyCount + count,
      omittedNameCount: this.progress.omittedNameCount + page.omittedNameCount,
    };
  }
}
