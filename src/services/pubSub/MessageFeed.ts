import { KILOBYTE } from "config/limits";
import type { PublishedMessage } from "redis/pubsub";

export const MAX_FEED_MESSAGE_COUNT = 1000;
/** Bytes retained of one payload. The subscriber's decoder discards the rest. */
export const MAX_PAYLOAD_LENGTH = 16 * KILOBYTE;
/** The minimum time between two snapshots that arriving messages cause. */
export const FEED_UPDATE_INTERVAL_MS = 125;

export interface FeedMessage extends PublishedMessage {
  id: number;
  /** Epoch milliseconds. */
  receivedAt: number;
}

export interface FeedSnapshot {
  /** Newest first. */
  messages: readonly FeedMessage[];
  /** The messages received from the last clear up to `messages[0]`, including dropped ones. */
  receivedCount: number;
  /** The messages received after `messages[0]`. It is above 0 only while paused. */
  pendingCount: number;
  isPaused: boolean;
}

export const EMPTY_FEED: FeedSnapshot = {
  messages: [],
  receivedCount: 0,
  pendingCount: 0,
  isPaused: false,
};

/** Retains the newest messages in a ring buffer, and reports them in batches. */
export class MessageFeed {
  private ringBuffer: FeedMessage[] = [];
  private receivedCount = 0;
  private lastId = 0;
  private snapshot = EMPTY_FEED;
  private isVisible = true;
  private updateTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onSnapshot: (snapshot: FeedSnapshot) => void) {}

  add({ channel, pattern, payload }: PublishedMessage): void {
    this.lastId += 1;
    const message = { id: this.lastId, receivedAt: Date.now(), channel, pattern, payload };
    this.ringBuffer[this.receivedCount % MAX_FEED_MESSAGE_COUNT] = message;
    this.receivedCount += 1;
    if (this.isVisible) {
      this.updateTimer ??= setTimeout(() => this.update(), FEED_UPDATE_INTERVAL_MS);
    }
  }

  /** A paused feed keeps receiving, but its snapshots change only in `pendingCount`. */
  setPaused(isPaused: boolean): void {
    this.snapshot = { ...this.snapshot, isPaused };
    this.update();
  }

  /** A hidden feed keeps receiving, and reports nothing until it is visible again. */
  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    this.update();
  }

  clear(): void {
    this.ringBuffer = [];
    this.receivedCount = 0;
    this.snapshot = { ...EMPTY_FEED, isPaused: this.snapshot.isPaused };
    this.update();
  }

  private update(): void {
    clearTimeout(this.updateTimer);
    this.updateTimer = undefined;

    const { receivedCount, snapshot } = this;
    this.snapshot = snapshot.isPaused
      ? { ...snapshot, pendingCount: receivedCount - snapshot.receivedCount }
      : { ...EMPTY_FEED, messages: this.getNewestFirst(), receivedCount };
    this.onSnapshot(this.snapshot);
  }

  private getNewestFirst(): FeedMessage[] {
    const oldestIndex = this.receivedCount % MAX_FEED_MESSAGE_COUNT;
    return this.ringBuffer
      .slice(oldestIndex)
      .concat(this.ringBuffer.slice(0, oldestIndex))
      .reverse();
  }
}
