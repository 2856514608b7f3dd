import { hasErrorCode, toError } from "helpers/AppError";
import { createTaskQueue } from "helpers/createTaskQueue";
import type { PublishedMessage, Subscription } from "redis/pubsub";
import { MAX_PAYLOAD_LENGTH } from "services/pubSub/MessageFeed";
import type { Session } from "services/sessions/Session";
import type { SessionClient } from "services/sessions/SessionClient";

export interface SubscriberState {
  /** What the server has confirmed and the user has not removed. It outlives the connection. */
  subscriptions: readonly Subscription[];
  /** True while the dedicated connection is open and carries `subscriptions`. */
  isListening: boolean;
  /** Why the dedicated connection is down while its session is connected. */
  connectionError: Error | undefined;
  /** The last change that failed, such as a channel that the ACL denies. */
  failure: SubscriptionFailure | undefined;
}

export interface SubscriptionFailure {
  action: "subscribe" | "unsubscribe";
  subscription: Subscription;
  error: Error;
}

export const INITIAL_SUBSCRIBER_STATE: SubscriberState = {
  subscriptions: [],
  isListening: false,
  connectionError: undefined,
  failure: undefined,
};

interface SubscriberListener {
  onMessage: (message: PublishedMessage) => void;
  onStateChange: (state: SubscriberState) => void;
}

const isSameSubscription = (left: Subscription, right: Subscription): boolean =>
  left.name === right.name && left.isPattern === right.isPattern;

/**
 * The dedicated Pub/Sub connection of a session. It is open only while there are subscriptions,
 * and restores them whenever it opens. No method rejects: failures are part of the state.
 */
export class Subscriber {
  private state = INITIAL_SUBSCRIBER_STATE;
  private client: SessionClient | undefined;
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly session: Session,
    private readonly listener: SubscriberListener,
  ) {
    session.status.subscribe((status, previous) => {
      if (status.state === previous.state) {
        return;
      }
      if (status.state === "connected") {
        void this.restore();
      } else {
        this.clearFailure();
        this.closeClient();
      }
    });
  }

  /** Resolves with whether the server has confirmed `subscription`. */
  subscribe(subscription: Subscription): Promise<boolean> {
    return this.runChange("subscribe", subscription, async () => {
      await (await this.getClient()).subscribe(subscription);
      const { subscriptions } = this.state;
      if (!subscriptions.some((active) => isSameSubscription(active, subscription))) {
        this.setState({ subscriptions: [...subscriptions, subscription] });
      }
    });
  }

  async unsubscribe(subscription: Subscription): Promise<void> {
    await this.runChange("unsubscribe", subscription, async () => {
      await this.client?.unsubscribe(subscription);
      this.removeSubscription(subscription);
    });
  }

  /** Opens the connection again when there are subscriptions and it is down. */
  restore(): Promise<void> {
    return this.runTask(async () => {
      if (this.state.subscriptions.length > 0) {
        await this.getClient().catch((error: unknown) => this.closeClient(toError(error)));
      }
    });
  }

  clearFailure(): void {
    this.setState({ failure: undefined });
  }

  /** While this is false, no error is recorded here, because the session reports the cause. */
  private get isSessionConnected(): boolean {
    return this.session.status.getState().state === "connected";
  }

  /** Runs `task` after the earlier ones, and then closes the connection if nothing needs it. */
  private runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const result = await task();
      if (this.state.subscriptions.length === 0) {
        this.closeClient();
      }
      return result;
    });
  }

  private runChange(
    action: SubscriptionFailure["action"],
    subscription: Subscription,
    change: () => Promise<void>,
  ): Promise<boolean> {
    return this.runTask(async () => {
      this.clearFailure();
      try {
        await change();
        return true;
      } catch (error) {
        if (this.isSessionConnected) {
          this.setState({ failure: { action, subscription, error: toError(error) } });
        }
        return false;
      }
    });
  }

  /** Returns the open connection, or opens one and restores the subscriptions on it. */
  private async getClient(): Promise<SessionClient> {
    if (this.client) {
      return this.client;
    }
    const client = await this.session.openClient({
      maxValueLength: MAX_PAYLOAD_LENGTH,
      canSendKeepalive: () => true,
      onMessage: this.listener.onMessage,
      onClose: (error) => this.closeClient(error),
    });
    this.client = client;
    try {
      const { subscriptions } = this.state;
      await Promise.all(subscriptions.map((active) => this.resubscribe(client, active)));
    } catch (error) {
      this.closeClient(toError(error));
      throw error;
    }
    this.setState({ isListening: !client.isClosed, connectionError: undefined });
    return client;
  }

  /** A subscription that the ACL now denies is removed and reported, so the others can resume. */
  private async resubscribe(client: SessionClient, subscription: Subscription): Promise<void> {
    try {
      await client.subscribe(subscription);
    } catch (error) {
      if (!hasErrorCode(error, "noPermission")) {
        throw error;
      }
      this.removeSubscription(subscription);
      this.setState({ failure: { action: "subscribe", subscription, error: toError(error) } });
    }
  }

  private removeSubscription(subscription: Subscription): void {
    const subscriptions = this.state.subscriptions.filter(
      (active) => !isSameSubscription(active, subscription),
    );
    this.setState({ subscriptions });
  }

  private closeClient(error?: Error): void {
    this.client?.close();
    this.client = undefined;
    this.setState({
      isListening: false,
      connectionError: this.isSessionConnected ? error : undefined,
    });
  }

  private setState(changes: Partial<SubscriberState>): void {
    this.state = { ...this.state, ...changes };
    this.listener.onStateChange(this.state);
  }
}
