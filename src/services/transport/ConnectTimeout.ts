import { CONNECT_TIMEOUT_MS } from "config/limits";

/** Aborts `signal` after `CONNECT_TIMEOUT_MS` of running time, or when the attempt is cancelled. */
export class ConnectTimeout {
  private readonly controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private remainingMs = CONNECT_TIMEOUT_MS;
  private resumeTime = 0;
  private isStopped = false;
  hasExpired = false;

  constructor() {
    this.resume();
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  /** The running time so far, which excludes pauses. Valid only outside `pauseDuring`. */
  get elapsedMs(): number {
    return CONNECT_TIMEOUT_MS - this.remainingMs + (Date.now() - this.resumeTime);
  }

  /** Runs `action`, such as a question to the user, without counting its time. */
  async pauseDuring<Result>(action: () => Promise<Result>): Promise<Result> {
    clearTimeout(this.timer);
    this.remainingMs -= Date.now() - this.resumeTime;
    try {
      return await action();
    } finally {
      this.resume();
    }
  }

  /** Ends the timer without aborting: the attempt is over. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  /** Aborts the attempt unless it is over. */
  cancel(): void {
    if (!this.isStopped) {
      this.stop();
      this.controller.abort();
    }
  }

  private resume(): void {
    if (this.isStopped) {
      return;
    }
    this.resumeTime = Date.now();
    this.timer = setTimeout(() => {
      this.hasExpired = true;
      this.cancel();
    }, this.remainingMs);
  }
}
