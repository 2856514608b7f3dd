const MAX_ADAPTIVE_COUNT = 5000;
/** Both thresholds are delays beyond the fastest reply, which approximates the network's part. */
const FAST_DELAY_MS = 50;
const SLOW_DELAY_MS = 150;
/** A reply this late is slow even when no reply has been faster. */
const SLOW_DURATION_MS = 1000;

/** The COUNT of a full scan. It doubles after a fast reply and halves after a slow one. */
export class AdaptiveScanCount {
  value: number;
  private minDurationMs = Infinity;

  constructor(private readonly minCount: number) {
    this.value = minCount;
  }

  recordReply(durationMs: number): void {
    this.minDurationMs = Math.min(this.minDurationMs, durationMs);
    const delayMs = durationMs - this.minDurationMs;
    if (delayMs > SLOW_DELAY_MS || durationMs > SLOW_DURATION_MS) {
      this.value = Math.floor(this.value / 2);
    } else if (delayMs <= FAST_DELAY_MS) {
      this.value = Math.min(this.value * 2, MAX_ADAPTIVE_COUNT);
    }
    this.value = Math.max(this.value, this.minCount);
  }
}
