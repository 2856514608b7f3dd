import { toError } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import { yieldToEventLoop } from "helpers/yieldToEventLoop";
import type { CommandSender } from "redis/command";
import {
  type KeyQuery,
  type KeySummary,
  fetchKeySummaries,
  fetchTotalKeyCount,
} from "redis/commands/keyScan";
import { matchesPattern } from "redis/keyPattern";
import { KeyList } from "services/keys/KeyList";
import { KeyScanner, type ScanBatch, type ScanProgress } from "services/keys/KeyScanner";
import { MAX_KEY_NAME_COUNT, PAGE_LOAD_DURATION_MS } from "services/keys/keyLimits";

export type SearchActivity = "idle" | "loading" | "refreshing" | "searchingAll";

export interface KeySearchOptions {
  sender: CommandSender;
  query: KeyQuery;
  getScanCount: () => number;
  onChange: () => void;
}

/** The keys that match one query in one DB, and the requests that keep them current. */
export class KeySearch {
  list = new KeyList();
  activity: SearchActivity = "idle";
  error: Error | undefined;
  totalKeyCount: number | undefined;
  private scanner: KeyScanner;
  private scanController = new AbortController();
  private shouldReplaceList = false;
  private isLoadingSummaries = false;
  private isClosed = false;

  constructor(private readonly options: KeySearchOptions) {
    this.scanner = new KeyScanner(options.sender, options.query);
  }

  get progress(): ScanProgress {
    return this.scanner.progress;
  }

  /** Continues from the cursor until a page of new keys has arrived. */
  loadPage(): Promise<void> {
    const expectedSize = this.list.size + this.options.getScanCount();
    this.list.closePage();
    return this.runScan("loading", () => this.list.size < expectedSize);
  }

  searchAll(): Promise<void> {
    this.list.closePage();
    return this.runScan("searchingAll", () => true);
  }

  /** Starts again at the first page. The loaded keys stay until its first reply. */
  refresh(): Promise<void> {
    this.restartScanner();
    this.shouldReplaceList = true;
    return this.runScan(
      "refreshing",
      () => this.shouldReplaceList || this.list.size < this.options.getScanCount(),
    );
  }

  /** Scans the loaded range again and merges the result, so that unchanged rows do not move. */
  revalidate(): Promise<void> {
    const expectedCount = this.progress.isComplete
      ? Infinity
      : Math.max(this.list.size, this.options.getScanCount());
    this.restartScanner();
    this.list.startRevalidation();
    return this.runScan("loading", () => this.list.confirmedCount < expectedCount);
  }

  stop(): void {
    this.scanController.abort();
    this.activity = "idle";
    this.publishChange();
  }

  /** Ends all requests and all calls of `onChange`. */
  close(): void {
    this.isClosed = true;
    this.scanController.abort();
  }

  /** Applies `change` to the list, and loads the summaries that its rows then need. */
  updateList(change: (list: KeyList) => void): void {
    change(this.list);
    this.publishChange();
  }

  /** Applies `change` to the grouping, and finishes it in batches that let input through. */
  async regroupList(change: (list: KeyList) => void): Promise<void> {
    this.updateList(change);
    while (this.list.groupNextBatch()) {
      this.publishChange();
      await yieldToEventLoop();
    }
  }

  /** Shows a created or changed key if it belongs to the query, and removes it otherwise. */
  putKey(name: ByteString, summary: KeySummary): void {
    if (this.list.has(name) || this.matchesName(name)) {
      this.list.prepend(name);
    }
    this.applySummary(name, summary);
    this.publishChange();
  }

  renameKey(name: ByteString, newName: ByteString): void {
    if (!this.matchesName(newName)) {
      this.list.remove(name);
    } else if (!this.list.has(name)) {
      this.list.prepend(newName);
    } else if (name !== newName) {
      this.list.rename(name, newName);
    }
    this.publishChange();
  }

  async updateTotalKeyCount(): Promise<void> {
    // A failed connection is the session's to report, and the last count stays.
    this.totalKeyCount = await fetchTotalKeyCount(this.options.sender).catch(
      () => this.totalKeyCount,
    );
    this.publishChange();
  }

  private matchesName(name: ByteString): boolean {
    const { pattern } = this.options.query;
    return name === pattern || matchesPattern(pattern, name);
  }

  private restartScanner(): void {
    this.scanner = new KeyScanner(this.options.sender, this.options.query);
    this.shouldReplaceList = false;
  }

  private async runScan(activity: SearchActivity, needsMoreKeys: () => boolean): Promise<void> {
    this.scanController.abort();
    this.scanController = new AbortController();
    const { signal } = this.scanController;
    const deadline = activity === "searchingAll" ? Infinity : Date.now() + PAGE_LOAD_DURATION_MS;
    const hasCapacity = (): boolean =>
      this.shouldReplaceList || this.list.confirmedCount < MAX_KEY_NAME_COUNT;
    this.activity = activity;
    this.error = undefined;
    this.publishChange();

    let error: Error | undefined;
    try {
      await this.scanner.scan({
        scanCount: this.options.getScanCount(),
        countMode: activity === "searchingAll" ? "adaptive" : "fixed",
        signal,
        onBatch: (batch) => this.addBatch(batch),
        shouldContinue: () => needsMoreKeys() && hasCapacity() && Date.now() < deadline,
      });
    } catch (thrown) {
      error = toError(thrown);
    }
    if (!signal.aborted) {
      this.error ??= error;
      this.stop();
    }
  }

  private addBatch({ names, exactName }: ScanBatch): void {
    if (this.shouldReplaceList) {
      const { isGrouped } = this.list;
      this.list = new KeyList();
      this.list.setGrouped(isGrouped);
      this.shouldReplaceList = false;
    }
    if (exactName !== undefined) {
      this.list.prepend(exactName);
    }
    this.list.append(names);
    if (this.progress.isComplete) {
      this.list.removeUnconfirmed();
    }
    this.totalKeyCount = this.progress.totalKeyCount;
    this.publishChange();
  }

  private applySummary(name: ByteString, summary: KeySummary): void {
    const { type } = this.options.query;
    const hasOtherType = summary.kind === "found" && type !== undefined && summary.type !== type;
    if (summary.kind === "missing" || hasOtherType) {
      this.list.remove(name);
    } else {
      this.list.setSummary(name, summary);
    }
  }

  private publishChange(): void {
    if (!this.isClosed) {
      void this.loadSummaries();
      this.options.onChange();
    }
  }

  /** Loads one page of summaries. Its `publishChange` starts the next, until none is needed. */
  private async loadSummaries(): Promise<void> {
    const names = this.isLoadingSummaries || this.error ? [] : this.list.getUncheckedNames();
    if (names.length === 0) {
      return;
    }
    this.isLoadingSummaries = true;
    try {
      const summaries = await fetchKeySummaries(this.options.sender, names);
      summaries.forEach((summary, name) => this.applySummary(name, summary));
    } catch (thrown) {
      this.error = toError(thrown);
    }
    this.isLoadingSummaries = false;
    this.publishChange();
  }
}
